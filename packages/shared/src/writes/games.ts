import { LIMITS } from '../limits';
import { areOwnLines, nameFollowing } from '../lines/gameLines';
import { linesOf, spotsOf } from '../lines/spots';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import type { Game, GameInput, GamePatch } from '../schemas/game';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, inSeason, mustBeCovered, patched } from './changes';

type Schedule = Pick<TeamData, 'team' | 'lineConfigs' | 'games'>;

/** A score fixes the lines, so that later edits leave a past game alone. Attaching fixes them anew. */
function playedLinesOf(data: Schedule, game: Game, { lineConfigId }: GamePatch) {
  if (game.scoreFor === null || game.scoreAgainst === null) return null;
  if (game.playedLines && lineConfigId === undefined) return game.playedLines;
  const config = data.lineConfigs.find(({ id }) => id === game.lineConfigId);
  return config ? linesOf(spotsOf(config)) : null;
}

function saveGame(data: Schedule, game: Game, patch: GamePatch): Changes {
  const { lineConfigId, format, settings } = patch;
  if (
    lineConfigId &&
    !inSeason(data.lineConfigs, game.seasonId).some(({ id }) => id === lineConfigId)
  ) {
    throw new Refusal(422, 'Those lines are not in this game’s season', 'lineConfigId');
  }
  return {
    changed: {
      games: [{ ...game, playedLines: playedLinesOf(data, game, patch) }],
      ...((format ?? settings) && { team: { ...data.team, lastFormat: game.format } }),
    },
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
    callUps: {},
    playedLines: null,
    scoreFor: input.scoreFor ?? null,
    scoreAgainst: input.scoreAgainst ?? null,
  };
  return saveGame(data, game, input);
}

function withAbsences(absentIds: string[], absent: Record<string, boolean>): string[] {
  const ids = [...new Set([...absentIds, ...Object.keys(absent)])].filter(
    (playerId) => absent[playerId] ?? true,
  );
  mustFit(ids.length, LIMITS.absentPerGame, 'absent players in a game');
  return ids;
}

function withCallUps(held: Game['callUps'], patch: GamePatch['callUps']): Game['callUps'] {
  const callUps = Object.entries({ ...held, ...patch }).flatMap(([id, callUp]) =>
    callUp ? [[id, callUp] as const] : [],
  );
  mustFit(callUps.length, LIMITS.callUpsPerGame, 'call-ups in a game');
  return Object.fromEntries(callUps);
}

const renamedLines = ({ lineConfigs }: Schedule, before: Game, after: Game) =>
  lineConfigs
    .filter(({ madeForGameId }) => madeForGameId === after.id)
    .flatMap((config) => {
      const name = nameFollowing(config.name, before, after);
      return name === config.name ? [] : { ...config, name };
    });

/** After a new `sessionId`, whoever holds the log brings the rest up to date with `gameFromLog`. */
export function updateGame(
  data: Schedule & Pick<TeamData, 'sessions'>,
  id: string,
  patch: GamePatch,
): Changes {
  const { absent = {}, callUps, settings, ...fields } = patch;
  const before = mustFind(data.games, id, 'game');
  const isOfGame = data.sessions.some((own) => own.id === patch.sessionId && own.gameId === id);
  if (patch.sessionId && !isOfGame)
    throw new Refusal(422, 'That recording is not of this game', 'sessionId');
  const game = {
    ...patched(before, fields),
    format: patched(fields.format ?? before.format, settings),
    absentIds: withAbsences(before.absentIds, absent),
    callUps: withCallUps(before.callUps, callUps),
  };
  const { changed } = saveGame(data, game, patch);
  const lineConfigs = renamedLines(data, before, game);
  return { changed: { ...changed, ...(lineConfigs.length > 0 && { lineConfigs }) } };
}

type Results = Pick<TeamData, 'games' | 'sessions'>;

const recordingsOf = ({ sessions }: Results, id: string) =>
  idsOf(sessions.filter(({ gameId }) => gameId === id));

/** What deleting a game would lose: its recordings, and its score, for which its own id stands. */
export const resultsOfGame = (data: Results, id: string): string[] => [
  ...recordingsOf(data, id),
  ...idsOf(data.games.filter((game) => game.id === id && game.scoreFor !== null)),
];

/** Its own lines go with it. */
export function deleteGame(
  data: Results & Pick<TeamData, 'lineConfigs'>,
  id: string,
  covers?: readonly string[],
): Changes {
  const game = mustFind(data.games, id, 'game');
  mustBeCovered(
    resultsOfGame(data, id),
    covers,
    'A colleague has since tracked this game or entered its score',
  );
  const lineConfigs = idsOf(
    data.lineConfigs.filter((config) => areOwnLines(config, game, data.games)),
  );
  return { removed: { games: [id], sessions: recordingsOf(data, id), lineConfigs } };
}
