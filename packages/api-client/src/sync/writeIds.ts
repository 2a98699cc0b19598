import { idsOf, withPlacedIds } from '@hlm/shared';
import type { Write } from './writes';

/** The records that a write would create. */
export function idsCreatedBy(write: Write): string[] {
  switch (write.type) {
    case 'createTeam':
      return [write.body.id, write.body.seasonId];
    case 'createSeason':
    case 'createPlayer':
    case 'createLineConfig':
    case 'createGame':
      return [write.body.id];
    case 'importPlayers':
      return idsOf([...write.body.players, ...(write.body.lineConfigs ?? [])]);
    default:
      return [];
  }
}

const SEASON_ADDITIONS: Write['type'][] = [
  'createPlayer',
  'importPlayers',
  'createLineConfig',
  'createGame',
];

export const seasonAddedTo = (write: Write): string | undefined =>
  SEASON_ADDITIONS.includes(write.type) ? subjectIdOf(write) : undefined;

/** The record that a write changes, or the one that it adds to. */
export function subjectIdOf(write: Write): string {
  switch (write.type) {
    case 'createSeason':
      return write.body.teamId;
    case 'createPlayer':
    case 'createLineConfig':
    case 'createGame':
      return write.body.seasonId;
    case 'importPlayers':
      return write.seasonId;
    case 'createTeam':
      return write.body.id;
    default:
      return write.id;
  }
}

type Replace = (id: string) => string;

/** Replaces the ids that `fields` holds under `names`. */
function replaceIn<Fields extends object>(
  fields: Fields,
  replace: Replace,
  names: (keyof Fields)[],
): Fields {
  const replaced = names.flatMap((name) => {
    const id = fields[name];
    return typeof id === 'string' ? [[name, replace(id)]] : [];
  });
  return { ...fields, ...Object.fromEntries(replaced) };
}

/** The write with the id of each record that it needs passed through `replace`. */
export function withNeededIds<W extends Write>(write: W, replace: Replace): W;
export function withNeededIds(write: Write, replace: Replace): Write {
  switch (write.type) {
    case 'createTeam':
    case 'createSeason':
    case 'updateTeam':
      return write;
    case 'updateSeason':
    case 'deleteSeason':
    case 'updatePlayer':
    case 'deletePlayer':
    case 'deleteLineConfig':
    case 'deleteGame':
      return { ...write, id: replace(write.id) };
    case 'importPlayers': {
      const players = write.body.players.map((pick) =>
        replaceIn(pick, replace, ['sourcePlayerId']),
      );
      const lineConfigs = write.body.lineConfigs?.map((lines) => withPlacedIds(lines, replace));
      return { ...write, seasonId: replace(write.seasonId), body: { players, lineConfigs } };
    }
    case 'mergePlayers':
      return { ...write, id: replace(write.id), body: { intoId: replace(write.body.intoId) } };
    case 'createPlayer':
      return { ...write, body: replaceIn(write.body, replace, ['seasonId']) };
    case 'createLineConfig':
      return {
        ...write,
        body: withPlacedIds(replaceIn(write.body, replace, ['seasonId']), replace),
      };
    case 'updateLineConfig':
      return { ...write, id: replace(write.id), body: withPlacedIds(write.body, replace) };
    case 'createGame':
      return { ...write, body: replaceIn(write.body, replace, ['seasonId', 'lineConfigId']) };
    case 'updateGame': {
      const body = replaceIn(write.body, replace, ['lineConfigId', 'sessionId']);
      return { ...write, id: replace(write.id), body };
    }
  }
}

/** The records, besides its team, that must exist before a write can land. */
export function idsNeededBy(write: Write): string[] {
  const needed: string[] = [];
  withNeededIds(write, (id) => {
    needed.push(id);
    return id;
  });
  return needed;
}
