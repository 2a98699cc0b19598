import { LIMITS } from '../limits';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import type { Game, GameInput, GamePatch } from '../schemas/game';
import type { GameSession } from '../schemas/session';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, inSeason, patched } from './changes';

type Schedule = Pick<TeamData, 'team' | 'lineConfigs' | 'games'>;

export const countSession = (game: Game, session: GameSession): Game => ({
  ...game,
  sessionId: session.id,
  status: session.endedAt ? 'final' : 'live',
});

function saveGame(data: Schedule, game: Game, { lineConfigId, format }: GamePatch): Changes {
  if (
    lineConfigId &&
    !inSeason(data.lineConfigs, game.seasonId).some(({ id }) => id === lineConfigId)
  ) {
    throw new Refusal(422, 'Those lines are not in this game’s season', 'lineConfigId');
  }
  return {
    changed: { games: [game], ...(format && { team: { ...data.team, lastFormat: format } }) },
  };
}

export function createGame(data: Schedule & Pick<TeamData, 'seasons'>, input: GameInput): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  mustBeNew(data.games, input.id);
  mustFit(
    inSeason(data.games, input.seasonId).length + 1,
    LIMITS.gamesPerSeason,
    'games in a season',
  );
  const game: Game = {
    ...input,
    location: input.location ?? null,
    lineConfigId: input.lineConfigId ?? null,
    format: input.format ?? data.team.lastFormat,
    sessionId: null,
    status: 'scheduled',
    scoreFor: input.scoreFor ?? null,
    scoreAgainst: input.scoreAgainst ?? null,
  };
  return saveGame(data, game, input);
}

export function updateGame(
  data: Schedule & Pick<TeamData, 'sessions'>,
  id: string,
  patch: GamePatch,
): Changes {
  const game = patched(mustFind(data.games, id, 'game'), patch);
  if (!patch.sessionId) return saveGame(data, game, patch);
  const session = data.sessions.find(
    (other) => other.id === patch.sessionId && other.gameId === id,
  );
  if (!session) throw new Refusal(422, 'That recording is not of this game', 'sessionId');
  return saveGame(data, countSession(game, session), patch);
}

export function deleteGame(data: Pick<TeamData, 'games' | 'sessions'>, id: string): Changes {
  mustFind(data.games, id, 'game');
  return {
    removed: { games: [id], sessions: idsOf(data.sessions.filter(({ gameId }) => gameId === id)) },
  };
}
