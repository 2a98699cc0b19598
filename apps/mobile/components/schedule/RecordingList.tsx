import { describeReading, type Game, type GameSession, TeamData } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useStaffName } from '../../hooks/useGame';
import { useTeam } from '../../hooks/useTeam';
import { Card, Icon, Row, SectionLabel, Tag } from '../kit';

function RecordingRow({
  game,
  session,
  divided,
  isOneOfMany,
}: {
  game: Game;
  session: GameSession;
  divided: boolean;
  isOneOfMany: boolean;
}) {
  const navigation = useNavigation();
  const name = useStaffName(session.recordedBy);
  const isCounted = session.id === game.sessionId;
  const isLive = isCounted && session.endedAt === null;
  const reading = describeReading(game.format, session);
  return (
    <Row
      divided={divided}
      title={isLive ? `${name} is recording` : `Recorded by ${name}`}
      detail={isLive ? `Last change at ${reading}` : `Up to ${reading}`}
      leading={<Icon name="stopwatch" colour={isCounted ? 'teal' : 'muted'} />}
      trailing={
        isOneOfMany && (
          <Tag label={isCounted ? 'Counted' : 'Not counted'} tone={isCounted ? 'teal' : 'muted'} />
        )
      }
      onPress={() => navigation.navigate('Summary', { gameId: game.id, sessionId: session.id })}
    />
  );
}

export function RecordingList({ game }: { game: Game }) {
  const sessions =
    useTeam(
      useShallow((data: TeamData) => data.sessions.filter(({ gameId }) => gameId === game.id)),
    ) ?? [];
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionLabel label="Recordings" count={sessions.length} />
      <Card>
        {sessions.map((session, index) => (
          <RecordingRow
            key={session.id}
            game={game}
            session={session}
            divided={index > 0}
            isOneOfMany={sessions.length > 1}
          />
        ))}
      </Card>
    </>
  );
}
