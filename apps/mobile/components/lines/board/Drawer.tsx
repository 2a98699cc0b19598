import { useWindowDimensions } from 'react-native';
import { Box, Button, IconButton, SectionLabel, Text } from '../../kit';
import { DRAWER_HEADING, type DrawerLayout } from './drawerLayout';

interface DrawerProps {
  layout: DrawerLayout;
  title: string;
  count: number;
  hasPlayers: boolean;
  /** Each is absent where it can't be used. */
  onFill?: () => void;
  onCallUp?: () => void;
}

/** The panel behind the players who can be placed. It keeps its size, so the rink stays still. */
export function Drawer({ layout, title, count, hasPlayers, onFill, onCallUp }: DrawerProps) {
  const { fontScale } = useWindowDimensions();
  const edge = layout.axis === 'x' ? 'rounded-t-xl border-t' : 'rounded-tl-xl border-l border-t';
  return (
    <Box
      data-testid="drawer"
      className={`absolute border-edge bg-card ${edge}`}
      style={layout.frame}
    >
      <Box className="justify-center pl-3 pr-1" style={{ height: DRAWER_HEADING }}>
        <SectionLabel label={title} count={count}>
          {onFill && (
            <Button
              kind="link"
              label={layout.frame.width / fontScale < 360 ? 'Fill' : 'Fill empty slots'}
              spokenLabel="Fill empty slots"
              onPress={onFill}
            />
          )}
          {onCallUp && (
            <IconButton icon="person-add-outline" label="Add a call-up" onPress={onCallUp} />
          )}
        </SectionLabel>
      </Box>
      {count === 0 && (
        <Text variant="detail" className="px-3">
          {hasPlayers
            ? 'Everyone is placed. Drag a player here to take them off.'
            : 'No players yet. Add them on the Roster tab.'}
        </Text>
      )}
    </Box>
  );
}
