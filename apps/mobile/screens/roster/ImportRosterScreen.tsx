import { useState } from 'react';
import { Button, Placeholder, type IconName } from '../../components/kit';
import { ImportChecklist } from '../../components/roster/import/ImportChecklist';
import { NoOtherSeason } from '../../components/roster/import/NoOtherSeason';
import { Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useMay, useRecords, useSeason } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useRefusedWrite } from '../../stores/refused';

export function ImportRosterScreen({ navigation, route }: ScreenProps<'ImportRoster'>) {
  const entry = useRefusedWrite(route.params?.refusedKey);
  const write = entry?.write.type === 'importPlayers' ? entry.write : undefined;
  const shownId = useSeason()?.id;
  // Held from the start, since a colleague's new current season must not redirect the import.
  const [intoId] = useState(write?.seasonId ?? shownId);
  const seasons = useRecords('seasons');
  const into = seasons.find(({ id }) => id === intoId);
  const mayEdit = useMay('edit');
  useHeader(into ? `Import into ${into.label}` : 'Import');

  const leave = () => navigation.isFocused() && navigation.goBack();
  const deadEnd = (icon: IconName, title: string, message: string) => (
    <Screen>
      <Placeholder icon={icon} title={title} message={message}>
        <Button kind="secondary" label="Go back" onPress={leave} />
      </Placeholder>
    </Screen>
  );

  if (!into)
    return deadEnd('calendar', 'This season was deleted', 'There is nothing to import into.');
  if (!mayEdit) return deadEnd('eye', 'View only', 'Ask the team’s owner for editing access.');
  if (seasons.length === 1) {
    return (
      <Screen>
        <NoOtherSeason season={into} onAdded={leave} />
      </Screen>
    );
  }
  const refused = entry && write && { ...entry, picks: write.body.players };
  return <ImportChecklist intoId={into.id} refused={refused} onDone={leave} />;
}
