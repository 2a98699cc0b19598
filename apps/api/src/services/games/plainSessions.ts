import {
  LIMITS,
  mustFit,
  openingOf,
  type Game,
  type GameLog,
  type SessionLog,
  type Snapshot,
  type Span,
} from '@hlm/shared';

/** All that a session's uploads of plain shifts come to, if it began with one. */
export const uploadedOf = (session: SessionLog | undefined): Snapshot | undefined =>
  session && openingOf(session)?.upload;

/** The entries that are no upload: taps, mends and corrections. */
export const countOwnEntries = ({ entries }: SessionLog): number =>
  entries.reduce((count, { type }) => count + Number(type !== 'snapshot'), 0);

/** Each of them raises the version that the last upload gave. */
export const versionOf = (session: SessionLog): number =>
  (uploadedOf(session)?.version ?? 0) + countOwnEntries(session);

/** An upload's clock says how far its game got, also where it has no shifts. */
export function uploadReaches(session: SessionLog, { period, endClockMs }: Span): boolean {
  const upload = uploadedOf(session);
  return !!upload && (upload.period - period || endClockMs - upload.clockMs) >= 0;
}

/** A new session of plain shifts that continues the counted one takes its place. */
export function countedAfterUpload(before: { game: Game; log: GameLog }, log: GameLog, id: string) {
  const upload = uploadedOf(log.sessions[id]);
  mustFit(upload?.shifts.length ?? 0, LIMITS.shiftsPerSession, 'shifts in a game');
  const isNew = !uploadedOf(before.log.sessions[id]);
  return isNew && upload?.continues === before.game.sessionId ? id : before.game.sessionId;
}
