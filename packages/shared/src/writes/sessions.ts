import { LIMITS } from '../limits';
import { mustFind, mustFit, Refusal } from '../refusal';
import type { GameSession } from '../schemas/session';
import type { Changes, TeamData } from '../schemas/sync';
import { countSession } from './games';

/**
 * A game's first recording counts, until a new one continues it or an editor picks another.
 * Every other recording is kept, uncounted.
 */
export function recordSession(
  data: Pick<TeamData, 'games' | 'sessions'>,
  session: GameSession,
): Changes {
  const game = mustFind(data.games, session.gameId, 'game');
  const stored = data.sessions.find(({ id }) => id === session.id);
  if (stored && stored.gameId !== game.id)
    throw new Refusal(422, 'This recording is of another game', 'gameId');
  const others = data.sessions.filter((other) => other.gameId === game.id && other !== stored);
  mustFit(others.length + 1, LIMITS.sessionsPerGame, 'recordings of a game');
  const takesOver = !stored && session.continues === game.sessionId;
  const counts = game.sessionId === null || game.sessionId === session.id || takesOver;
  return { changed: { sessions: [session], games: counts ? [countSession(game, session)] : [] } };
}
