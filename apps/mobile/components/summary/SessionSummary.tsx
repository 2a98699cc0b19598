import {
  numberAndName,
  sortByJersey,
  type IceTimeSummary,
  type Player,
  type SessionDetail,
} from '@hlm/shared';
import { useState } from 'react';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useMay } from '../../hooks/useTeam';
import { ActionSheet, Button } from '../kit';
import { GroupTable } from './GroupTable';
import { KeyFigures } from './KeyFigures';
import { PlayerShiftsSheet } from './PlayerShiftsSheet';

export function SessionSummary({
  session,
  summary,
  roster,
}: {
  session: SessionDetail;
  summary: IceTimeSummary;
  roster: readonly Player[];
}) {
  const canCorrect = useMay('edit') && session.endedAt !== null;
  const [openId, setOpenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const rows = summary.groups.flatMap((group) => group.players);
  const drawn = useHasPainted() ? summary.groups : summary.groups.slice(0, 1);
  const unlisted = sortByJersey(
    roster.filter(({ id, archived }) => !archived && !rows.some(({ playerId }) => playerId === id)),
  );
  return (
    <>
      <KeyFigures summary={summary} />
      {drawn.map((group) => (
        <GroupTable key={group.group} group={group} onOpen={setOpenId} />
      ))}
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
          session={session}
          playerId={openId}
          shifts={rows.find(({ playerId }) => playerId === openId)?.shifts ?? []}
          canCorrect={canCorrect}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
