import type { Entry } from '../../schemas/entry';
import { periodLengthMs } from '../../schemas/format';
import { changesOf, type Change } from '../actions/changes';
import type { PlayedShift } from '../bench/benchState';
import { onTheSecond, type Mark } from '../clock/marks';
import type { Replay } from '../log/replay';
import type { ClockReading } from '../spans';
import type { LikelyMistake } from './likelyMistakes';
import type { PlayedGame } from './playedGame';
import { replaysRecording } from './recorders';

/** One line of a period's list. */
export type PeriodEvent = ClockReading & { key: string } & (
    | { kind: 'change'; replay: Replay; change: Change; mistake?: LikelyMistake }
    | { kind: 'clock'; replay: Replay; entry: Entry; canRemove: boolean }
    | { kind: 'mistake'; mistake: LikelyMistake }
  );
export type ChangeEvent = Extract<PeriodEvent, { kind: 'change' }>;
export type ClockEvent = Extract<PeriodEvent, { kind: 'clock' }>;

const CLOCK_SETTINGS: Entry['type'][] = ['set', 'fit', 'nudge'];

function clockEvent(replay: Replay, mark: Mark): ClockEvent | undefined {
  const { entry, period, playedMs } = mark;
  const { timeline, bench } = replay;
  const isSetting = CLOCK_SETTINGS.includes(entry.type);
  if (!isSetting && entry.type !== 'next') return undefined;
  // `next` has two marks. The first closes its period.
  if (timeline.marks.find((other) => other.entry === entry) !== mark) return undefined;
  const clockMs = Math.max(0, periodLengthMs(timeline.format, period) - onTheSecond(playedMs));
  // Taking back an earlier period's end would run two played periods together.
  const canRemove = isSetting || period === bench.period - 1;
  return { kind: 'clock', key: entry.id, period, clockMs, replay, entry, canRemove };
}

function eventsOfSession(replay: Replay, period: number): (ChangeEvent | ClockEvent)[] {
  const changes = new Map(
    changesOf(replay, period)
      .filter(({ taps }) => taps.some(({ type }) => type !== 'lineup'))
      .map((change) => [change.moves[0]?.mark.entry.id, change]),
  );
  return replay.timeline.marks
    .filter((mark) => mark.period === period)
    .flatMap((mark) => {
      const change = changes.get(mark.entry.id);
      if (!change) return clockEvent(replay, mark) ?? [];
      const { clockMs } = change;
      return { kind: 'change' as const, key: mark.entry.id, period, clockMs, replay, change };
    });
}

function beginsWith({ change, clockMs }: ChangeEvent, mistake: LikelyMistake): boolean {
  if (clockMs !== mistake.startClockMs || mistake.kind === 'unrecorded') return false;
  if (mistake.kind === 'headCount') return true;
  return mistake.shifts.some(({ playerId }) => change.incoming.includes(playerId));
}

/** A period's changes, clock settings and likely mistakes, the latest first. */
export function periodEvents(
  replays: readonly Replay[],
  game: PlayedGame,
  mistakes: readonly LikelyMistake[],
  period: number,
): PeriodEvent[] {
  const counted = replays.filter(({ sessionId }) => game.sessionIds.includes(sessionId));
  const events: PeriodEvent[] = counted.flatMap((replay, rank) => {
    const isCovered = (reading: ClockReading) =>
      rank > 0 && replaysRecording(counted, reading).some((other) => counted.indexOf(other) < rank);
    return eventsOfSession(replay, period).filter((event) => !isCovered(event));
  });
  mistakes.forEach((mistake, index) => {
    if (mistake.period !== period) return;
    const cause = events.find(
      (event) => event.kind === 'change' && !event.mistake && beginsWith(event, mistake),
    );
    const clockMs = mistake.startClockMs;
    if (cause?.kind === 'change') cause.mistake = mistake;
    else events.push({ kind: 'mistake', key: `mistake ${index}`, period, clockMs, mistake });
  });
  return events.reverse().sort((a, b) => a.clockMs - b.clockMs);
}

/** The change that began a shift, or for one that began with the period, the change that ended it. */
export function changeOfShift(events: readonly PeriodEvent[], shift: PlayedShift) {
  const changes = events.filter((event) => event.kind === 'change');
  const at = (clockMs: number, side: 'incoming' | 'outgoing') =>
    changes.find(({ change }) =>
      change.moves.some((move) => move.clockMs === clockMs && move[side].includes(shift.playerId)),
    );
  return at(shift.startClockMs, 'incoming') ?? at(shift.endClockMs, 'outgoing');
}

/** Where a missed change most likely belongs: halfway through a long shift, or where a stretch begins. */
export const momentToMend = (mistake: LikelyMistake): ClockReading => ({
  period: mistake.period,
  clockMs:
    mistake.kind === 'longShift'
      ? onTheSecond((mistake.startClockMs + mistake.endClockMs) / 2)
      : mistake.startClockMs,
});
