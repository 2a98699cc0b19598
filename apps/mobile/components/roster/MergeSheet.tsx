import { numberAndName, playerName, sortByJersey, type Player } from '@hlm/shared';
import { useState } from 'react';
import { useSeasonRecords } from '../../hooks/useTeam';
import { makeOnePlayer } from '../../stores/season/clashes';
import { attempt } from '../../stores/shell/feedback';
import { openTeamData } from '../../stores/team/openTeam';
import { Button, FieldFrame, Select, Sheet, Text } from '../kit';
import { MergePreview } from './clashes/MergePreview';

interface MergeSheetProps {
  /** Their details stand, unless the other record is the fuller one. */
  player: Player;
  onClose: () => void;
}

/** For a child who is on the roster twice. */
export function MergeSheet({ player, onClose }: MergeSheetProps) {
  const others = sortByJersey(useSeasonRecords('players', player.seasonId)).filter(
    ({ id }) => id !== player.id,
  );
  const [chosenId, setChosenId] = useState('');
  const other = others.find(({ id }) => id === chosenId);
  const merge = async () => {
    if (other && (await attempt(() => makeOnePlayer(openTeamData().team.id, other, player))))
      onClose();
  };
  const options = others.map((one) => ({
    value: one.id,
    label: `${numberAndName(one)}${one.archived ? ' (archived)' : ''}`,
  }));
  const footer = <Button label="Make them one player" onPress={merge} disabled={!other} />;
  return (
    <Sheet title={`Merge ${playerName(player)}`} onClose={onClose} footer={footer}>
      <FieldFrame label="The same player as">
        <Select
          label="The same player as"
          options={[{ value: '', label: 'Choose a player' }, ...options]}
          value={other?.id ?? ''}
          onChange={setChosenId}
        />
      </FieldFrame>
      {other ? (
        <MergePreview player={other} into={player} />
      ) : (
        <Text tone="muted">If one child is on the roster twice, choose their other entry.</Text>
      )}
    </Sheet>
  );
}
