import { memo } from 'react';
import { Box, Button, SectionLabel, Text } from '../../kit';
import { DRAWER_HEADING, type DrawerLayout } from './layout';

interface DrawerProps {
  layout: DrawerLayout;
  count: number;
  hasPlayers: boolean;
  /** Absent when there is nothing to fill. */
  onFill?: () => void;
}

/** The panel behind the unassigned players. It never changes size, so the rink stays still. */
export const Drawer = memo(function Drawer({ layout, count, hasPlayers, onFill }: DrawerProps) {
  const edge = layout.axis === 'x' ? 'rounded-t-xl border-t' : 'border-l';
  return (
    <Box testID="drawer" className={`absolute border-edge bg-card ${edge}`} style={layout.frame}>
      <Box className="justify-center pl-3 pr-1" style={{ height: DRAWER_HEADING }}>
        <SectionLabel label="Unassigned" count={count}>
          {onFill && (
            <Button
              kind="link"
              label={layout.frame.width < 340 ? 'Fill' : 'Fill empty slots'}
              spokenLabel="Fill empty slots"
              onPress={onFill}
            />
          )}
        </SectionLabel>
      </Box>
      {count === 0 && (
        <Text variant="detail" className="px-3">
          {hasPlayers ? 'Everyone has a slot.' : 'No players yet. Add them on the Roster tab.'}
        </Text>
      )}
    </Box>
  );
});
