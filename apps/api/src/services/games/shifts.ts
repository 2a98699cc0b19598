import {
  LIMITS,
  mustBeSoundShifts,
  mustFit,
  mustHaveBeenPlayed,
  playedAsOf,
  playerIdResolver,
  Refusal,
  replayingAlone,
  replayingOf,
  shiftRecordsOf,
  type Action,
  type GameSession,
  type Replay,
  type Shift,
  type Span,
} from '@hlm/shared';
import { sessionsNearShift } from '../../db/shiftIds';
import { inTurns } from '../../turns';
import { addToLog, loadGame, readThroughRoster } from './gameLogs';
import { addSnapshot, mustBeOwnShifts, nextStamp, uploadStateOf } from './plainUploads';
import { uploadedOf, uploadReaches } from './plainSessions';
import { gone, type TeamScope } from '../teams/teamAccess';
import type { Outcome } from '../teams/teamWrites';

/** The `deviceId` of a correction that came as a single shift. */
const NO_DEVICE = 'server';

async function openSession(scope: TeamScope, record: GameSession) {
  const stored = await loadGame(scope, record.gameId);
  const session = stored.log.sessions[record.id];
  const read = await readThroughRoster(scope, stored.game, stored.log);
  const replay = await inTurns(replayingAlone(read, record.id));
  return session && replay && { record, stored, session, replay };
}
type OpenSession = NonNullable<Awaited<ReturnType<typeof openSession>>>;

/** The upload that a single shift adds to. There is none once the session has ended, or has taps. */
async function liveUploadOf(scope: TeamScope, open: OpenSession, mustHaveEnded: boolean) {
  const { record, session } = open;
  if (record.endedAt !== null) return undefined;
  if (mustHaveEnded)
    throw new Refusal(409, 'This game is being recorded again. Correct it once it has ended.');
  const { isClosed } = await uploadStateOf(scope, record.id, session);
  const uploaded = isClosed ? undefined : uploadedOf(session);
  return uploaded && { ...uploaded, shifts: [], removedShiftIds: [], whole: false };
}

function correct(scope: TeamScope, { record, stored, session }: OpenSession, action: Action) {
  const author = { sessionId: record.id, userId: scope.stamp.userId, deviceId: NO_DEVICE };
  return addToLog(scope, stored, record.id, [
    { ...action, ...author, ...nextStamp(scope, session) },
  ]);
}

function mustFitAmongShifts(shift: Shift, replay: Replay): void {
  const others = shiftRecordsOf(replay).filter(({ id }) => id !== shift.id);
  mustFit(others.length + 1, LIMITS.shiftsPerSession, 'shifts in a game');
  const own = others.filter(
    ({ playerId, period }) => playerId === shift.playerId && period === shift.period,
  );
  mustBeSoundShifts([...own, shift], replay.format);
}

/** A session that is part of the game was played as far as the game was. */
async function mustLieInPlay({ stamp }: TeamScope, open: OpenSession, span: Span) {
  const { stored, session, replay } = open;
  if (uploadReaches(session, span)) return;
  const whole = await inTurns(replayingOf(replay.log, stored.game.sessionId));
  const isPart = whole?.recordings.some(({ sessionId }) => sessionId === replay.sessionId);
  mustHaveBeenPlayed(playedAsOf(whole && isPart ? whole : replay, Date.parse(stamp.now)), span);
}

export async function saveShift(
  scope: TeamScope,
  { sessionId, ...shift }: Shift,
  mustHaveEnded: boolean,
): Promise<Outcome> {
  const open = await openSession(scope, await scope.find('sessions', sessionId));
  if (!open) throw gone('sessions');
  const upload = await liveUploadOf(scope, open, mustHaveEnded);
  if (upload) return addSnapshot(scope, open.stored, { ...upload, shifts: [shift] });

  const { endClockMs } = shift;
  if (endClockMs === null)
    throw new Refusal(422, 'A corrected shift needs an end time', 'endClockMs');
  await mustBeOwnShifts(scope, sessionId, [shift]);
  const roster = await scope.load('players', { seasonId: open.stored.game.seasonId });
  const playerId = playerIdResolver(roster)(shift.playerId);
  mustFitAmongShifts({ ...shift, playerId, sessionId }, open.replay);
  const corrected = { ...shift, endClockMs };
  await mustLieInPlay(scope, open, corrected);
  return correct(scope, open, { type: 'saveShift', shift: corrected, keepsEnd: false });
}

export async function removeShift(
  scope: TeamScope,
  shiftId: string,
  mustHaveEnded: boolean,
): Promise<Outcome> {
  const near = await scope.db
    .selectFrom(sessionsNearShift(shiftId, scope.stamp.userId).select('sessions.id').as('near'))
    .select('id')
    .execute();
  for (const record of await scope.load('sessions', { id: near.map(({ id }) => id) })) {
    const open = await openSession(scope, record);
    if (!open || !shiftRecordsOf(open.replay).some(({ id }) => id === shiftId)) continue;
    const upload = await liveUploadOf(scope, open, mustHaveEnded);
    return upload
      ? addSnapshot(scope, open.stored, { ...upload, removedShiftIds: [shiftId] })
      : correct(scope, open, { type: 'deleteShift', shiftId });
  }
  throw gone('shifts');
}
