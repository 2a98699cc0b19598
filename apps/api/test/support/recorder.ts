import { randomUUID } from 'node:crypto';
import {
  EMPTY_LOG,
  EMPTY_SLOTS,
  entriesFor,
  entriesOf,
  openingEntry,
  replayAlone,
  withEntries,
  type Action,
  type Entry,
  type GameFormat,
  type Replay,
  type Slots,
  type Tap,
} from '@hlm/shared';
import type { Client } from './client';

export const FACE_OFF = Date.UTC(2026, 0, 31, 19, 30);
export const ONE_PERIOD = { periodsSec: [600], overtimesSec: [] };

interface Setup {
  gameId: string;
  slots?: Partial<Slots>;
  format?: GameFormat;
  deviceId?: string;
}

/** A device's session, whose entries are dated in seconds after the face-off. */
export function recorder(client: Client & { id: string }, setup: Setup) {
  const { gameId, slots, format = ONE_PERIOD, deviceId = 'phone' } = setup;
  const signed = (second: number) => {
    return { newId: randomUUID, userId: client.id, deviceId, at: FACE_OFF + second * 1000 };
  };
  const lineup = { slots: { ...EMPTY_SLOTS, ...slots }, units: {}, players: {} };
  const opening = openingEntry({ format, lineup, absentIds: [] }, signed(-60));
  const { id } = opening;
  let log = withEntries(EMPTY_LOG, [opening]);

  const replay = () => replayAlone(log, id) as Replay;

  /** Returns the first entry. */
  function enter(second: number, actions: Action | Action[]): Entry {
    const entries = entriesFor(replay(), [actions].flat(), signed(second));
    if (!entries[0]) throw new Error(`${JSON.stringify(actions)} changes nothing`);
    log = withEntries(log, entries);
    return entries[0];
  }

  return {
    id,
    opening,
    enter,
    tap: (second: number, tap: Tap) => enter(second, { type: 'change', taps: [tap] }),
    entries: () => entriesOf(log),
    digest: () => log.sessions[id]?.digest,
    replay,
    upload: (entries = entriesOf(log), by: Client = client) =>
      by.send('PUT', `/sessions/${id}`, { gameId, entries }),
  };
}

export type Recorder = ReturnType<typeof recorder>;

/** Ten minutes, in which the first line plays 0:00–4:00 and 7:00–10:00, and the second between. */
export function playPeriod(device: Recorder): Recorder {
  device.enter(0, { type: 'start' });
  device.tap(240, { type: 'line', line: 'F2' });
  device.tap(420, { type: 'line', line: 'F1' });
  device.enter(600, { type: 'end' });
  return device;
}

/** Each player's seconds, from a game's totals. */
export const iceSecOf = ({ totals }: { totals: { playerId: string; iceSec: number }[] }) =>
  Object.fromEntries(totals.map(({ playerId, iceSec }) => [playerId, iceSec]));
