import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Scroller } from '../kit';
import { Notices } from './Notices';

/** The classes of a screen's column, for a list that scrolls by itself. */
export const COLUMN = 'w-full max-w-[760px] self-center p-4';

interface ScreenProps {
  children: ReactNode;
  /** False when the content fills the screen or does its own scrolling. */
  scrolls?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** The frame of every screen in the navigator: notices on top, and clear of notches and bars. */
export function Screen({ children, scrolls = true, footer }: ScreenProps) {
  const { left, right, bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Box
      className="flex-1 bg-page"
      style={{ paddingLeft: left, paddingRight: right, paddingBottom: isAboveTabs ? 0 : bottom }}
    >
      <Notices />
      {scrolls ? (
        <Scroller avoidsKeyboard contentClassName={`${COLUMN} gap-3`}>
          {children}
        </Scroller>
      ) : (
        children
      )}
      {footer ? (
        <Box className="border-t border-raised bg-card">
          <Box className="w-full max-w-[760px] gap-2 self-center px-4 py-3">{footer}</Box>
        </Box>
      ) : null}
    </Box>
  );
}
