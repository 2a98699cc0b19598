import type { Game } from '../../schemas/game';
import type { Player } from '../../schemas/player';
import type { Bench, Shift } from '../../schemas/shift';
import type { GameLineup } from '../../schemas/tap';
import type { History } from '../bench/benchState';
import type { SkaterGroup } from '../bench/ice';
import { benchAt, replayOf, type Replay } from '../bench/replay';
import { sentAs } from '../bench/taps';
import { lastOf } from '../clock/marks';
import { clockAt } from '../clock/timeline';
import { playedAsOf } from '../corrections/playedGame';
import { dutiesOf } from '../standing/duties';
import { outlineOf } from '../standing/entryKinds';
import type { GameLog } from '../standing/gameLog';

/** A game's `sessionId` and `status`, given its log and the session that counted until now. */
export function gameStatusOf(log: GameLog, countedId: string | null) {
  const replay = replayOf(log, countedId);
  const status: Game['status'] = !replay ? 'scheduled' : replay.end ? 'final' : 'live';
  return { sessionId: replay?.sessionId ?? null, status };
}

/** The game is on, and the device has both a duty and entries in it. */
export function isRecordedBy(log: GameLog, countedId: string | null, deviceId: string): boolean {
  const replay = replayOf(log, countedId);
  if (!replay || replay.end || replay.leavers.includes(deviceId)) return false;
  const hasEntries = outlineOf(replay.entries).deviceIds.has(deviceId);
  return hasEntries && dutiesOf(replay, deviceId).length > 0;
}

/** The roster with the numbers and positions that a game was played with. */
export const withNumbersWorn = (roster: readonly Player[], { players }: GameLineup): Player[] =>
  roster.map((player) => ({ ...player, ...players[player.id] }));

/** Until someone taps in it, a session of plain shifts reads exactly as it was uploaded. */
const untouchedUpload = ({ opening, marks }: Replay) =>
  marks.length === 1 ? opening.upload : undefined;

/** Of the line that is on, or else of the last that a group went on as. */
function lineNumberOf({ moves }: History, group: SkaterGroup, onAs: string | undefined): number {
  const isOwn = (key: string | undefined) => key?.[0] === group;
  let key = onAs;
  for (let index = moves.length - 1; index >= 0 && !isOwn(key); index--)
    key = moves[index]?.mark.taps?.map(sentAs).filter(isOwn).at(-1);
  return isOwn(key) ? Number(key?.[1]) : 1;
}

/** The spec's `GameSession` fields that follow from one session, as of `now`. */
export function progressOf(replay: Replay, now: number) {
  const { opening, holders, end, history } = replay;
  const { period, clockMs, running } = clockAt(replay, now);
  const { format, lineup, onIce, sitting, penalties, sent } = benchAt(replay, now);
  const out = [...Object.keys(sitting), ...penalties.map(({ playerId }) => playerId)];
  const bench: Bench = { format, slots: lineup.slots, onIce, sitting: [...new Set(out)] };
  const upload = untouchedUpload(replay);
  const { deviceId, userId } = holders.clock ?? opening;
  return {
    deviceId,
    recordedBy: userId,
    period,
    clockMs: upload?.clockMs ?? clockMs,
    running: upload?.running ?? (running && clockMs > 0),
    onIceForward: upload?.onIceForward ?? lineNumberOf(history, 'F', sent.F.as),
    onIceDefense: upload?.onIceDefense ?? lineNumberOf(history, 'D', sent.D.as),
    startedAt: opening.upload?.startedAt ?? new Date(opening.at).toISOString(),
    endedAt: end ? new Date(end.at).toISOString() : null,
    continues: opening.upload?.continues ?? null,
    bench: upload ? { ...upload.bench, format } : bench,
  };
}

/** One session's `Shift` records, as the spec has them. Those of players on the ice have no end. */
export function shiftRecordsOf(replay: Replay): Shift[] {
  const { sessionId, marks, end, entries } = replay;
  const [last, upload] = [lastOf(marks), untouchedUpload(replay)];
  // Time must pass for the latest change to show as shifts.
  const ahead =
    upload || end ? replay : { ...replay, marks: [...marks, { ...last, running: true }] };
  const { shifts, bench } = playedAsOf(ahead, last.at + 1000);
  const isGivenAnEnd = (id: string) =>
    entries.some((entry) => entry.type === 'saveShift' && entry.shift.id === id && !entry.keepsEnd);
  const open = (end && !upload ? [] : bench.openShifts).filter(({ id }) => !isGivenAnEnd(id));
  const justBegun = open.filter(({ startClockMs, endClockMs }) => startClockMs === endClockMs);
  return [...shifts, ...justBegun]
    .filter(({ startClockMs }) => startClockMs > 0)
    .map(({ id, playerId, period, startClockMs, endClockMs }) => {
      const isOpen = open.some((shift) => shift.id === id && shift.endClockMs === endClockMs);
      const endMs = isOpen && endClockMs >= 0 ? null : Math.max(0, endClockMs);
      return { id, sessionId, playerId, period, startClockMs, endClockMs: endMs };
    });
}
