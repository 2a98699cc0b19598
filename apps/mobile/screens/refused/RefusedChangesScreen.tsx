import { useState } from 'react';
import { Button, Placeholder, Text } from '../../components/kit';
import { RefusedCard } from '../../components/refused/RefusedCard';
import { PlayerSheet } from '../../components/roster/PlayerSheet';
import { Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/feedback';
import { openTeam, useOpenTeam } from '../../stores/openTeam';
import { restoreGame, type RefusedWrite, type Remedy } from '../../stores/refused';
import { useSync } from '../../stores/sync';

export function RefusedChangesScreen({ navigation, route }: ScreenProps<'RefusedChanges'>) {
  useHeader('Changes that didn’t sync');
  const refused = useSync((state) => state.refused);
  const [playerKey, setPlayerKey] = useState<string>();

  function fix(entry: RefusedWrite, remedy: Remedy) {
    if (remedy.type === 'restoreGame') {
      restoreGame(entry, remedy.game);
      return showToast(`The ${remedy.game.opponent} game is back on the schedule`);
    }
    // The screens beneath this one belong to the team that was open.
    if (entry.teamId !== useOpenTeam.getState().teamId)
      navigation.reset({ index: 1, routes: [{ name: 'TeamList' }, route] });
    openTeam(entry.teamId, remedy.seasonId);
    if (remedy.type === 'editPlayer') setPlayerKey(entry.key);
    else navigation.navigate('ImportRoster', { refusedKey: entry.key });
  }

  return (
    <Screen>
      {refused.length > 0 ? (
        <Text>
          The server refused these. They stay on this device until you fix or discard them.
        </Text>
      ) : (
        <Placeholder
          icon="checkmark-circle"
          title="Nothing to fix"
          message="If the server refuses one of your changes, it waits here."
        >
          <Button label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />
        </Placeholder>
      )}
      {refused.map((entry) => (
        <RefusedCard key={entry.key} entry={entry} onFix={(remedy) => fix(entry, remedy)} />
      ))}
      {playerKey && <PlayerSheet refusedKey={playerKey} onClose={() => setPlayerKey(undefined)} />}
    </Screen>
  );
}
