import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { reasonOf } from '../../stores/shell/feedback';
import { Button, Placeholder } from '../kit';
import { CentredPage } from './CentredPage';

function CrashNotice({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <CentredPage>
      <Placeholder
        icon="warning"
        title="This screen stopped working"
        message={`Your changes and any running game are kept. (${reasonOf(error)})`}
      >
        <Button label="Open the app again" onPress={resetErrorBoundary} />
      </Placeholder>
    </CentredPage>
  );
}

export const CrashGuard = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
);
