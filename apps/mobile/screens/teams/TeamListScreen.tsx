import type { TeamData } from '@hlm/shared';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  ListTitle,
  Loading,
  Placeholder,
  Tag,
  Text,
} from '../../components/kit';
import { Screen } from '../../components/shell/Screen';
import { LEVEL_LABELS, ROLE_TAGS } from '../../components/teams/labels';
import { NewTeamSheet } from '../../components/teams/NewTeamSheet';
import { roleOf } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../stores/account';
import { openTeam, seasonShown } from '../../stores/openTeam';
import { useSync } from '../../stores/sync';

function TeamCard({ data, onPress }: { data: TeamData; onPress: () => void }) {
  const role =
    ROLE_TAGS[
      roleOf(
        data,
        useAccount(({ user }) => user?.id),
      )
    ];
  return (
    <Card stripe={role.tone} onPress={onPress} className="flex-row items-center gap-3 p-4">
      <View className="flex-1 gap-1">
        <Text variant="heading">{data.team.name}</Text>
        <Text variant="detail">
          {LEVEL_LABELS[data.team.level]} · {seasonShown(data.seasons)?.label}
        </Text>
      </View>
      <Tag {...role} />
    </Card>
  );
}

export function TeamListScreen({ navigation }: ScreenProps<'TeamList'>) {
  const teams = Object.values(useSync((state) => state.teams)).sort((a, b) =>
    a.team.name.localeCompare(b.team.name),
  );
  const isConnecting = useSync(({ connection }) => connection === 'connecting');
  const [isCreating, setIsCreating] = useState(false);
  const open = (teamId: string) => {
    openTeam(teamId);
    navigation.navigate('TeamHome');
  };
  return (
    <Screen>
      <ListTitle title="Teams">
        <IconButton filled icon="add" label="New team" onPress={() => setIsCreating(true)} />
      </ListTitle>
      {teams.map((data) => (
        <TeamCard key={data.team.id} data={data} onPress={() => open(data.team.id)} />
      ))}
      {teams.length === 0 && isConnecting && <Loading label="Loading your teams" />}
      {teams.length === 0 && !isConnecting && (
        <Placeholder
          icon="shield"
          title="No teams yet"
          message="A team holds your roster, lines and games."
        >
          <Button label="Create your first team" onPress={() => setIsCreating(true)} />
        </Placeholder>
      )}
      {isCreating && (
        <NewTeamSheet
          onClose={() => setIsCreating(false)}
          onCreated={() => navigation.navigate('TeamHome')}
        />
      )}
    </Screen>
  );
}
