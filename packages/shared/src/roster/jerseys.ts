import type { Player } from '../schemas/player';

export const jerseyTakenMessage = (jersey: number): string => `Number ${jersey} is already taken`;

/** Archived players hold no number. */
export const takenJerseys = (roster: readonly Player[]): Set<number> =>
  new Set(roster.filter((player) => !player.archived).map((player) => player.jersey));

export const sortByJersey = (players: readonly Player[]): Player[] =>
  [...players].sort((a, b) => a.jersey - b.jersey);
