import {
  countOf,
  gameHeading,
  gameNotes,
  likelyMistakes,
  scoreAndMatchup,
  summarise,
  summaryText,
  withNumbersWorn,
} from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useHeader } from '../../hooks/useHeader';
import { useLatest } from '../../hooks/useLatest';
import { useMay, useSeasonRecords, useTeam } from '../../hooks/useTeam';
import type { ShownGame } from '../../stores/game/mends';
import { share } from '../../stores/shell/feedback';
import { ShiftChart } from '../changes/ShiftChart';
import { Button, Callout, Card, formatMoment, Icon, Row, SectionLabel } from '../kit';
import { DiscardButton } from '../schedule/DiscardButton';
import { IceTimeTables } from './IceTimeTables';
import { KeyFigures } from './KeyFigures';
import { MissingPeriod } from './MissingPeriod';
import { NotCounted, RecordingStatus } from './RecordingStatus';

export function GameSummary({ shown }: { shown: ShownGame }) {
  const { game, played, isCounted } = shown;
  const navigation = useNavigation();
  const canEdit = useMay('edit');
  const teamName = useTeam(({ team }) => team.name) ?? '';
  const roster = withNumbersWorn(useSeasonRecords('players', game.seasonId), played.lineup);
  const summary = summarise(played);
  const mistakes = likelyMistakes(played);
  const notes = gameNotes(played, true);
  const alone = isCounted ? undefined : played.replay.recordings[0];

  const textNow = useLatest(() => {
    const heading = `${gameHeading(teamName, game)}, ${formatMoment(game.startsAt, 'date')}`;
    return summaryText(heading, summary, roster, gameNotes(played, isCounted));
  });
  useHeader(
    scoreAndMatchup(game),
    <Button kind="link" label="Share" onPress={() => share(textNow.current())} />,
  );
  const openChanges = (period?: number) =>
    navigation.navigate('Changes', {
      gameId: game.id,
      ...(alone && { sessionId: alone.sessionId }),
      ...(period && { period: String(period) }),
    });

  return (
    <>
      {alone ? <NotCounted shown={shown} /> : <RecordingStatus shown={shown} />}
      {canEdit && <MissingPeriod shown={shown} />}
      {notes.length > 0 && <Callout stripe="blue" message={notes.join('\n')} />}
      <KeyFigures summary={summary} />
      <Card>
        <Row
          title="Changes"
          spokenLabel="Changes"
          detail={
            mistakes.length > 0
              ? `${countOf(mistakes.length, 'likely mistake')} to look at`
              : 'Every line change, period by period'
          }
          detailTone={mistakes.length > 0 ? 'amber' : undefined}
          leading={<Icon name="swap-horizontal" />}
          trailing={<Icon name="chevron-forward" size={18} colour="muted" />}
          onPress={() => openChanges(mistakes[0]?.period)}
        />
      </Card>
      <IceTimeTables shown={shown} summary={summary} roster={roster} />
      {played.shifts.length > 0 && (
        <>
          <SectionLabel label="Shift chart" />
          <ShiftChart
            game={played}
            mistakes={mistakes}
            onPress={(point) => openChanges(point?.period)}
          />
        </>
      )}
      {canEdit && !alone?.discard && (
        <DiscardButton game={game} sessionId={alone?.sessionId} onDiscarded={navigation.goBack} />
      )}
    </>
  );
}
