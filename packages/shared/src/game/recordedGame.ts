import type { RecordedGame, Shift } from '../schemas/session';
import type { GameState } from './gameState';
import { stateAt } from './recording';
import type { Recording } from './recordingSchema';
import { replay } from './replay';
import { sinceParting, type Stint } from './stints';

/** The same on every replay. With the serial last, a game's shifts lie together in an index. */
export const shiftIdOf = (sessionId: string, serial: number): string =>
  sessionId.slice(0, 28) + serial.toString(16).padStart(8, '0');

/** Where a recording stands at `wallMs`. */
export function progressOf(recording: Recording, wallMs: number): Omit<RecordedGame, 'shifts'> {
  const { id, gameId, deviceId, continues, opening } = recording;
  const { period, clockMs, running, endedAt, sent, format, slots, onIce, sitting } = stateAt(
    recording,
    wallMs,
  );
  return {
    id,
    gameId,
    deviceId,
    continues,
    period,
    clockMs,
    running,
    onIceForward: Number(sent.F.line[1]),
    onIceDefense: Number(sent.D.line[1]),
    startedAt: new Date(opening.at).toISOString(),
    endedAt: endedAt === null ? null : new Date(endedAt).toISOString(),
    bench: { format, slots, onIce, sitting },
  };
}

const shiftOf = (sessionId: string, playerId: string, stint: Stint): Shift => ({
  id: shiftIdOf(sessionId, stint.serial),
  sessionId,
  playerId,
  period: stint.period,
  startClockMs: stint.startMs,
  endClockMs: stint.endMs,
});

/** What turns the shifts of one state into those of another. With no `before`, that is all of them. */
export function shiftChanges(sessionId: string, after: GameState, before?: GameState) {
  const shifts: Shift[] = [];
  const removedIds = new Set<string>();
  for (const playerId of Object.keys({ ...before?.stints, ...after.stints })) {
    const [added, dropped] = sinceParting(after.stints[playerId], before?.stints[playerId]);
    for (const stint of added) shifts.push(shiftOf(sessionId, playerId, stint));
    for (const { serial } of dropped) removedIds.add(shiftIdOf(sessionId, serial));
  }
  for (const { id } of shifts) removedIds.delete(id);
  return { shifts, removedShiftIds: [...removedIds] };
}

/** The session and shift records, as they stand at `wallMs`. */
export const recordedGameOf = (recording: Recording, wallMs: number): RecordedGame => ({
  ...progressOf(recording, wallMs),
  shifts: shiftChanges(recording.id, replay(recording)).shifts,
});
