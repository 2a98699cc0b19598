import {
  NO_STATS,
  openRecording,
  positionOfSlot,
  record,
  SLOT_KEYS,
  STANDARD_FORMAT,
  type Slots,
} from '../src';

export const uuid = (serial) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const playerWith = (serial, fields = {}) => ({
  id: uuid(serial),
  lineageId: uuid(serial),
  seasonId: uuid(900),
  firstName: 'Player',
  lastName: `No${serial}`,
  jersey: serial,
  position: 'C' as const,
  shoots: null,
  notes: null,
  stats: NO_STATS,
  archived: false,
  callUp: false,
  sourcePlayerId: null,
  formerIds: [],
  wantedJersey: null,
  namesakeId: null,
  updatedAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});

/** Numbers 1 to 20, each in the slot of that rank. */
export const roster = SLOT_KEYS.map((slot, index) =>
  playerWith(index + 1, { position: positionOfSlot(slot) }),
);
export const slots = Object.fromEntries(
  SLOT_KEYS.map((slot, index) => [slot, roster[index].id]),
) as Slots;

export const T0 = Date.UTC(2026, 0, 1);
export const ids = { id: uuid(800), gameId: uuid(801), deviceId: 'phone' };

/** Plays `[seconds since the start, action]` pairs. */
export const play = (taps, format = STANDARD_FORMAT) =>
  taps.reduce(
    (recording, [seconds, action]) => record(recording, action, T0 + seconds * 1000),
    openRecording(ids, format, slots, T0),
  );
