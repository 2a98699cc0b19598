import { may } from '@hlm/shared';
import { roleOf } from '../../hooks/useTeam';
import { useAccount } from '../../stores/account/account';
import { remedyFor, type RefusedWrite } from '../../stores/sync/refused';
import { useSync } from '../../stores/sync/sync';
import { Box, Button, Card, Text, useFormatMoment } from '../kit';
import { confirmDiscard } from './confirmDiscard';
import { describeStake } from './describeStake';
import { describeWrite, namesIn } from './describeWrite';
import { RemedyControls } from './RemedyControls';

export function RefusedCard({ entry }: { entry: RefusedWrite }) {
  const { teamId, write, at, reason, dependants } = entry;
  const user = useAccount((account) => account.user);
  const teams = useSync((state) => state.teams);
  const confirmed = useSync((state) => state.confirmed);
  const keptSeasons = useSync((state) => state.keptSeasons);
  const formatMoment = useFormatMoment();
  const data = teams[teamId];
  const nameOf = namesIn(data, [entry, ...dependants]);
  const title = describeWrite(write, nameOf);
  const stake = describeStake(write, data, nameOf, formatMoment);
  const mayEdit = data ? may(roleOf(data, user?.id), 'edit') : write.type === 'createTeam';
  const remedy =
    user && mayEdit ? remedyFor(entry, { teams, confirmed, keptSeasons }, user) : undefined;
  const waiting = new Set(dependants.map((queued) => describeWrite(queued.write, nameOf)));
  const discardLabel = remedy?.type === 'deleteAnyway' ? 'Keep' : 'Discard';
  return (
    <Card stripe="red" className="gap-3 p-4">
      <Box className="gap-1">
        <Text variant="name">{title}</Text>
        <Text variant="detail">
          {nameOf(teamId) ?? 'A former team'} · {formatMoment(at, 'dateAndTime')}
        </Text>
        {stake ? <Text>{stake}</Text> : null}
        <Text tone="red">
          {remedy?.type === 'bringSeasonBack'
            ? `The ${remedy.lost.season.label} season was deleted`
            : reason}
        </Text>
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
        {remedy && <RemedyControls entry={entry} remedy={remedy} title={title} />}
        <Button
          kind={remedy?.type === 'deleteAnyway' ? 'secondary' : 'danger'}
          label={discardLabel}
          spokenLabel={`${discardLabel}: ${title}`}
          onPress={() => confirmDiscard(entry)}
          className="grow"
        />
      </Box>
    </Card>
  );
}
