// Makes the format 3 fixtures. Once format 3 is released they must never be made again.
// usage: .ci/with-postgres npx tsx apps/api/test/makeFormat3.ts
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { closingAtHorn, fitTo, playedAsOf, shiftEdit, SPARE_KEYS, undoOf } from '@hlm/shared';
import { sqliteFileIn } from '../src/db/dataDir';
import { newDatabase } from './support/database';
import { FACE_OFF, recorder, type Recorder } from './support/recorder';
import { fullTeam } from './support/routes';
import { startStandIn, type StandInOptions } from './support/standIn';
import { fixture, FIXTURE_TIME } from './support/storedFormat';
import { shiftOf } from './support/team';

/** A finished game, with every type of entry that a device makes. */
function playEveryEntry(device: Recorder, [ana, ben, cai]: [string, string, string]): void {
  device.enter(-30, { type: 'format', format: { periodsSec: [600, 600], overtimesSec: [] } });
  device.enter(0, { type: 'start' });
  const change = device.tap(60, { type: 'ice', onIce: { F: [ben] }, as: 'F2' });
  device.enter(70, { type: 'retime', moves: [{ entryId: change.id, earlierMs: 5000 }] });
  const wrong = device.tap(120, { type: 'off', playerId: ben });
  device.enter(125, { type: 'replace', entryId: wrong.id, taps: [{ type: 'line', line: 'F1' }] });
  device.tap(200, { type: 'penalty', playerId: cai, forMs: 120_000, isMajor: false });
  device.enter(200, { type: 'pause' });
  device.enter(210, { type: 'set', clockMs: 410_000 });
  device.enter(215, { type: 'nudge', byMs: -5000 });
  device.enter(220, { type: 'start' });
  const stray = device.tap(300, { type: 'sit', playerId: ana, reason: 'hurt' });
  device.enter(305, { type: 'remove', entryIds: [stray.id] });
  device.enter(400, fitTo(device.replay(), 250_000, FACE_OFF + 400_000));
  device.enter(700, closingAtHorn(device.replay(), 'next', FACE_OFF + 700_000));
  const rink = { period: 2, clockMs: 500_000, onIce: { F: [ana], D: [cai], G: [] }, running: true };
  device.enter(1000, { type: 'claim', duties: ['clock', 'F', 'D'], rink });
  device.enter(1500, { type: 'end' });
  const taps = [{ type: 'line', line: 'F2' } as const];
  device.enter(1510, { type: 'missed', period: 2, playedMs: 300_000, taps });
  const [added, dropped] = [shiftOf(ben, 100, 50), shiftOf(ben, 30, 20)];
  for (const shift of [added, dropped]) {
    const { endClockMs } = shift as { endClockMs: number };
    device.enter(1520, { type: 'saveShift', shift: { ...shift, endClockMs }, keepsEnd: false });
  }
  device.enter(1530, { type: 'deleteShift', shiftId: dropped.id });
  const game = playedAsOf(device.replay(), FACE_OFF);
  const shift = game.shifts.find(({ playerId }) => playerId === ben)!;
  const later = {
    period: 1,
    startClockMs: shift.startClockMs - 5000,
    endClockMs: shift.endClockMs - 5000,
  };
  device.enter(1535, shiftEdit(game, ben, shift, later));
  const discard = device.enter(1540, { type: 'discard', onlyOwn: true });
  device.enter(1550, undoOf(device.replay(), discard));
}

/** Stores some of everything, and answers what the server then says of it. */
async function fill(url: string) {
  const team = await fullTeam(url);
  const { owner, playerId: ana } = team;
  const [ben, cai] = [await team.addPlayer(4), await team.addPlayer(5, { callUp: true })];
  const [twin, deleted] = [await team.addPlayer(6), await team.addPlayer(7)];
  await owner.delete(`/players/${deleted}`);
  await owner.patch(`/line-configs/${team.linesId}`, {
    units: { PP1F1: ana },
    spareSpots: { [SPARE_KEYS[0]]: ben },
  });
  await owner.put(`/shifts/${team.shift.id}`, { ...team.shift, sessionId: team.sessionId });

  const [gameId, liveGameId] = [await team.addGame(), await team.addGame()];
  await team.addLines({ F1C: ben }, { name: 'Tonight', madeForGameId: liveGameId });
  const played = recorder(owner, { gameId, slots: { F1C: ana, F2C: twin, D1L: cai } });
  playEveryEntry(played, [ana, twin, cai]);
  const live = recorder(owner, { gameId: liveGameId, slots: { F1C: ana } });
  live.enter(0, { type: 'start' });
  await played.upload();
  await live.upload(undefined, team.staff);
  await owner.patch(`/games/${gameId}`, {
    callUps: { [cai]: { jersey: 44 } },
    scoreFor: 2,
    scoreAgainst: 1,
  });
  await owner.post(`/players/${twin}/merge`, { intoId: ben });

  const deletedGameId = await team.addGame();
  await owner.delete(`/games/${deletedGameId}`);
  const leaver = await team.addStaff();
  await leaver.delete('/account');
  const queued = {
    path: `/games/${liveGameId}`,
    body: { absent: { [ben]: true } },
    key: randomUUID(),
  };
  await owner.patch(queued.path, queued.body, { 'idempotency-key': queued.key });

  const paths = [
    '/account',
    '/teams',
    `/teams/${team.id}/snapshot`,
    `/invites?teamId=${team.id}`,
    `/accounts/${leaver.id}/deleted`,
    ...[team.gameId, gameId, liveGameId].flatMap((id) => [
      `/games/${id}/sessions`,
      `/games/${id}/log`,
    ]),
  ];
  const answers: Record<string, unknown> = {};
  for (const path of paths) answers[path] = await owner.get(path);
  return { token: owner.token, email: owner.email, answers, queued, deletedGameId };
}

async function fillServer(place: StandInOptions) {
  const server = await startStandIn({ ...place, now: () => FIXTURE_TIME });
  return fill(server.url).finally(() => server.close());
}

async function main() {
  const { databaseUrl } = await newDatabase();
  if (!databaseUrl) throw new Error('Run this under .ci/with-postgres');
  const dataDir = mkdtempSync(join(tmpdir(), 'hockey-'));
  const stored = {
    sqlite: await fillServer({ dataDir }),
    postgres: await fillServer({ databaseUrl }),
  };
  writeFileSync(fixture('format3.json'), `${JSON.stringify(stored)}\n`);
  copyFileSync(sqliteFileIn(dataDir), fixture('format3.db'));
  rmSync(dataDir, { recursive: true });
  const dump = execFileSync('pg_dump', ['--no-owner', '--no-acl', '--inserts', databaseUrl]);
  // Comments, settings and psql's own commands differ between versions of PostgreSQL.
  const lines = String(dump).split('\n');
  const statements = lines.filter((line) => line && !/^(--|SET |\\)/.test(line));
  writeFileSync(fixture('format3.sql'), `${statements.join('\n')}\n`);
}

void main();
