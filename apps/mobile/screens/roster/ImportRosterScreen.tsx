import { importSourcesFor, sameSeasonIn } from '@hlm/shared';
import { useState } from 'react';
import { Button, Placeholder, type IconName } from '../../components/kit';
import { ImportChecklist } from '../../components/roster/import/ImportChecklist';
import { NoOtherSeason } from '../../components/roster/import/NoOtherSeason';
import { Screen } from '../../components/shell/Screen';
import { useEditableTeams } from '../../hooks/useEditableTeams';
import { useHeader } from '../../hooks/useHeader';
import { useMay, useRecords, useSeason } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';

export function ImportRosterScreen({ navigation }: ScreenProps<'ImportRoster'>) {
  // Held from the start: if a colleague deletes the season, the import must not land in another.
  const [opened] = useState(useSeason());
  const seasons = useRecords('seasons');
  const into = opened && sameSeasonIn(seasons, opened);
  const teams = useEditableTeams();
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
  const sources = importSourcesFor(into, teams);
  if (sources.length === 0) {
    return (
      <Screen>
        <NoOtherSeason season={into} onAdded={leave} />
      </Screen>
    );
  }
  return <ImportChecklist into={into} sources={sources} onDone={leave} />;
}
