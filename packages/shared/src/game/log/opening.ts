import { SLOT_KEYS, type LineKey } from '../../lines/slots';
import type { EntryOf } from '../../schemas/entry';
import { periodLengthMs, settingsOf, type GameFormat } from '../../schemas/format';
import type { GameLineup } from '../../schemas/tap';
import { ownGroup, skaterGroupsOf, squadOf } from '../bench/availability';
import type { BenchState, PlayedShift, Stretch } from '../bench/benchState';
import { EMPTY_ICE, mapGroups, playersIn, withSpots } from '../bench/ice';
import { withOpeningLines } from '../bench/taps';
import { append } from '../chain';
import { lengthOf, unionOf } from '../spans';
import type { Snapshot } from './snapshots';

export type Opening = EntryOf<'open'> | Snapshot;

const emptyBench = (sessionId: string, format: GameFormat, lineup: GameLineup): BenchState => ({
  sessionId,
  format,
  lineup,
  skaters: settingsOf(format).skaters,
  period: 1,
  clockMs: periodLengthMs(format, 1),
  onIce: EMPTY_ICE,
  sitting: {},
  penalties: [],
  order: playersIn(SLOT_KEYS.map((slot) => lineup.slots[slot])),
  sent: mapGroups(() => ({ playedMs: 0 })),
  sentAt: [],
  isOpening: false,
  gameMs: 0,
  playedMs: 0,
  cameOn: {},
  lastOnMs: {},
  skatesAs: {},
  openShifts: [],
  closedShifts: undefined,
  stretches: undefined,
  moves: undefined,
});

const absent = (playerIds: readonly string[]) =>
  Object.fromEntries(playerIds.map((playerId) => [playerId, { reason: 'absent' as const }]));

function benchOfSnapshot(snapshot: Snapshot, format: GameFormat): BenchState {
  const { sessionId, period, clockMs, bench, players } = snapshot;
  const lineup = { slots: bench.slots, units: {}, players };
  const shifts = snapshot.shifts.map((shift) => ({
    ...shift,
    sessionId,
    endClockMs: shift.endClockMs ?? clockMs,
    inNet: ownGroup(lineup, shift.playerId) === 'G',
  }));
  const openIds = new Set(
    snapshot.shifts.filter(({ endClockMs }) => endClockMs === null).map(({ id }) => id),
  );
  const empty = emptyBench(sessionId, format, lineup);

  // Plain shifts don't say who sat when. Someone sitting at the end who never played was absent.
  const playedIds = new Set(shifts.map(({ playerId }) => playerId));
  const allGame = {
    ...empty,
    onIce: { ...EMPTY_ICE, F: shifts.filter(({ inNet }) => !inNet).map((s) => s.playerId) },
    sitting: absent(bench.sitting.filter((playerId) => !playedIds.has(playerId))),
  };
  const squad = squadOf(allGame, skaterGroupsOf(allGame));
  const stretches = unionOf(shifts.filter((shift) => lengthOf(shift) > 0)).map((span) => ({
    ...span,
    squad,
    skaterIds: [],
    goalieIds: [],
  }));

  const playedMs = Math.max(0, periodLengthMs(format, period) - clockMs);
  const numbers = { F: snapshot.onIceForward, D: snapshot.onIceDefense, G: 1 };
  return {
    ...empty,
    period,
    clockMs,
    playedMs,
    onIce: withSpots(EMPTY_ICE, bench.onIce),
    sitting: {
      ...Object.fromEntries(bench.sitting.map((playerId) => [playerId, { reason: 'sitting' }])),
      ...allGame.sitting,
    },
    sent: mapGroups((group) => ({ line: `${group}${numbers[group]}` as LineKey, playedMs })),
    openShifts: shifts.filter(({ id }) => openIds.has(id)),
    closedShifts: shifts
      .filter(({ id }) => !openIds.has(id))
      .reduce(append<PlayedShift>, undefined),
    stretches: stretches.reduce(append<Stretch>, undefined),
  };
}

/** The bench before a session's first tap. */
export function openingBench(opening: Opening, format: GameFormat): BenchState {
  if (opening.type === 'snapshot') return benchOfSnapshot(opening, format);
  return withOpeningLines({
    ...emptyBench(opening.sessionId, format, opening.lineup),
    skaters: settingsOf(opening.format).skaters,
    sitting: absent(opening.absentIds),
  });
}
