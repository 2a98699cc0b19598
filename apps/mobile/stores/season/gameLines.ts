import {
  areOwnLines,
  idsOf,
  linesForGame,
  lineupForGame,
  lineupPatch,
  makeLines,
  mustFind,
  ownLinesId,
  ownLinesName,
  rosterForGame,
  spotsOf,
  type Game,
  type LineupPatch,
  type Spots,
} from '@hlm/shared';
import { editTeam, openTeamData } from '../team/openTeam';
import { attachLineConfig, createLineConfig, updateLineConfig } from './lines';

const shownGame = (gameId: string): Game => mustFind(openTeamData().games, gameId, 'game');

/** The id of a game's own lines. If it has none, it gets a copy of those that it uses. */
function ownLinesOf(gameId: string): string {
  const data = openTeamData();
  const game = shownGame(gameId);
  const attached = data.lineConfigs.find(({ id }) => id === game.lineConfigId);
  if (attached && areOwnLines(attached, game, data.games)) return attached.id;
  const { seasonId } = game;
  const id = createLineConfig(
    {
      seasonId,
      madeForGameId: gameId,
      name: ownLinesName(game),
      kind: 'game',
      ...linesForGame(data, game),
    },
    ownLinesId(game, idsOf(data.lineConfigs)),
  );
  attachLineConfig(gameId, id);
  return id;
}

/** A call-up who is in a game only by holding a slot stays in it when moved off. */
function keepCallUps(game: Game): void {
  const unlisted = rosterForGame(openTeamData(), game).filter(
    ({ id, callUp }) => callUp && !game.callUps[id],
  );
  if (unlisted.length === 0) return;
  const callUps = Object.fromEntries(unlisted.map(({ id }) => [id, {}]));
  editTeam({ type: 'updateGame', id: game.id, body: { callUps } });
}

/** Saves a move for this game alone. */
export function saveGameLines(gameId: string, move: LineupPatch): void {
  const game = shownGame(gameId);
  keepCallUps(game);
  const id = ownLinesOf(gameId);
  updateLineConfig(id, move);
  // A game with a score shows its lines as they stood when they were attached.
  if (game.playedLines) attachLineConfig(gameId, id);
}

/** The same for a patch that names only the spots to change. */
export function editGameLines(gameId: string, patch: Spots): void {
  const seen = spotsOf(linesForGame(openTeamData(), shownGame(gameId)));
  if (Object.keys(patch).length > 0) saveGameLines(gameId, lineupPatch(seen, patch));
}

/** For a game whose slots are all empty. */
export function makeLinesFromWhoIsHere(gameId: string): void {
  const [data, game] = [openTeamData(), shownGame(gameId)];
  const { absentIds } = lineupForGame(data, game);
  const here = rosterForGame(data, game).filter(({ id }) => !absentIds.includes(id));
  editGameLines(gameId, makeLines(here));
}

export const markAbsent = (gameId: string, playerId: string, isAbsent: boolean): void =>
  editTeam({ type: 'updateGame', id: gameId, body: { absent: { [playerId]: isAbsent } } });
