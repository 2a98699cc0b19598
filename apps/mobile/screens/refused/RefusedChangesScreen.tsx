import { useState } from 'react';
import { Button, Placeholder, Text } from '../../components/kit';
import { KeptGames } from '../../components/refused/KeptGames';
import { RefusedCard } from '../../components/refused/RefusedCard';
import { ClashCards } from '../../components/roster/clashes/ClashCards';
import { Screen } from '../../components/shell/Screen';
import { useClashCount } from '../../hooks/useClashCount';
import { useHeader } from '../../hooks/useHeader';
import type { ScreenProps } from '../../navigation/routes';
import { selectKeptGames } from '../../stores/game/keptGames';
import { useSync } from '../../stores/sync/sync';

export function RefusedChangesScreen({ navigation }: ScreenProps<'RefusedChanges'>) {
  const refused = useSync((state) => state.refused);
  const refusedCount = useSync((state) => selectKeptGames(state).length) + refused.length;
  const clashCount = useClashCount();
  const [isAboutPlayers] = useState(refusedCount === 0 && clashCount > 0);
  useHeader(isAboutPlayers ? 'Players to check' : 'Changes that didn’t sync');

  return (
    <Screen>
      {refusedCount > 0 && (
        <Text>
          The server refused these. They stay on this device until you fix or discard them.
        </Text>
      )}
      <KeptGames />
      {refused.map((entry) => (
        <RefusedCard key={entry.key} entry={entry} />
      ))}
      {clashCount > 0 && (
        <Text>These players are on the roster, and keep their lines and ice time.</Text>
      )}
      <ClashCards />
      {refusedCount + clashCount === 0 && (
        <Placeholder
          icon="checkmark-circle"
          title="Nothing to fix"
          message="If one of your changes is refused, or clashes with a colleague’s, it waits here."
        >
          <Button label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />
        </Placeholder>
      )}
    </Screen>
  );
}
