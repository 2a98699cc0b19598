import { periodName, periodShortName, type GameFormat } from '@hlm/shared';
import { Box, Scroller, Text, Touchable } from '../kit';

interface PeriodTabsProps {
  format: GameFormat;
  count: number;
  period: number;
  onChange: (period: number) => void;
}

/** For the header, where four fit and more scroll. */
export function PeriodTabs({ format, count, period, onChange }: PeriodTabsProps) {
  return (
    <Scroller horizontal className="max-w-[200px]">
      <Box role="tablist" className="flex-row rounded-lg bg-page">
        {Array.from({ length: count }, (_, index) => index + 1).map((each) => (
          <Touchable
            key={each}
            role="tab"
            aria-label={periodName(format, each)}
            aria-selected={each === period}
            onPress={() => onChange(each)}
            className={`min-h-11 min-w-11 items-center justify-center rounded-lg px-2 ${each === period ? 'bg-edge' : ''}`}
          >
            <Text
              variant="plain"
              tone={each === period ? 'white' : 'muted'}
              className="text-15 font-bold"
            >
              {periodShortName(format, each)}
            </Text>
          </Touchable>
        ))}
      </Box>
    </Scroller>
  );
}
