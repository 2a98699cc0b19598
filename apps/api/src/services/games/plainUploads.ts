import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  dressedFor,
  EMPTY_SLOTS,
  idsOf,
  LINE_SLOTS,
  mustBeSoundShifts,
  Refusal,
  type Bench,
  type Game,
  type LineKey,
  type PlainUpload,
  type SessionLog,
  type Snapshot,
} from '@hlm/shared';
import { mustBeOwnShiftIds } from '../../db/shiftIds';
import { addToLog, hasOthersPlayer, loadGame, sessionToWrite, type StoredGame } from './gameLogs';
import { countOwnEntries, uploadedOf } from './plainSessions';
import type { TeamScope } from '../teams/teamAccess';
import type { Outcome } from '../teams/teamWrites';

type PlainShift = Snapshot['shifts'][number];

/** What a snapshot says, without its stamp and its players' numbers. */
type Uploaded = Omit<Snapshot, 'type' | 'id' | 'at' | 'serial' | 'players'>;

const HIGHEST_SERIAL = 1_000_000_000;

/** The id and place of an entry that the server makes, after all that the session holds. */
export function nextStamp({ stamp }: TeamScope, session: SessionLog | undefined) {
  const { at = 0, serial = 0 } = session?.entries.at(-1) ?? {};
  const now = Date.parse(stamp.now);
  return now > at
    ? { id: randomUUID(), at: now, serial: 0 }
    : { id: randomUUID(), at, serial: Math.min(serial + 1, HIGHEST_SERIAL) };
}

export async function mustBeOwnShifts(scope: TeamScope, sessionId: string, shifts: PlainShift[]) {
  const playerIds = shifts.map(({ playerId }) => playerId);
  if (await hasOthersPlayer(scope, playerIds))
    throw new Refusal(422, 'A shift’s player is not on this team', 'playerId');
  await mustBeOwnShiftIds(scope.db, sessionId, idsOf(shifts));
}

/** Checks an upload, and adds it as a snapshot that holds only what it changes. */
export async function addSnapshot(
  scope: TeamScope,
  stored: StoredGame,
  uploaded: Uploaded,
): Promise<Outcome> {
  const { sessionId, shifts: saved, bench } = uploaded;
  const session = stored.log.sessions[sessionId];
  const { shifts: before = [], players: dressed = {} } = uploadedOf(session) ?? {};
  const savedIds = new Set(idsOf(saved));
  if (savedIds.size < saved.length) throw new Refusal(422, 'Two shifts have one id', 'shifts');

  const namedIds = new Set(uploaded.removedShiftIds);
  const untouched = before.filter(({ id }) => !savedIds.has(id));
  const isRemoved = ({ id }: PlainShift) => uploaded.whole || namedIds.has(id);
  const held = new Map(before.map((shift) => [shift.id, shift]));
  const shifts = saved.filter((shift) => !isDeepStrictEqual(shift, held.get(shift.id)));
  await mustBeOwnShifts(scope, sessionId, shifts);
  const after = [...untouched.filter((shift) => !isRemoved(shift)), ...saved];
  mustBeSoundShifts(
    after.map((shift) => ({ ...shift, sessionId })),
    bench.format,
  );

  const roster = await scope.load('players', { seasonId: stored.game.seasonId });
  const newcomers = roster.filter(({ id }) => !dressed[id]);
  const snapshot: Snapshot = {
    ...uploaded,
    ...nextStamp(scope, session),
    type: 'snapshot',
    players: dressedFor({ bench, shifts }, newcomers),
    shifts,
    removedShiftIds: idsOf(untouched.filter(isRemoved)),
    whole: false,
  };
  return addToLog(scope, stored, sessionId, [snapshot]);
}

async function benchFromLines(scope: TeamScope, game: Game, upload: PlainUpload): Promise<Bench> {
  const [lines] = await scope.load('lineConfigs', { id: game.lineConfigId });
  const slots = lines?.slots ?? EMPTY_SLOTS;
  const playersOf = (line: string) => LINE_SLOTS[line as LineKey].map((slot) => slots[slot]);
  const onIce = {
    F: playersOf(`F${upload.onIceForward}`),
    D: playersOf(`D${upload.onIceDefense}`),
    G: playersOf('G1'),
  };
  return { format: game.format, slots, onIce, sitting: [] };
}

/** The last version that a session took, and whether anything but uploads has changed it since. */
export async function uploadStateOf({ db }: TeamScope, id: string, session: SessionLog) {
  const { closedAfterVersion } = await db
    .selectFrom('sessions')
    .select('closedAfterVersion')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    version: closedAfterVersion ?? uploadedOf(session)?.version ?? -1,
    isClosed: closedAfterVersion !== null || countOwnEntries(session) > 0,
  };
}

export async function uploadShifts(
  scope: TeamScope,
  id: string,
  upload: PlainUpload,
): Promise<Outcome> {
  const { gameId, shifts, bench, ...progress } = upload;
  if (shifts.some(({ sessionId = id }) => sessionId !== id))
    throw new Refusal(422, 'A shift belongs to another recording', 'shifts');
  const stored = await loadGame(scope, gameId);
  const record = await sessionToWrite(scope, stored, id);
  const session = stored.log.sessions[id];
  if (record && session) {
    const { version, isClosed } = await uploadStateOf(scope, id, session);
    if (upload.version <= version) return { changed: { sessions: [record] } };
    if (isClosed)
      throw new Refusal(409, 'This recording was corrected, or is kept by the app', 'version');
  }
  const benchBefore = uploadedOf(session)?.bench;
  return addSnapshot(scope, stored, {
    ...progress,
    sessionId: id,
    userId: record?.recordedBy ?? scope.stamp.userId,
    bench: bench ?? benchBefore ?? (await benchFromLines(scope, stored.game, upload)),
    shifts: shifts.map(({ sessionId: _, ...shift }) => shift),
  });
}
