import type { Player } from '../schemas/player';

/** Gives the id that a player has now for one that they once had. Any other id stays as it is. */
export function playerIdResolver(
  players: readonly Pick<Player, 'id' | 'formerIds'>[],
): (id: string) => string {
  const currentIds = new Map<string, string>();
  for (const { id, formerIds } of players) {
    for (const formerId of formerIds) currentIds.set(formerId, id);
  }
  return (id) => currentIds.get(id) ?? id;
}
