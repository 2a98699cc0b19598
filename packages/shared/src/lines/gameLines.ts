import { matchup } from '../game/text/results';
import type { Game } from '../schemas/game';
import type { LineConfig } from '../schemas/lineConfig';
import type { Player } from '../schemas/player';
import { freeLinesName } from './names';
import { spotsOf } from './spots';

export const gamesUsing = (games: readonly Game[], lineConfigId: string): Game[] =>
  games.filter((game) => game.lineConfigId === lineConfigId);

/** Whether lines were made for a game, and no other uses them. */
export const areOwnLines = (config: LineConfig, game: Game, games: readonly Game[]): boolean =>
  config.madeForGameId === game.id &&
  gamesUsing(games, config.id).every(({ id }) => id === game.id);

/** The game to come whose own lines these are. Showing them is showing that game's lineup. */
export function gameOfOwnLines(config: LineConfig, games: readonly Game[]): Game | undefined {
  const game = gamesUsing(games, config.id).find(({ status }) => status === 'scheduled');
  return game && areOwnLines(config, game, games) ? game : undefined;
}

/** Screens add the date, which only a device can put in its own zone. */
export const ownLinesName = (game: Game, ending = ''): string =>
  freeLinesName(matchup(game), ending, []);

/** The name of a game's lines after a change to the game. One that a coach chose stays. */
export function nameFollowing(name: string, before: Game, after: Game): string {
  if (name === ownLinesName(before)) return ownLinesName(after);
  const stem = matchup(before);
  return name.startsWith(`${stem}, `)
    ? freeLinesName(matchup(after) + name.slice(stem.length), '', [])
    : name;
}

/** Lines from before `madeForGameId` was stored are known by being named after a game. */
const isOneGamesOwn = ({ madeForGameId, name }: LineConfig, games: readonly Game[]) =>
  madeForGameId !== null || games.some((game) => name.startsWith(`${matchup(game)}, `));

/** Call-ups belong to their games, so other lines offer only those whom they already hold. */
export function rosterForLines(config: LineConfig, players: readonly Player[]): Player[] {
  const placedIds = Object.values(spotsOf(config));
  return players.filter(({ id, callUp }) => !callUp || placedIds.includes(id));
}

/** What a new game starts with: the team's one set of game lines, if there is no other to choose. */
export function usualLines(configs: readonly LineConfig[], games: readonly Game[]) {
  const general = configs.filter(
    (config) => config.kind === 'game' && !isOneGamesOwn(config, games),
  );
  return general.length === 1 ? general[0] : undefined;
}

const numberOf = (uuid: string) => BigInt(`0x${uuid.replaceAll('-', '')}`);

/**
 * The id for a game's own lines. It follows from the game and the lines that it has now, so two
 * staff who customise one game while apart make one configuration.
 */
export function ownLinesId(game: Game, takenIds: readonly string[]): string {
  for (let sum = numberOf(game.id) + numberOf(game.lineConfigId ?? '1'); ; sum++) {
    const digits = sum.toString(16).padStart(32, '0').slice(-32);
    const id = digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    if (!takenIds.includes(id)) return id;
  }
}
