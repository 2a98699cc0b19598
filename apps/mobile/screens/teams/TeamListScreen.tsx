import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, IconButton, ListTitle, Loading, Placeholder } from '../../components/kit';
import { KeptGames } from '../../components/refused/KeptGames';
import { OfflineAdvice } from '../../components/shell/OfflineAdvice';
import { Screen } from '../../components/shell/Screen';
import { InviteNotice } from '../../components/teams/InviteNotice';
import { JoinTeamSheet } from '../../components/teams/JoinTeamSheet';
import { LostTeams } from '../../components/teams/LostTeams';
import { NewTeamSheet } from '../../components/teams/NewTeamSheet';
import { StaffToConfirm } from '../../components/teams/StaffToConfirm';
import { TeamCard } from '../../components/teams/TeamCard';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { useSyncInView } from '../../hooks/useSyncInView';
import type { ScreenProps } from '../../navigation/routes';
import { openTeam } from '../../stores/team/openTeam';
import { refreshTeams, useSync } from '../../stores/sync/sync';

function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
const SETTINGS_BUTTON = <SettingsButton />;

/** With nothing on the device, only the server can tell whether there are any teams. */
function NoTeams({ onCreate }: { onCreate: () => void }) {
  const connection = useSync((state) => state.connection);
  const { run, isBusy } = useAction();
  if (connection === 'connecting') return <Loading label="Loading your teams" />;
  if (connection === 'online') {
    return (
      <Placeholder
        icon="shield"
        title="No teams yet"
        message="A team holds your roster, lines and games."
      >
        <Button label="Create your first team" onPress={onCreate} />
      </Placeholder>
    );
  }
  return (
    <Placeholder
      icon="cloud-offline"
      title="Can’t load your teams"
      message="This device holds none yet. Any you have will appear once it connects."
    >
      <Button label="Try again" busy={isBusy} onPress={() => run(refreshTeams)} />
    </Placeholder>
  );
}

export function TeamListScreen({ navigation }: ScreenProps<'TeamList'>) {
  useHeader('Lineup Manager', SETTINGS_BUTTON);
  useRefreshInView();
  const teamIds = Object.values(useSyncInView(({ teams }) => teams))
    .sort((a, b) => a.team.name.localeCompare(b.team.name))
    .map(({ team }) => team.id);
  const [sheet, setSheet] = useState<'new' | 'join'>();
  const close = () => setSheet(undefined);
  const open = (teamId: string) => {
    openTeam(teamId);
    navigation.navigate('TeamHome');
  };
  const openStaff = (teamId: string) => {
    openTeam(teamId);
    navigation.navigate('TeamHome', { screen: 'Staff' });
  };
  const showNewTeam = (wantsImport: boolean) => {
    navigation.navigate('TeamHome');
    if (wantsImport) navigation.navigate('ImportRoster');
  };
  return (
    <Screen>
      <ListTitle title="Teams">
        <IconButton filled icon="add" label="New team" onPress={() => setSheet('new')} />
      </ListTitle>
      <OfflineAdvice />
      <InviteNotice />
      <StaffToConfirm onOpen={openStaff} />
      <LostTeams />
      <KeptGames />
      {teamIds.map((teamId) => (
        <TeamCard key={teamId} teamId={teamId} onPress={() => open(teamId)} />
      ))}
      {teamIds.length === 0 && <NoTeams onCreate={() => setSheet('new')} />}
      <Button
        kind="secondary"
        icon="ticket"
        label="Join with a code"
        onPress={() => setSheet('join')}
      />
      {sheet === 'new' && <NewTeamSheet onClose={close} onCreated={showNewTeam} />}
      {sheet === 'join' && <JoinTeamSheet onClose={close} />}
    </Screen>
  );
}
