import { numberAndName, type TeamData } from '@hlm/shared';

/** What a coach calls one of a team's records, in the middle of a sentence. */
export function nameOfRecord(data: TeamData, id: string): string | undefined {
  const find = <T extends { id: string }>(records: readonly T[]) =>
    records.find((record) => record.id === id);
  const player = find(data.players);
  if (player) return numberAndName(player);
  const lines = find(data.lineConfigs);
  if (lines) return linesName(lines);
  const game = find(data.games);
  if (game) return gameName(game);
  const season = find(data.seasons);
  return season ? seasonName(season) : find([data.team])?.name;
}

export const gameName = ({ opponent }: { opponent: string }) => `the ${opponent} game`;
export const seasonName = ({ label }: { label: string }) => `the ${label} season`;
export const labelIn = (name: string) => /^the (.+) season$/.exec(name)?.[1];
export const linesName = ({ name }: { name: string }) => `the lines “${name}”`;
