import { importSourcesFor } from '@hlm/shared';
import { ImportTarget } from '../../components/roster/import/ImportTarget';
import { NoOtherSeason } from '../../components/roster/import/NoOtherSeason';
import { SeasonChecklist } from '../../components/roster/import/SeasonChecklist';
import { Screen } from '../../components/shell/Screen';
import { useEditableTeams } from '../../hooks/useEditableTeams';
import type { ScreenProps } from '../../navigation/routes';

export function ImportRosterScreen({ navigation }: ScreenProps<'ImportRoster'>) {
  const teams = useEditableTeams();
  const paste = () => navigation.replace('PasteRoster');
  return (
    <ImportTarget verb="Import">
      {(into, leave) => {
        const sources = importSourcesFor(into, teams);
        return sources.length > 0 ? (
          <SeasonChecklist into={into} sources={sources} onPaste={paste} onDone={leave} />
        ) : (
          <Screen>
            <NoOtherSeason season={into} onPaste={paste} onAdded={leave} />
          </Screen>
        );
      }}
    </ImportTarget>
  );
}
