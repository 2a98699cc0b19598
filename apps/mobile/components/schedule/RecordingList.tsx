import {
  describeReading,
  playedGameOf,
  replaysOf,
  type Game,
  type GameLog,
  type Replay,
} from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../hooks/useTeam';
import { attempt } from '../../stores/shell/feedback';
import { restoreRecordings } from '../../stores/game/mends';
import { Button, Card, Icon, Row, SectionLabel, Tag } from '../kit';
import { useRecorders } from './useRecorders';

type Standing = 'Counted' | 'Fills in' | 'Not counted' | 'Discarded';

interface RecordingRowProps {
  game: Game;
  replay: Replay;
  standing: Standing;
  isOneOfMany: boolean;
  divided: boolean;
}

function RecordingRow({ game, replay, standing, isOneOfMany, divided }: RecordingRowProps) {
  const navigation = useNavigation();
  const canEdit = useMay('edit');
  const names = useRecorders([replay]);
  const { sessionId, bench, timeline, discard } = replay;
  const isUsed = standing === 'Counted' || standing === 'Fills in';
  const isLive = game.status === 'live' && !discard && timeline.endedAt === null;
  const reading = describeReading(bench.format, bench);
  return (
    <Row
      divided={divided}
      title={`${isLive ? 'Being recorded' : discard ? 'Discarded, recorded' : 'Recorded'} by ${names}`}
      detail={isLive ? `Last tap at ${reading}` : `Up to ${reading}`}
      leading={<Icon name="stopwatch" colour={isUsed ? 'teal' : 'muted'} />}
      trailing={
        isOneOfMany && !discard && <Tag label={standing} tone={isUsed ? 'teal' : 'muted'} />
      }
      control={
        discard &&
        canEdit && (
          <Button
            kind="link"
            label="Restore"
            spokenLabel="Restore recording"
            onPress={() => attempt(() => restoreRecordings(game, [sessionId]))}
          />
        )
      }
      onPress={() => navigation.navigate('Summary', { gameId: game.id, sessionId })}
    />
  );
}

/** It shows only when there is something to know: a game under way, a choice, or a discard. */
export function RecordingList({ game, log }: { game: Game; log: GameLog }) {
  const replays = replaysOf(log).filter(({ hasBegun }) => hasBegun);
  const isOneOfMany = replays.length > 1;
  if (
    !isOneOfMany &&
    replays.every(({ discard, timeline }) => !discard && timeline.endedAt !== null)
  )
    return null;
  const usedIds = isOneOfMany ? (playedGameOf(log, game.sessionId, 0)?.sessionIds ?? []) : [];
  const standingOf = ({ sessionId, discard }: Replay): Standing => {
    if (discard) return 'Discarded';
    if (sessionId === game.sessionId) return 'Counted';
    return usedIds.includes(sessionId) ? 'Fills in' : 'Not counted';
  };
  return (
    <>
      <SectionLabel label="Recordings" count={replays.length} />
      <Card>
        {replays.map((replay, index) => (
          <RecordingRow
            key={replay.sessionId}
            game={game}
            replay={replay}
            standing={standingOf(replay)}
            isOneOfMany={isOneOfMany}
            divided={index > 0}
          />
        ))}
      </Card>
    </>
  );
}
