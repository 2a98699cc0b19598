import { useState } from 'react';
import { useEditableTeams } from '../../hooks/useEditableTeams';
import { attempt, showToast } from '../../stores/shell/feedback';
import { moveGameToTeam } from '../../stores/game/gameLog';
import { previewMove } from '../../stores/game/keptGames';
import type { DeviceLog } from '../../stores/sync/sync';
import { Button, Select, Sheet, Text } from '../kit';

export function MoveGameSheet({ kept, onClose }: { kept: DeviceLog; onClose: () => void }) {
  const teams = useEditableTeams();
  const [chosenId, setChosenId] = useState<string>();
  const data = teams.find(({ team }) => team.id === chosenId) ?? teams[0];
  const title = `Put the ${kept.game.opponent} game in a team`;
  if (!data) {
    return (
      <Sheet title={title} onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
        <Text>First create a team and add its players, or join one as an editor.</Text>
      </Sheet>
    );
  }
  const { season, missingJerseys } = previewMove(kept, data);
  const move = () => {
    moveGameToTeam(kept.game.id, data.team.id);
    onClose();
    showToast(`The ${kept.game.opponent} game is on the schedule of ${data.team.name}`);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={`Add to ${data.team.name}`} onPress={() => attempt(move)} />}
    >
      {teams.length > 1 && (
        <Select
          label="Team"
          options={teams.map(({ team }) => ({ value: team.id, label: team.name }))}
          value={data.team.id}
          onChange={setChosenId}
        />
      )}
      <Text>Each player’s ice time goes to whoever wears their number in {season?.label}.</Text>
      {missingJerseys.length > 0 && (
        <Text tone="amber">
          Nobody there wears {missingJerseys.join(', ')}. Add those players first, or their ice time
          shows without a name.
        </Text>
      )}
    </Sheet>
  );
}
