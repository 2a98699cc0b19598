import { describeTaps, likelyPeriodStart, periodName } from '@hlm/shared';
import { beginNextPeriodAt, type ShownGame } from '../../stores/game/mends';
import { attempt } from '../../stores/shell/feedback';
import { Button, Card, Text, useFormatMoment } from '../kit';

/** Offers to split a period that ran for two, since Next period was never tapped. */
export function MissingPeriod({ shown }: { shown: ShownGame }) {
  const { format, lineup } = shown.played;
  const formatMoment = useFormatMoment();
  const change = likelyPeriodStart(shown.played);
  if (!change) return null;
  const time = formatMoment(new Date(change.at).toISOString(), 'time');
  return (
    <Card stripe="amber" className="gap-2 p-4">
      <Text>
        {`A period is missing, and the ${periodName(format, change.period)} ran long enough for two. The break seems to end at ${time}, with ${describeTaps(change.taps, lineup.players)}.`}
      </Text>
      <Button
        kind="secondary"
        label="The next period began here"
        onPress={() => attempt(() => beginNextPeriodAt(shown, change))}
      />
      <Text variant="detail">If it began elsewhere, tap that change in Changes.</Text>
    </Card>
  );
}
