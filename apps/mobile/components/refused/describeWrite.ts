import { numberAndName, type TeamData } from '@hlm/shared';
import {
  gameName,
  kindOf,
  linesName,
  nameOfRecord,
  seasonName,
  subjectIdOf,
  type QueuedWrite,
  type Write,
} from '../../stores/sync/refused';

export type NameOf = (id: string) => string | undefined;

/** Names the team's records, and those that exist only in refused writes. */
export function namesIn(data: TeamData | undefined, writes: readonly QueuedWrite[]): NameOf {
  const names = new Map<string, string | undefined>();
  for (const { write, subjectName } of writes) {
    if (subjectName) names.set(subjectIdOf(write), subjectName);
    if (write.type === 'createTeam') names.set(write.body.id, write.body.name);
    if (write.type === 'createSeason') names.set(write.body.id, seasonName(write.body));
    if (write.type === 'createPlayer') names.set(write.body.id, numberAndName(write.body));
    if (write.type === 'createLineConfig') names.set(write.body.id, linesName(write.body));
    if (write.type === 'createGame') names.set(write.body.id, gameName(write.body));
    if (write.type !== 'importPlayers') continue;
    for (const { id, source, jersey } of write.body.players)
      names.set(id, source && numberAndName({ ...source, jersey: jersey ?? source.jersey }));
  }
  return (id) => (data && nameOfRecord(data, id)) ?? names.get(id);
}

/** A write in a coach's words, such as "Add 12 Ana Novak". */
export const describeWrite = (write: Write, nameOf: NameOf): string =>
  kindOf(write).title(write, (id, unknown) => nameOf(id) ?? unknown);
