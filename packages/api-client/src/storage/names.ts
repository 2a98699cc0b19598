/** Where each value lies in an account's storage. A key per team and per game keeps each one small. */
export const STORED = {
  outbox: 'outbox',
  shiftCacheIndex: 'shift-cache',
  team: (teamId: string) => `team/${teamId}`,
  oldSeasons: (teamId: string) => `old-seasons/${teamId}`,
  recording: (key: string) => `recording/${key}`,
  shifts: (gameId: string) => `shifts/${gameId}`,
};
