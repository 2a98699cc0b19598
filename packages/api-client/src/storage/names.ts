/** Where each value lies in an account's storage. A key per team and per page keeps each one small. */
export const STORED = {
  outbox: 'outbox',
  keptSeasons: 'kept-seasons',
  clock: 'clock',
  email: 'email',
  team: (teamId: string) => `team/${teamId}`,
  oldSeasons: (teamId: string) => `old-seasons/${teamId}`,
  playedGames: (teamId: string) => `played-games/${teamId}`,
  log: (gameId: string) => `log/${gameId}`,
  logPages: (gameId: string) => `entries/${gameId}/`,
  logPage: (gameId: string, page: number) => `entries/${gameId}/${String(page).padStart(5, '0')}`,
};

export const isOfLog = (name: string, gameId: string): boolean =>
  name === STORED.log(gameId) || name.startsWith(STORED.logPages(gameId));
