import { randomUUID } from 'node:crypto';
import {
  hasEnded,
  inSeason,
  LINE_KEYS,
  mustBeSoundShifts,
  openRecording,
  placePlayer,
  record,
  SLOT_KEYS,
  takeOver,
  undo,
  furthestReading,
} from '@hlm/shared';
import { GAME, PLAYER } from '../../../../apps/api/test/support/team';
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
  const recordings = Object.values(device.state().recordings);
  const running = recordings.find(({ recording }) => !hasEnded(recording));
  const newIds = () => ({ id: randomUUID(), gameId: game.id, deviceId: 'simulated' });
  const counted = game && device.sessionsOf(game.id).find(({ id }) => id === game.sessionId);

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
    () => game && void syncClient.loadShifts(teamId, game.id).catch(() => undefined),
    () => {
      const shift = counted?.endedAt && oneOf(counted.shifts);
      if (!shift) return;
      if (chance(50))
        return edit({ type: 'deleteShift', gameId: game.id, sessionId: counted.id, id: shift.id });
      const body = { ...shift, startClockMs: shift.startClockMs - 1 };
      mustBeSoundShifts([body], counted.bench.format);
      edit({ type: 'putShift', gameId: game.id, body });
    },
    () => {
      const refused = oneOf(device.state().refused);
      if (refused) syncClient.retryRefused(refused.key);
    },
  ];

  function startRecording() {
    const attached = data.lineConfigs.find(({ id }) => id === game?.lineConfigId);
    const ended = oneOf(recordings);
    if (ended && chance(25)) syncClient.saveRecording(ended.key, undo(ended.recording));
    else if (counted)
      syncClient.beginRecording(
        teamId,
        game,
        takeOver(newIds(), counted, furthestReading(counted), Date.now()),
      );
    else if (attached)
      syncClient.beginRecording(
        teamId,
        game,
        openRecording(newIds(), game.format, attached.slots, Date.now()),
      );
  }

  function tapBench({ key, recording }) {
    const action = oneOf([
      ...Array(4).fill({ type: 'line', line: oneOf(LINE_KEYS) }),
      ...Array(2).fill({ type: 'clock', clockMs: below(1_200_000) }),
      player ? { type: 'on', playerId: player.id, group: 'F' } : { type: 'start' },
      { type: 'next' },
      { type: 'undo' },
      { type: 'end' },
      { type: 'end' },
    ]);
    syncClient.saveRecording(
      key,
      action.type === 'undo' ? undo(recording) : record(recording, action, Date.now()),
    );
  }

  if (chance(55)) oneOf(edits)();
  else if (running) tapBench(running);
  else startRecording();
}
