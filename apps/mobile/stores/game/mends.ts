import {
  DUTIES,
  dutiesOf,
  isInForce,
  joinedReplays,
  latestChange,
  lateTap,
  leadingReplay,
  mendsOfChange,
  missedChange,
  replayAt,
  replaysOf,
  undoOf,
  type Action,
  type ChangeEdit,
  type ChangeEvent,
  type ClockReading,
  type Entry,
  type Game,
  type GameFormat,
  type PlayedShift,
  type Replay,
  type Span,
  type Tap,
  type ShownGame,
} from '@hlm/shared';
import { newId } from '../../platform/ids';
import { deviceId } from '../account/device';
import { enter, gameNow, logOf } from './gameLog';
import { mustBeFreeToRecord } from './gameMode';
import { openTeamData } from '../team/openTeam';

/** Adds to a session of one of the open team's games, or throws a `Refusal`. */
export const mend = (game: Game, sessionId: string, action: Action): Entry | undefined =>
  enter(openTeamData().team.id, game, sessionId, action);

export function takeBack(game: Game, entries: readonly Entry[]): void {
  for (const entry of entries) {
    const replay = logOf(game.id).sessions[entry.sessionId]?.replay;
    if (replay) mend(game, entry.sessionId, undoOf(replay, entry));
  }
}

/** Moves this device's last change earlier, and returns how far there was room to. */
export function moveLastChange(game: Game, replay: Replay, byMs: number): number {
  const action = lateTap(replay, deviceId(), byMs);
  if (action) mend(game, replay.sessionId, action);
  return Math.min(byMs, latestChange(replay, deviceId())?.roomMs ?? 0);
}

export function editChange(game: Game, { replay, change }: ChangeEvent, edit: ChangeEdit): void {
  for (const action of mendsOfChange(replay, change, edit, gameNow()))
    mend(game, replay.sessionId, action);
}

export function addMissedChange(shown: ShownGame, reading: ClockReading, taps: Tap[]): void {
  const { sessionId, timeline } = replayAt(shown.replays, reading);
  mend(shown.game, sessionId, missedChange(timeline.format, reading, taps));
}

export function changePeriodLengths({ game, replays }: ShownGame, lengths: GameFormat): void {
  const { periodsSec, overtimesSec } = lengths;
  for (const { sessionId, timeline } of replays)
    mend(game, sessionId, {
      type: 'format',
      format: { ...timeline.format, periodsSec, overtimesSec },
    });
}

export function saveShift(
  shown: ShownGame,
  playerId: string,
  span: Span,
  before?: PlayedShift,
): void {
  const reading = { period: span.period, clockMs: span.startClockMs };
  const { sessionId } = before ?? replayAt(shown.replays, reading);
  mend(shown.game, sessionId, {
    type: 'saveShift',
    shift: { ...span, playerId, id: before?.id ?? newId() },
    keepsEnd: before?.endClockMs === span.endClockMs,
  });
}

export const deleteShift = (game: Game, { id, sessionId }: PlayedShift): Entry | undefined =>
  mend(game, sessionId, { type: 'deleteShift', shiftId: id });

/** Discards one recording, or all of the game's, and returns their ids. */
export function discardRecordings(game: Game, sessionId?: string): string[] {
  const sessionIds = sessionId
    ? [sessionId]
    : replaysOf(logOf(game.id))
        .filter(isInForce)
        .map((replay) => replay.sessionId);
  for (const id of sessionIds) mend(game, id, { type: 'discard' });
  return sessionIds;
}

/** Undoes every discard, since two coaches may each have made one. */
export function restoreRecordings(game: Game, sessionIds: readonly string[]): void {
  const replays = replaysOf(logOf(game.id)).filter(({ sessionId }) =>
    sessionIds.includes(sessionId),
  );
  if (
    replays.some(
      ({ timeline }) => timeline.endedAt === null && dutiesOf(timeline, deviceId()).length > 0,
    )
  )
    mustBeFreeToRecord(game);
  takeBack(
    game,
    replays.flatMap(({ standing }) => standing.filter(({ type }) => type === 'discard')),
  );
}

export function undoEnd(game: Game, end: Entry): void {
  mustBeFreeToRecord(game);
  takeBack(game, [end]);
}

/** This device records on from where the game ended. */
export function resumeGame(game: Game): void {
  mustBeFreeToRecord(game);
  const leading = leadingReplay(joinedReplays(logOf(game.id), game.sessionId));
  if (!leading) throw new Error('Connect once to get this game’s recording');
  mend(game, leading.sessionId, { type: 'claim', duties: [...DUTIES] });
}
