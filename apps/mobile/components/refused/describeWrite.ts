import { numberAndName, type TeamData } from '@hlm/shared';
import {
  gameName,
  linesName,
  nameOfRecord,
  seasonName,
  subjectIdOf,
  type QueuedWrite,
  type Write,
} from '../../stores/sync/refused';
import { describeImport } from '../roster/import/describeImport';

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
export function describeWrite(write: Write, nameOf: NameOf): string {
  const named = (id: string, unknown: string) => nameOf(id) ?? unknown;
  switch (write.type) {
    case 'createTeam':
      return `Create the team ${write.body.name}`;
    case 'updateTeam':
      return write.body.name ? `Rename the team to ${write.body.name}` : 'Change the team’s level';
    case 'createSeason':
    case 'createPlayer':
    case 'createLineConfig':
    case 'createGame':
      return `Add ${nameOf(write.body.id)}`;
    case 'importPlayers':
      return `Import ${describeImport(write.body.players.length, write.body.lineConfigs?.length ?? 0)} into ${named(write.seasonId, 'a season')}`;
    case 'updateSeason':
      return `Edit ${named(write.id, 'a season')}`;
    case 'updatePlayer': {
      const { archived } = write.body;
      const verb = archived === undefined ? 'Edit' : archived ? 'Archive' : 'Restore';
      return `${verb} ${named(write.id, 'a player')}`;
    }
    case 'mergePlayers':
      return `Make ${named(write.id, 'a player')} one with ${named(write.body.intoId, 'another')}`;
    case 'updateLineConfig':
      return `${write.body.slots ? 'Move players in' : 'Edit'} ${named(write.id, 'a set of lines')}`;
    case 'updateGame':
      return `Edit ${named(write.id, 'a game')}`;
    case 'deleteSeason':
      return `Delete ${named(write.id, 'a season')}`;
    case 'deletePlayer':
      return `Delete ${named(write.id, 'a player')}`;
    case 'deleteLineConfig':
      return `Delete ${named(write.id, 'a set of lines')}`;
    case 'deleteGame':
      return `Delete ${named(write.id, 'a game')}`;
  }
}
