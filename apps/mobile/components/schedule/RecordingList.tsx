import {
  describeReading,
  discardedParts,
  groupBy,
  partsOf,
  recordingsOf,
  replayAlone,
  replayOf,
  type Entry,
  type Game,
  type GameLog,
  type Recording,
  type Replay,
} from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../hooks/useTeam';
import { restoreDiscarded } from '../../stores/game/discards';
import { attempt } from '../../stores/shell/feedback';
import { Button, Card, Icon, Row, SectionLabel, Tag } from '../kit';
import { useRecorders } from './useRecorders';

function RestoreButton({ game, discard, what }: { game: Game; discard: Entry; what: string }) {
  const restore = () => attempt(() => restoreDiscarded(game, discard));
  if (!useMay('edit')) return null;
  return <Button kind="link" label="Restore" spokenLabel={`Restore ${what}`} onPress={restore} />;
}

interface RecordingRowProps {
  game: Game;
  log: GameLog;
  recording: Recording;
  isOneOfMany: boolean;
  divided: boolean;
}

function RecordingRow({ game, log, recording, isOneOfMany, divided }: RecordingRowProps) {
  const navigation = useNavigation();
  const { sessionId, opening, discard } = recording;
  const parts = partsOf(recording);
  const names = useRecorders(parts.length > 0 ? parts : [opening]);
  const whole = replayOf(log, game.sessionId);
  const isUsed = !!whole?.recordings.includes(recording);
  const isCounted = whole?.sessionId === sessionId;
  const isLive = isUsed && !whole?.end;
  // A joined recording may be one door's, with no clock of its own.
  const { bench } = (isCounted ? whole : replayAlone(log, sessionId)) as Replay;
  const reach = `${isLive ? 'Last tap at' : 'Up to'} ${describeReading(bench.format, bench)}`;
  const standing = isCounted ? 'Counted' : isUsed ? 'Joined' : 'Not counted';
  return (
    <Row
      divided={divided}
      title={`${isLive ? 'Being recorded' : discard ? 'Discarded, recorded' : 'Recorded'} by ${names}`}
      detail={bench.gameMs > 0 ? reach : undefined}
      leading={<Icon name="stopwatch" colour={isUsed ? 'teal' : 'muted'} />}
      trailing={
        isOneOfMany && !discard && <Tag label={standing} tone={isUsed ? 'teal' : 'muted'} />
      }
      control={discard && <RestoreButton game={game} discard={discard} what="recording" />}
      onPress={() => navigation.navigate('Summary', { gameId: game.id, sessionId })}
    />
  );
}

function DiscardedPartRow({ game, discard }: { game: Game; discard: Entry }) {
  const part = `${useRecorders([discard])}’s part`;
  return (
    <Row
      divided
      title={`Discarded: ${part}`}
      leading={<Icon name="stopwatch" colour="muted" />}
      control={<RestoreButton game={game} discard={discard} what={part} />}
    />
  );
}

/** It shows only when there is something to know: a game under way, a choice, or a discard. */
export function RecordingList({ game, log }: { game: Game; log: GameLog }) {
  const recordings = recordingsOf(log).filter(({ hasBegun }) => hasBegun);
  const parts = [...groupBy(discardedParts(log), ({ deviceId }) => deviceId).values()].flatMap(
    (discards) => discards.slice(-1),
  );
  const count = recordings.length + parts.length;
  if (count === 0 || (count === 1 && game.status === 'final')) return null;
  return (
    <>
      <SectionLabel label="Recordings" count={count} />
      <Card>
        {recordings.map((recording, index) => (
          <RecordingRow
            key={recording.sessionId}
            game={game}
            log={log}
            recording={recording}
            isOneOfMany={recordings.length > 1}
            divided={index > 0}
          />
        ))}
        {parts.map((discard) => (
          <DiscardedPartRow key={discard.id} game={game} discard={discard} />
        ))}
      </Card>
    </>
  );
}
