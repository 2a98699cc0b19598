import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../theme/tokens';
import { Card } from './Card';
import type { IconName } from './primitiveProps';
import { Box, Icon } from './primitives';
import { Text } from './Text';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands where a list is empty, or where something could not be shown. */
export function Placeholder({ icon, title, message, children }: PlaceholderProps) {
  return (
    <Card className="items-center gap-2 p-6">
      <Icon name={icon} size={40} colour="muted" />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children ? <Box className="mt-2 w-full max-w-[320px] gap-2">{children}</Box> : null}
    </Card>
  );
}

export const Loading = ({ label }: { label: string }) => (
  <ActivityIndicator aria-label={label} size="large" color={palette.teal} className="p-8" />
);
