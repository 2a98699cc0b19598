import type { ReactNode } from 'react';
import type { FormControl } from '../../hooks/useSchemaForm';
import { Box } from './primitives';
import { Text } from './Text';

export interface FieldProps {
  control: FormControl;
  name: string;
  label: string;
  disabled?: boolean;
  className?: string;
}

export const INPUT_BOX = 'min-h-12 rounded-md border bg-input px-3';

export function ErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="plain" tone="red" className="text-14">
      {message}
    </Text>
  );
}

/** The label above a field, and its error beneath. */
export function FieldFrame({
  label,
  error,
  className = '',
  children,
}: {
  label: string;
  error?: string;
  className?: string;
  children: ReactNode;
}) {
  return (
    <Box className={`gap-1.5 ${className}`}>
      <Text variant="plain" tone="soft" className="text-14 font-semibold">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
    </Box>
  );
}
