import { NO_STATS, positionOfSlot, SLOT_KEYS, type Slots } from '../src';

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
