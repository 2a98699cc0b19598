import {
  BEHIND_MEANING,
  numberAndName,
  sortByJersey,
  type IceTimeSummary,
  type Player,
} from '@hlm/shared';
import { useState } from 'react';
import { useMay } from '../../hooks/useTeam';
import type { ShownGame } from '../../stores/game/mends';
import { ActionSheet, Button, Text } from '../kit';
import { GroupTable } from './GroupTable';
import { PlayerShiftsSheet } from './PlayerShiftsSheet';

interface IceTimeTablesProps {
  shown: ShownGame;
  summary: IceTimeSummary;
  roster: readonly Player[];
}

/** Every player's time, and the way to their shifts. */
export function IceTimeTables({ shown, summary, roster }: IceTimeTablesProps) {
  const canCorrect = useMay('edit') && !shown.played.isLive;
  const [openId, setOpenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const rows = summary.groups.flatMap((group) => group.players);
  const unlisted = sortByJersey(
    roster.filter(({ id, archived }) => !archived && !rows.some(({ playerId }) => playerId === id)),
  );
  return (
    <>
      {summary.groups.map((group) => (
        <GroupTable key={group.group} group={group} roster={roster} onOpen={setOpenId} />
      ))}
      <Text variant="detail">{`The white mark is the player’s fair share. ${BEHIND_MEANING}`}</Text>
      {canCorrect && unlisted.length > 0 && (
        <Button
          kind="link"
          label="Add a shift for another player"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <ActionSheet
          title="Who else played?"
          onClose={() => setIsChoosing(false)}
          actions={unlisted.map((player) => ({
            label: numberAndName(player),
            icon: 'person-add',
            onPress: () => setOpenId(player.id),
          }))}
        />
      )}
      {openId && (
        <PlayerShiftsSheet
          shown={shown}
          playerId={openId}
          title={numberAndName(roster.find(({ id }) => id === openId))}
          shareMs={rows.find(({ playerId }) => playerId === openId)?.shareMs}
          canCorrect={canCorrect}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
