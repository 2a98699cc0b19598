import { randomUUID } from 'node:crypto';
import {
  allIdsOf,
  changedPlayerFields,
  COLLECTIONS,
  idsOf,
  importOfRows,
  inSeason,
  linesToImport,
  openClashes,
  previewImport,
} from '@hlm/shared';
import { GAME } from '../../../../apps/api/test/support/team';
import { covering, lostSeasonOf } from '../../src';
import type { Device } from './device';

/** The writes that the roster's screens make, on one device and in one team. */
export function rosterActions(device: Device, teamId: string) {
  const data = () => device.state().teams[teamId];
  const edit = (write) => device.syncClient.edit(teamId, write);
  const create = (type, fields) => {
    const id = randomUUID();
    edit({ type, body: { id, ...fields } });
    return id;
  };
  return {
    data,
    edit,
    clashes: () => openClashes(data().players),
    startSeason: (label) =>
      create('createSeason', { teamId, label, isCurrent: true, apartFrom: idsOf(data().seasons) }),
    deleteSeason: (id) => edit(covering({ type: 'deleteSeason', id }, data())),
    addPlayer: (seasonId, fields) => create('createPlayer', { seasonId, position: 'C', ...fields }),
    changePlayer: (id, body) => {
      const shown = data().players.find((player) => allIdsOf(player).includes(id))!;
      edit({
        type: 'updatePlayer',
        id,
        body: { ...body, was: changedPlayerFields(shown, body).was },
      });
    },
    deletePlayer: (player) => edit(covering({ type: 'deletePlayer', id: player.id }, data())),
    merge: ({ player, namesake }) =>
      edit({
        type: 'mergePlayers',
        id: player.id,
        body: { intoId: namesake.id, ifInDoubt: player.namesakeId === namesake.id },
      }),
    /** Answers a card whose season was deleted. */
    bringBack: (entry = device.state().refused[0]) =>
      device.syncClient.bringSeasonBack(lostSeasonOf(device.state(), entry)!),
    addLines: (seasonId, name, slots) =>
      create('createLineConfig', { seasonId, name, kind: 'game', slots }),
    addGame: (seasonId) => create('createGame', { seasonId, ...GAME }),
    place: (id, slots) => edit({ type: 'updateLineConfig', id, body: { slots } }),
    /** Imports the rows that start ticked and that `wants` accepts. Returns what was sent. */
    importSeason(
      fromId,
      intoId,
      { wants = (_source) => true, withLines = false, choices = {} } = {},
    ) {
      const teams = Object.values(device.state().teams);
      const players = teams.flatMap((team) => team.players);
      const configs = teams.flatMap((team) => team.lineConfigs);
      const rows = previewImport(players, { fromId, intoId }, choices).map((row) => ({
        ...row,
        ticked: row.ticked && !row.problem && wants(row.source),
      }));
      const lines = linesToImport(inSeason(configs, fromId), inSeason(configs, intoId));
      const body = importOfRows(
        rows,
        withLines ? lines : [],
        randomUUID,
        inSeason(configs, fromId),
      );
      if (body.players.length > 0) edit({ type: 'importPlayers', seasonId: intoId, body });
      return body;
    },
  };
}

/** A device reads its seasons back one by one, so its records may be in another order. */
export const inIdOrder = (data) => ({
  ...data,
  ...Object.fromEntries(
    COLLECTIONS.map((name) => [name, [...data[name]].sort((a, b) => a.id.localeCompare(b.id))]),
  ),
});
