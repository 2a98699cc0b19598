import { formatDuration, ownChangeEvents } from '@hlm/shared';
import { useState } from 'react';
import { useMay } from '../../hooks/useTeam';
import { deviceId } from '../../stores/account/device';
import { gameNow } from '../../stores/game/gameLog';
import type { ShownGame } from '../../stores/game/mends';
import { Box, Callout, List, Text } from '../kit';
import { CardSlice, placeIn } from '../roster/CardSlice';
import { COLUMN, Screen } from '../shell/Screen';
import { EventRow } from './EventRow';
import { LateTap } from './LateTap';
import { MendButtons } from './MendButtons';
import { MendSheets, type MendSheet } from './MendSheets';
import { byTimeAgo } from './timeInput';

const FIRST_ROWS = 12;

/** A door's own changes, by how long ago they were. Its readings of the clock may be stale. */
export function DoorChanges({ shown, onLateTap }: { shown: ShownGame; onLateTap: () => void }) {
  const { game, played, now } = shown;
  const canEdit = useMay('edit');
  const [opened, setOpened] = useState<{ sheet: MendSheet; at: number }>();
  const open = (sheet: MendSheet) => setOpened({ sheet, at: Math.round(gameNow()) });
  const events = ownChangeEvents(played.replay, deviceId());
  return (
    <Screen
      scrolls={false}
      footer={
        canEdit && (
          <MendButtons shown={shown} onAdd={() => open({ kind: 'missed', pointedMs: 0 })} />
        )
      }
    >
      <List
        items={events}
        firstCount={FIRST_ROWS}
        screensAhead={1}
        keyOf={({ key }) => key}
        contentClassName={COLUMN}
        header={
          <Box className="gap-3 pb-3">
            {canEdit && <LateTap game={game} replay={played.replay} onMoved={onLateTap} />}
            <Text variant="detail">
              Your door’s changes, by how long ago. The game clock is on another device.
            </Text>
          </Box>
        }
        placeholder={<Callout message="No changes at your door yet." />}
        renderItem={(event, index) => (
          <CardSlice {...placeIn(events, index)}>
            <EventRow
              event={event}
              time={`${formatDuration(Math.max(0, now - event.change.at))} ago`}
              players={played.lineup.players}
              onOpen={canEdit ? () => open(event) : undefined}
            />
          </CardSlice>
        )}
      />
      {opened && canEdit && (
        <MendSheets
          shown={shown}
          sheet={opened.sheet}
          input={byTimeAgo(played, opened.at)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
