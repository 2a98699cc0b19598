import { LIMITS } from '../limits';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import type { Game, GameInput, GamePatch } from '../schemas/game';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, inSeason, mustBeCovered, patched } from './changes';

type Schedule = Pick<TeamData, 'team' | 'lineConfigs' | 'games'>;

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
    totals: null,
    absentIds: [],
    scoreFor: input.scoreFor ?? null,
    scoreAgainst: input.scoreAgainst ?? null,
  };
  return saveGame(data, game, input);
}

function withAbsences(absentIds: string[], absent: Record<string, boolean>): string[] {
  const ids = [...new Set([...absentIds, ...Object.keys(absent)])].filter(
    (playerId) => absent[playerId] ?? true,
  );
  mustFit(ids.length, LIMITS.playersPerSeason, 'absent players in a game');
  return ids;
}

/** After a new `sessionId`, whoever holds the log brings the rest up to date with `gameFromLog`. */
export function updateGame(
  data: Schedule & Pick<TeamData, 'sessions'>,
  id: string,
  { absent, ...patch }: GamePatch,
): Changes {
  const game = patched(mustFind(data.games, id, 'game'), patch);
  const isOfGame = data.sessions.some((own) => own.id === patch.sessionId && own.gameId === id);
  if (patch.sessionId && !isOfGame)
    throw new Refusal(422, 'That recording is not of this game', 'sessionId');
  const absentIds = absent ? withAbsences(game.absentIds, absent) : game.absentIds;
  return saveGame(data, { ...game, absentIds }, patch);
}

type Results = Pick<TeamData, 'games' | 'sessions'>;

const recordingsOf = ({ sessions }: Results, id: string) =>
  idsOf(sessions.filter(({ gameId }) => gameId === id));

/** What deleting a game would lose: its recordings, and its score, for which its own id stands. */
export const resultsOfGame = (data: Results, id: string): string[] => [
  ...recordingsOf(data, id),
  ...idsOf(data.games.filter((game) => game.id === id && game.scoreFor !== null)),
];

export function deleteGame(data: Results, id: string, covers?: readonly string[]): Changes {
  mustFind(data.games, id, 'game');
  mustBeCovered(
    resultsOfGame(data, id),
    covers,
    'A colleague has since tracked this game or entered its score',
  );
  return { removed: { games: [id], sessions: recordingsOf(data, id) } };
}
