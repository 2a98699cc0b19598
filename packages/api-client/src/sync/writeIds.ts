import { idsOf } from '@hlm/shared';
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
    case 'putShift':
      return [write.body.id];
    case 'importPlayers':
      return idsOf(write.body.players);
    case 'uploadRecording':
      return [write.recordingKey];
    default:
      return [];
  }
}

type Replace = (id: string) => string;

/** Replaces the ids that `fields` holds under `names`, or under any name. */
function replaceIn<Fields extends object>(
  fields: Fields,
  replace: Replace,
  names = Object.keys(fields) as (keyof Fields)[],
): Fields {
  const replaced = names.flatMap((name) => {
    const id = fields[name];
    return typeof id === 'string' ? [[name, replace(id)]] : [];
  });
  return { ...fields, ...Object.fromEntries(replaced) };
}

const replacePlaced = <Body extends { slots?: object; units?: object; was?: object }>(
  body: Body,
  replace: Replace,
): Body => ({
  ...body,
  ...(body.slots && { slots: replaceIn(body.slots, replace) }),
  ...(body.units && { units: replaceIn(body.units, replace) }),
  ...(body.was && { was: replaceIn(body.was, replace) }),
});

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
      return { ...write, seasonId: replace(write.seasonId), body: { ...write.body, players } };
    }
    case 'createPlayer':
      return { ...write, body: replaceIn(write.body, replace, ['seasonId']) };
    case 'createLineConfig':
      return {
        ...write,
        body: replacePlaced(replaceIn(write.body, replace, ['seasonId']), replace),
      };
    case 'updateLineConfig':
      return { ...write, id: replace(write.id), body: replacePlaced(write.body, replace) };
    case 'createGame':
      return { ...write, body: replaceIn(write.body, replace, ['seasonId', 'lineConfigId']) };
    case 'updateGame': {
      const body = replaceIn(write.body, replace, ['lineConfigId', 'sessionId']);
      return { ...write, id: replace(write.id), body };
    }
    case 'putShift': {
      const body = replaceIn(write.body, replace, ['sessionId', 'playerId']);
      return { ...write, gameId: replace(write.gameId), body };
    }
    case 'deleteShift':
      return replaceIn(write, replace, ['gameId', 'sessionId', 'id']);
    case 'uploadRecording':
      return replaceIn(write, replace, ['gameId']);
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
