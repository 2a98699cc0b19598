import { UNIT_KIND_TITLES } from '@hlm/shared';
import { Box, Text, Touchable } from '../../kit';
import { RINK_PAGES, type RinkPage } from './pages';
import { MAX_TEXT_SCALE } from './Tile';

interface PageTabsProps {
  page: RinkPage;
  onChange: (page: RinkPage) => void;
}

export function PageTabs({ page, onChange }: PageTabsProps) {
  return (
    <Box role="tablist" aria-label="Lines and special teams" className="flex-row">
      {RINK_PAGES.map((other) => (
        <Touchable
          key={other}
          role="tab"
          aria-label={other === 'lines' ? 'Even strength' : UNIT_KIND_TITLES[other]}
          aria-selected={other === page}
          onPress={() => onChange(other)}
          className="h-11 min-w-11 justify-center"
        >
          <Box className={`rounded-full px-2.5 py-1.5 ${other === page ? 'bg-teal' : ''}`}>
            <Text
              variant="plain"
              tone={other === page ? 'page' : 'soft'}
              className="text-center text-15 font-semibold"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {other === 'lines' ? 'Lines' : other}
            </Text>
          </Box>
        </Touchable>
      ))}
    </Box>
  );
}
