import { LIMITS } from '../../limits';
import type { Spread } from '../../schemas/entry';
import { periodLengthMs, settingsOf } from '../../schemas/format';
import type { Move, Phase } from '../bench/benchState';
import { playOn, type Replay } from '../bench/replay';
import { markAt, type Mark } from '../clock/marks';
import { sharedOut, stretchesToFit, type Stretch } from '../clock/stretches';
import { lengthOf, overlapMs, sum } from '../spans';

/** Anything shorter is a wrong line put right. */
const SHORTEST_SHIFT_MS = 15_000;

/** How long each player was on who went on in one of the moves, and came off in a later one. */
function wholeShiftsMs(moves: readonly Move[]): number[] {
  const onSince = new Map<string, number>();
  return moves
    .flatMap(({ mark: { at }, incoming, outgoing }) => {
      for (const playerId of incoming) onSince.set(playerId, at);
      return outgoing.map((playerId) => at - (onSince.get(playerId) ?? at));
    })
    .filter((lengthMs) => lengthMs >= SHORTEST_SHIFT_MS);
}

export const holdsWholeShift = (moves: readonly Move[]): boolean => wholeShiftsMs(moves).length > 0;

/** A stretch, with the part of it that is known to have been play. */
type Part = Stretch & { knownMs: number };

/** A pause in which whole shifts were tapped was play, from one shift before its first change. */
function withPlayInPauses({ history, format }: Replay, parts: readonly Part[]): Part[] {
  const moveOf = new Map(history.moves.map((move) => [move.mark.entry.id, move]));
  const played = [...parts];
  for (let start = 0, end = 0; start < parts.length; start = ++end) {
    while (parts[end]?.from.running === false) end++;
    const pause = parts.slice(start, end);
    const moves = pause.flatMap(({ to }) => (to.taps && moveOf.get(to.entry.id)) || []);
    const first = moves.find(({ incoming }) => incoming.length > 0);
    if (!first || !holdsWholeShift(moves)) continue;
    const firstIndex = pause.findIndex(({ to }) => to.entry.id === first.mark.entry.id);
    const isFirstShift = first.outgoing.length > 0 && pause[0]?.from.playedMs === 0;
    pause.forEach((part, index) => {
      const leadMs = isFirstShift ? Math.min(part.wallMs, settingsOf(format).shiftSec * 1000) : 0;
      if (index > firstIndex) played[start + index] = { ...part, playedMs: part.wallMs };
      else if (index === firstIndex)
        played[start + index] = { ...part, playedMs: leadMs, knownMs: leadMs };
    });
  }
  return played;
}

/** A penalty is as long as the rule book says, so a fit leaves its time alone. */
function withPenaltiesKept(replay: Replay, parts: readonly Part[], now: number): Part[] {
  const { bench, phases } = playOn(replay, now);
  const kills: Phase[][] = [];
  for (const phase of phases.filter(
    (p) => p.period === bench.period && p.squad.strength < bench.skaters,
  )) {
    if (kills.at(-1)?.at(-1)?.endClockMs === phase.startClockMs) kills.at(-1)?.push(phase);
    else kills.push([phase]);
  }
  const lengthMs = periodLengthMs(replay.format, bench.period);
  const timed = kills
    .filter((kill) => kill.at(-1)?.endClockMs !== bench.clockMs || !kill.at(-1)?.squad.isOverdue)
    .flatMap((kill) => {
      const servedMs = sum(kill.filter(({ squad }) => !squad.isOverdue).map(lengthOf));
      return kill.map((phase) => ({ phase, pace: servedMs / sum(kill.map(lengthOf)) }));
    });
  return parts.map((part) => {
    const startClockMs = lengthMs - part.from.playedMs;
    const span = { period: bench.period, startClockMs, endClockMs: startClockMs - part.playedMs };
    const shortMs = part.from.running ? timed.map(({ phase }) => overlapMs(phase, span)) : [];
    const knownMs = sum(shortMs.map((ms, index) => ms * (timed[index]?.pace ?? 1)));
    return {
      ...part,
      knownMs: part.knownMs + knownMs,
      playedMs: part.playedMs - sum(shortMs) + knownMs,
    };
  });
}

/** An injury or an intermission is cut to an ordinary shift's length before the rest give. */
function withLongOnesCut({ history, bench }: Replay, parts: readonly Part[], totalMs: number) {
  const lengthsMs = wholeShiftsMs(history.moves.filter(({ period }) => period === bench.period));
  // The usual length joins them, so that one long shift alone is not its own median.
  const usualMs = Array<number>(bench.skaters).fill(settingsOf(bench.format).shiftSec * 1000);
  const sorted = [...lengthsMs, ...usualMs].sort((a, b) => a - b);
  const medianMs = sorted[(sorted.length - 1) >> 1] as number;
  const overMs = parts.map(({ playedMs, knownMs }) =>
    playedMs - knownMs > 3 * medianMs ? playedMs - knownMs - medianMs : 0,
  );
  const excessMs = sum(parts.map(({ playedMs }) => playedMs)) - totalMs;
  const share = Math.min(1, Math.max(0, excessMs) / (sum(overMs) || 1));
  return parts.map((part, index) => ({
    ...part,
    playedMs: part.playedMs - share * (overMs[index] ?? 0),
  }));
}

/** However much is known, the other stretches keep this much of themselves. */
const LEAST_KEPT = 0.25;

function shrunk(parts: readonly Part[], totalMs: number): number[] {
  const free = parts.map((part) => ({ ...part, playedMs: part.playedMs - part.knownMs }));
  const [knownMs, freeMs] = [sum(parts.map((p) => p.knownMs)), sum(free.map((p) => p.playedMs))];
  const evenly = totalMs / (knownMs + freeMs || 1);
  const scale = Math.min(1, Math.max(evenly, (totalMs - LEAST_KEPT * freeMs) / (knownMs || 1)));
  const lengthsMs = sharedOut(free, totalMs - scale * knownMs);
  return parts.map((part, index) => scale * part.knownMs + (lengthsMs[index] ?? 0));
}

function lengthsOf(replay: Replay, stretches: Stretch[], totalMs: number, now: number): number[] {
  const asRun = stretches.map((stretch) => ({ ...stretch, knownMs: 0 }));
  const played = withPlayInPauses(replay, asRun);
  const plain = sharedOut(stretches, totalMs);
  const stood = sum(stretches.map(({ playedMs }) => playedMs)) <= totalMs;
  const keepsShifts = played.every(({ playedMs }, index) => 2 * (plain[index] ?? 0) >= playedMs);
  if (stood && keepsShifts) return plain;
  return shrunk(withLongOnesCut(replay, withPenaltiesKept(replay, played, now), totalMs), totalMs);
}

/**
 * How to share out the difference between the two clocks, for a fit made at `at` that brings the
 * period to `playedMs`. Play stopped at `untilAt`. The entry stores the answer, so this can improve.
 */
export function spreadOf(replay: Replay, playedMs: number, at: number, untilAt = at): Spread {
  const now = markAt(replay.marks, at);
  const marks = [...replay.marks, now].map((mark): Mark =>
    mark.at > untilAt ? { ...mark, at: untilAt } : mark,
  );
  const stretches = stretchesToFit(marks, playedMs);
  const first = (stretches[0] as Stretch).from;
  const lengthsMs = lengthsOf(replay, stretches, Math.max(0, playedMs - first.playedMs), untilAt);
  const points = new Map([[now.at - first.at, first.playedMs]]);
  let reachedMs = first.playedMs;
  stretches.forEach(({ to, wallMs }, index) => {
    reachedMs += lengthsMs[index] ?? 0;
    if (wallMs > 0) points.set(now.at - to.at, Math.min(playedMs, Math.round(reachedMs)));
  });
  const every = Math.ceil(points.size / (LIMITS.pointsPerSpread - 1));
  return [...points].filter((_, index) => index % every === 0 || index === points.size - 1);
}
