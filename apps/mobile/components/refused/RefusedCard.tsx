import { may } from '@hlm/shared';
import { roleOf } from '../../hooks/useTeam';
import { useAccount } from '../../stores/account';
import { attempt } from '../../stores/feedback';
import { remedyFor, retryRefused, type RefusedWrite, type Remedy } from '../../stores/refused';
import { useSync } from '../../stores/sync';
import { Box, Button, Card, formatMoment, Text } from '../kit';
import { confirmDiscard } from './confirmDiscard';
import { describeWrite, namesIn } from './describeWrite';

interface RefusedCardProps {
  entry: RefusedWrite;
  onFix: (remedy: Remedy) => void;
}

export function RefusedCard({ entry, onFix }: RefusedCardProps) {
  const { teamId, write, at, reason, dependants } = entry;
  const userId = useAccount(({ user }) => user?.id);
  const data = useSync(({ teams }) => teams[teamId]);
  const recordings = useSync((state) => state.recordings);
  const names = namesIn(
    data,
    [entry, ...dependants],
    Object.values(recordings).map(({ game }) => game),
  );
  const title = describeWrite(write, names);
  const mayEdit = data ? may(roleOf(data, userId), 'edit') : write.type === 'createTeam';
  const remedy = data && mayEdit ? remedyFor(write, data, recordings) : undefined;
  const waiting = new Set(dependants.map((queued) => describeWrite(queued.write, names)));
  const action = (label: string) => ({
    label,
    spokenLabel: `${label}: ${title}`,
    className: 'grow',
  });
  return (
    <Card stripe="red" className="gap-3 p-4">
      <Box className="gap-1">
        <Text variant="name">{title}</Text>
        <Text variant="detail">
          {names.get(teamId) ?? 'A former team'} · {formatMoment(at, 'dateAndTime')}
        </Text>
        <Text tone="red">{reason}</Text>
        {!mayEdit && (
          <Text variant="detail">
            You can try again once the team’s owner{' '}
            {data ? 'makes you an editor' : 'invites you back'}.
          </Text>
        )}
      </Box>
      {waiting.size > 0 && (
        <Box className="gap-1">
          <Text variant="label">Waiting on this</Text>
          {[...waiting].map((description) => (
            <Text key={description}>{description}</Text>
          ))}
        </Box>
      )}
      <Box className="flex-row flex-wrap gap-2">
        {remedy && (
          <Button
            {...action(remedy.type === 'restoreGame' ? 'Restore game' : 'Fix')}
            onPress={() => attempt(() => onFix(remedy))}
          />
        )}
        {mayEdit && remedy?.type !== 'restoreGame' && (
          <Button kind="secondary" {...action('Try again')} onPress={() => retryRefused(entry)} />
        )}
        <Button kind="danger" {...action('Discard')} onPress={() => confirmDiscard(entry)} />
      </Box>
    </Card>
  );
}
