import type { ReactNode } from 'react';
import { Box } from './primitives';
import { Tag } from './Tag';
import { Text } from './Text';

/** The large title of a top-level list. Its children are the actions at the right. */
export function ListTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Box className="min-h-11 flex-row items-center gap-2">
      <Text variant="title" role="heading" className="flex-1">
        {title}
      </Text>
      {children}
    </Box>
  );
}

export function SectionLabel({
  label,
  count,
  children,
}: {
  label: string;
  count?: number | string;
  children?: ReactNode;
}) {
  return (
    <Box className="min-h-6 flex-row items-center gap-2">
      <Text variant="label" role="heading" aria-level={2} className="shrink">
        {label}
      </Text>
      {count !== undefined && <Tag label={count} round />}
      <Box className="flex-1" />
      {children}
    </Box>
  );
}
