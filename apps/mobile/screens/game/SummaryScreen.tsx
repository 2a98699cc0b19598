import { gameHeading, scoreAndMatchup, summarise, summaryText } from '@hlm/shared';
import { useMemo } from 'react';
import { Button, formatMoment, Loading, Placeholder, Text } from '../../components/kit';
import { GameGone } from '../../components/schedule/GameGone';
import { Screen } from '../../components/shell/Screen';
import { RecordingStatus } from '../../components/summary/RecordingStatus';
import { SessionSummary } from '../../components/summary/SessionSummary';
import { useRecordedGame, useSessionDetails } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import { useSeasonRecords, useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { share } from '../../stores/feedback';

export function SummaryScreen({ route: { params } }: ScreenProps<'Summary'>) {
  const game = useRecordedGame(params.gameId);
  const teamName = useTeam(({ team }) => team.name) ?? '';
  const roster = useSeasonRecords('players', game?.seasonId);
  const { sessions, problem } = useSessionDetails(params.gameId);
  const wantedId = params.sessionId ?? game?.sessionId;
  const session = wantedId ? sessions.find(({ id }) => id === wantedId) : sessions[0];
  const summary = useMemo(() => session && summarise(session, roster), [session, roster]);

  const text =
    game &&
    summary &&
    summaryText(`${gameHeading(teamName, game)}, ${formatMoment(game.startsAt, 'date')}`, summary);
  useHeader(
    game ? scoreAndMatchup(game) : 'Summary',
    useMemo(() => text && <Button kind="link" label="Share" onPress={() => share(text)} />, [text]),
  );

  if (!game) return <GameGone />;
  return (
    <Screen>
      {session && summary ? (
        <>
          <RecordingStatus game={game} session={session} recordingCount={sessions.length} />
          {problem && (
            <Text variant="detail" tone="amber">
              The server has a newer version. It will show when you’re connected.
            </Text>
          )}
          <SessionSummary session={session} summary={summary} roster={roster} />
        </>
      ) : !wantedId ? (
        <Placeholder
          icon="stopwatch"
          title="No ice time yet"
          message="The summary appears once game mode has recorded this game."
        />
      ) : problem ? (
        <Placeholder
          icon="cloud-offline"
          title="This summary isn’t on this device"
          message={problem}
        />
      ) : (
        <Loading label="Loading the summary" />
      )}
    </Screen>
  );
}
