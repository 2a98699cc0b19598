import { matchup } from '../game/text/results';
import type { Game } from '../schemas/game';
import type { LineConfig } from '../schemas/lineConfig';

export const gamesUsing = (games: readonly Game[], lineConfigId: string): Game[] =>
  games.filter((game) => game.lineConfigId === lineConfigId);

/** Lines from before `madeForGameId` was stored are known by being named after a game. */
const isOneGamesOwn = ({ madeForGameId, name }: LineConfig, games: readonly Game[]) =>
  madeForGameId !== null || games.some((game) => name.startsWith(`${matchup(game)}, `));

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
