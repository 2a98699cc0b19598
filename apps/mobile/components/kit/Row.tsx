import type { ReactNode } from 'react';
import { Text } from './Text';
import type { TextTone } from './tones';
import { Box, Touchable } from './primitives';

export interface RowProps {
  title: string;
  titleTone?: TextTone;
  /** Follows the title, such as a position chip. */
  tag?: ReactNode;
  detail?: string;
  detailTone?: TextTone;
  leading?: ReactNode;
  /** A value at the end, inside the tappable area. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the tappable area. */
  control?: ReactNode;
  onPress?: () => void;
  spokenLabel?: string;
  /** A line above, for every row of a card but the first. */
  divided?: boolean;
}

export function Row({
  title,
  titleTone,
  tag,
  detail,
  detailTone,
  leading,
  trailing,
  control,
  onPress,
  spokenLabel,
  divided,
}: RowProps) {
  const classes = 'min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2';
  const content = (
    <>
      {leading}
      <Box className="flex-1 gap-0.5">
        <Box className="flex-row items-center gap-1.5">
          <Text variant="name" tone={titleTone} className="min-w-0 shrink">
            {title}
          </Text>
          {tag}
        </Box>
        {detail ? (
          <Text variant="detail" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
      </Box>
      {trailing}
    </>
  );
  return (
    <Box className={`flex-row items-center bg-card ${divided ? 'border-t border-raised' : ''}`}>
      {onPress ? (
        <Touchable aria-label={spokenLabel} onPress={onPress} className={classes}>
          {content}
        </Touchable>
      ) : (
        <Box className={classes}>{content}</Box>
      )}
      {control && <Box className="flex-row items-center pr-2">{control}</Box>}
    </Box>
  );
}
