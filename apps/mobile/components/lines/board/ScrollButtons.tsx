import { withTiming } from 'react-native-reanimated';
import { Box, IconButton } from '../../kit';
import type { Scroller } from '../drag/useScroller';
import { clamp, type Area } from './frames';

const BUTTON = 44;
const MARGIN = 4;
/** Clears the backup goalie, who can't be scrolled out from under them. */
const ABOVE_END = 62;

/** A drag that starts on a player never scrolls, so a rink that doesn't fit has these. */
export function ScrollButtons({ area, scroller }: { area: Area; scroller: Scroller }) {
  const { viewport, maxScroll } = area;
  const scrollBy = (step: number) => {
    const from = scroller.offset.get();
    scroller.goal.set(from);
    scroller.goal.set(withTiming(clamp(from + step * viewport.height, 0, maxScroll)));
  };
  return (
    <Box
      className="absolute rounded-full bg-page"
      style={{
        left: viewport.width - BUTTON - MARGIN,
        top: viewport.height - 2 * BUTTON - ABOVE_END,
      }}
    >
      <IconButton icon="chevron-up" label="Scroll the rink up" onPress={() => scrollBy(-0.7)} />
      <IconButton icon="chevron-down" label="Scroll the rink down" onPress={() => scrollBy(0.7)} />
    </Box>
  );
}
