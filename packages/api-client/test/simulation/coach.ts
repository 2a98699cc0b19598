import { randomUUID } from 'node:crypto';
import { DUTIES, inSeason, isRecordedBy, LINE_KEYS, placePlayer, SLOT_KEYS } from '@hlm/shared';
import { GAME, PLAYER } from '../../../../apps/api/test/support/team';
import { benchOf } from '../support/bench';
import type { Device } from '../support/device';
import type { Dice } from './dice';

/** Few numbers, so that clashes are common. */
const JERSEYS = 14;

/** Does one random thing that a coach could do in the app. It may throw a rule's refusal. */
export function act(device: Device, teamId: string, { below, chance, oneOf }: Dice) {
  const { syncClient } = device;
  const data = device.state().teams[teamId];
  const edit = (write) => syncClient.edit(teamId, write);
  const seasonId = oneOf(data.seasons).id;
  const [player, lines, game] = [oneOf(data.players), oneOf(data.lineConfigs), oneOf(data.games)];
  const running = Object.values(device.state().logs).find(({ log, game }) =>
    isRecordedBy(log, game.sessionId, device.deviceId),
  );
  const bench = game && benchOf(device, teamId, game.id);

  const edits = [
    () =>
      edit({
        type: 'createPlayer',
        body: { ...PLAYER, id: randomUUID(), seasonId, jersey: below(JERSEYS) },
      }),
    () =>
      player &&
      edit({
        type: 'updatePlayer',
        id: player.id,
        body: oneOf([
          { jersey: below(JERSEYS) },
          { archived: !player.archived },
          { notes: randomUUID() },
        ]),
      }),
    () => player && chance(40) && edit({ type: 'deletePlayer', id: player.id }),
    () => {
      const sources = data.players.filter((source) => source.seasonId !== seasonId && chance(50));
      if (sources.length)
        edit({
          type: 'importPlayers',
          seasonId,
          body: { players: sources.map(({ id }) => ({ id: randomUUID(), sourcePlayerId: id })) },
        });
    },
    () =>
      edit({
        type: 'createLineConfig',
        body: { id: randomUUID(), seasonId, name: 'Lines', kind: 'game' },
      }),
    ...Array(3).fill(() => {
      const placed = lines && oneOf(inSeason(data.players, lines.seasonId));
      if (placed)
        edit({
          type: 'updateLineConfig',
          id: lines.id,
          body: { slots: placePlayer(lines.slots, placed.id, oneOf(SLOT_KEYS)) },
        });
    }),
    () => lines && chance(15) && edit({ type: 'deleteLineConfig', id: lines.id }),
    () =>
      lines &&
      edit({
        type: 'createGame',
        body: { ...GAME, id: randomUUID(), seasonId: lines.seasonId, lineConfigId: lines.id },
      }),
    () => game && edit({ type: 'updateGame', id: game.id, body: { scoreFor: below(9) } }),
    () => game && chance(15) && edit({ type: 'deleteGame', id: game.id }),
    () =>
      chance(20) &&
      edit({
        type: 'createSeason',
        body: { id: randomUUID(), teamId, label: 'Season', isCurrent: chance(50) },
      }),
    () => chance(5) && edit({ type: 'deleteSeason', id: seasonId }),
    () => {
      const session = oneOf(data.sessions);
      if (session)
        edit({ type: 'updateGame', id: session.gameId, body: { sessionId: session.id } });
    },
    () => game && void syncClient.loadLog(teamId, game.id).catch(() => undefined),
    () => {
      const shift = bench?.replay() && oneOf(bench.played()?.shifts ?? []);
      if (!shift) return;
      const { inNet: _, ...fields } = shift;
      const later = { ...fields, startClockMs: shift.startClockMs - 1000 };
      const saving = { type: 'saveShift', shift: later, keepsEnd: false };
      bench.enter(chance(50) ? { type: 'deleteShift', shiftId: shift.id } : saving);
    },
    () => {
      const refused = oneOf(device.state().refused);
      if (refused) syncClient.retryRefused(refused.key);
    },
  ];

  function startRecording() {
    // Game mode opens only once the device has read what it holds of the game.
    if (game && !(game.id in device.state().logs))
      return void syncClient.loadLog(teamId, game.id).catch(() => undefined);
    if (bench?.replay()) bench.enter({ type: 'claim', duties: chance(50) ? DUTIES : ['D'] });
    else if (bench && lines?.seasonId === game.seasonId) {
      bench.enter({ type: 'start' }, bench.open(lines.slots));
    }
  }

  function tapBench({ line, enter, tap, undo }) {
    oneOf([
      ...Array(4).fill(() => line(oneOf(LINE_KEYS))),
      ...Array(2).fill(() => enter({ type: 'set', clockMs: below(1200) * 1000 })),
      () => player && tap({ type: 'on', playerId: player.id, group: 'F' }),
      () => enter({ type: oneOf(['next', 'discard']) }),
      undo,
      ...Array(2).fill(() => enter({ type: 'end' })),
    ])();
  }

  if (chance(55)) oneOf(edits)();
  else if (running) tapBench(benchOf(device, teamId, running.game.id));
  else startRecording();
}
