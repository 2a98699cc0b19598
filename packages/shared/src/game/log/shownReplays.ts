import type { Game } from '../../schemas/game';
import type { PlayedGame } from '../played/playedGame';
import type { GameLog } from './gameLog';
import type { Replay } from './replay';
import { joinedReplays } from './sessions';

/** A game as far as it has been played, and the sessions that it is made of. */
export interface ShownGame {
  game: Game;
  replays: Replay[];
  played: PlayedGame;
  isCounted: boolean;
}

/** The sessions to show for a choice of one: the whole game for the counted one, and any other alone. */
export function shownReplays(log: GameLog, countedId: string | null, sessionId?: string) {
  const joined = joinedReplays(log, countedId);
  const chosen = log.sessions[sessionId ?? '']?.replay;
  const isCounted = !chosen || chosen === joined[0];
  const replays: Replay[] = isCounted ? joined : [chosen];
  return { replays, isCounted };
}
