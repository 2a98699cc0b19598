import { useSyncInView } from '../../hooks/useSyncInView';
import { roleOf } from '../../hooks/useTeam';
import { useAccount } from '../../stores/account/account';
import { seasonShown } from '../../stores/team/openTeam';
import { Box, Card, Tag, Text } from '../kit';
import { LEVEL_LABELS, ROLE_TAGS } from './labels';

export function TeamCard({ teamId, onPress }: { teamId: string; onPress: () => void }) {
  const userId = useAccount(({ user }) => user?.id);
  const data = useSyncInView(({ teams }) => teams[teamId]);
  if (!data) return null;
  const role = ROLE_TAGS[roleOf(data, userId)];
  const detail = `${LEVEL_LABELS[data.team.level]} · ${seasonShown(data.seasons)?.label}`;
  return (
    <Card stripe={role.tone} onPress={onPress} className="flex-row items-center gap-3 p-4">
      <Box className="flex-1 gap-1">
        <Text variant="heading">{data.team.name}</Text>
        <Text variant="detail">{detail}</Text>
      </Box>
      <Tag {...role} />
    </Card>
  );
}
