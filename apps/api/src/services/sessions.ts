import {
  EMPTY_SLOTS,
  LINE_SLOTS,
  mustFind,
  recordSession,
  Refusal,
  type Bench,
  type Game,
  type LineKey,
  type SessionDetail,
  type SessionUpload,
} from '@hlm/shared';
import { loadShifts } from '../db/shifts';
import { loadUploadState, storeUploadState } from '../db/uploads';
import { planShiftEdit } from './shiftEdits';
import type { TeamScope } from './teamAccess';
import type { Outcome } from './teamWrites';

export async function listRecordings({ db, load }: TeamScope, gameId: string) {
  const recordings: SessionDetail[] = [];
  for (const session of await load('sessions', { gameId })) {
    const { bench } = await loadUploadState(db, session.id);
    recordings.push({ ...session, bench, shifts: await loadShifts(db, session.id) });
  }
  return recordings;
}

async function benchFromLines(scope: TeamScope, game: Game, upload: SessionUpload): Promise<Bench> {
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

export async function uploadSession(
  scope: TeamScope,
  id: string,
  upload: SessionUpload,
): Promise<Outcome> {
  const { db, load, stamp } = scope;
  const { bench: givenBench, shifts, removedShiftIds, whole, ...progress } = upload;
  if (shifts.some(({ sessionId = id }) => sessionId !== id)) {
    throw new Refusal(422, 'A shift belongs to another recording', 'shifts');
  }
  const data = {
    games: await load('games', { id: upload.gameId }),
    sessions: await load('sessions', { gameId: upload.gameId }, { id }),
  };
  const stored = data.sessions.find((session) => session.id === id);
  const changes = recordSession(data, {
    ...progress,
    id,
    recordedBy: stored?.recordedBy ?? stamp.userId,
    updatedAt: stamp.now,
  });

  const state = stored && (await loadUploadState(db, id));
  if (state && upload.version <= state.uploadedVersion) return { changed: { sessions: [stored] } };
  if (state?.corrected) {
    throw new Refusal(409, 'This recording was corrected after the game', 'version');
  }

  const game = mustFind(data.games, upload.gameId, 'game');
  const bench = givenBench ?? state?.bench ?? (await benchFromLines(scope, game, upload));
  const storeShifts = await planShiftEdit(scope, id, bench.format, {
    saved: shifts.map((shift) => ({ ...shift, sessionId: id })),
    removedIds: removedShiftIds,
    whole,
  });
  return {
    ...changes,
    async storeDetail() {
      await storeUploadState(db, id, { bench, uploadedVersion: upload.version, corrected: false });
      await storeShifts();
    },
  };
}
