import { useShallow } from 'zustand/react/shallow';
import { roleOf } from '../../hooks/useTeam';
import { useAccount } from '../../stores/account/account';
import { seasonShown } from '../../stores/team/openTeam';
import { useSync } from '../../stores/sync/sync';
import { Box, Card, Tag, Text } from '../kit';
import { LEVEL_LABELS, ROLE_TAGS } from './labels';

export function TeamCard({ teamId, onPress }: { teamId: string; onPress: () => void }) {
  const userId = useAccount(({ user }) => user?.id);
  const card = useSync(
    useShallow(({ teams }) => {
      const data = teams[teamId];
      return (
        data && {
          name: data.team.name,
          detail: `${LEVEL_LABELS[data.team.level]} · ${seasonShown(data.seasons)?.label}`,
          role: ROLE_TAGS[roleOf(data, userId)],
        }
      );
    }),
  );
  if (!card) return null;
  return (
    <Card stripe={card.role.tone} onPress={onPress} className="flex-row items-center gap-3 p-4">
      <Box className="flex-1 gap-1">
        <Text variant="heading">{card.name}</Text>
        <Text variant="detail">{card.detail}</Text>
      </Box>
      <Tag {...card.role} />
    </Card>
  );
}
