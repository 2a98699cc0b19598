import { readFileSync } from 'node:fs';
import { format1Snapshot, gameLogSchema, lengthOf, sum, wholeSeconds } from '@hlm/shared';
import { openPool } from '../src/db/postgresPool';
import { openSqlite } from '../src/db/sqlite';
import { clientOf } from './support/client';
import { startStandIn } from './support/standIn';
import { fixture, storedFormat } from './support/storedFormat';
import { refusal } from './support/team';

const { token, answers } = JSON.parse(readFileSync(fixture('format1.json'), 'utf8'));
const answered = (end) => Object.entries(answers).find(([path]) => path.endsWith(end))[1];
const [{ team, players }, [session]] = [answered('/snapshot'), answered('/sessions')];
const { gameId } = session;

const place = storedFormat('format1');
let server;
afterEach(() => server.close());

/** Upgrades the fixture, after `alter` has changed it in format 1's tables. */
async function upgrade(alter) {
  const { databaseUrl, dataDir } = place;
  const storage = databaseUrl ? undefined : openSqlite(dataDir);
  const db = storage?.db ?? openPool(databaseUrl);
  await alter?.(db);
  await (storage ? storage.close() : db.destroy());
  server = await startStandIn(place);
  return clientOf(server.url, token);
}

test('a stored game gains the totals of its shifts, and the old tables go', async () => {
  const coach = await upgrade();
  const { totals } = await coach.get(`/games/${gameId}`);
  expect(sum(totals.map(({ shifts }) => shifts))).toBe(session.shifts.length);
  for (const { playerId, iceSec } of totals) {
    const own = session.shifts.filter((shift) => shift.playerId === playerId);
    expect(iceSec).toBe(wholeSeconds(sum(own.map(lengthOf))));
  }
  const { games } = await coach.get(`/teams/${team.id}/snapshot`);
  for (const game of games.filter(({ id }) => id !== gameId))
    expect(game).toMatchObject({ status: 'scheduled', totals: null, absentIds: [] });
  const tables = await server.context.storage.db.introspection.getTables();
  expect(tables.filter(({ name }) => name === 'shifts' || name === 'uploads')).toEqual([]);
});

test('a device’s own copy of a stored session adds nothing', async () => {
  const coach = await upgrade();
  const entries = [format1Snapshot(session, players)];
  const answer = await coach.put(`/sessions/${session.id}`, { gameId, entries });
  expect(answer.entries).toBeUndefined();
  expect((await coach.get(`/games/${gameId}/log`)).entries).toHaveLength(1);
});

test('a corrected session stays closed to uploads, and takes more corrections', async () => {
  const coach = await upgrade();
  const upload = (version) => coach.send('PUT', `/sessions/${session.id}`, { ...session, version });
  expect((await upload(1)).status).toBe(200);
  expect(await upload(2)).toMatchObject(refusal(409, /corrected/, 'version'));
  const [gone, ...kept] = session.shifts;
  expect((await coach.delete(`/shifts/${gone.id}`)).changed.sessions).toMatchObject([
    { version: 3 },
  ]);
  expect(await coach.get(`/games/${gameId}/sessions`)).toMatchObject([{ shifts: kept }]);
});

test('a live session keeps its open shifts, and its uploads carry on', async () => {
  const open = { ...session.shifts.at(-1), endClockMs: null };
  const progress = { version: 1, running: true, clockMs: 1500, endedAt: null };
  const coach = await upgrade(async (db) => {
    await db.updateTable('sessions').set(progress).execute();
    await db.updateTable('uploads').set({ corrected: false }).execute();
    await db.updateTable('games').set({ status: 'live' }).where('id', '=', gameId).execute();
    await db.updateTable('shifts').set({ endClockMs: null }).where('id', '=', open.id).execute();
  });
  expect(await coach.get(`/games/${gameId}`)).toMatchObject({ status: 'live', totals: null });
  expect(await coach.get(`/games/${gameId}/sessions`)).toMatchObject([
    { ...session, ...progress, shifts: [...session.shifts.slice(0, -1), open] },
  ]);
  await coach.put(`/sessions/${session.id}`, { ...session, shifts: session.shifts.slice(-1) });
  const [ended] = await coach.get(`/games/${gameId}/sessions`);
  expect(ended.shifts).toEqual(session.shifts);
  expect((await coach.get(`/games/${gameId}`)).status).toBe('final');
});

test('a session dated past the last year stays readable', async () => {
  const startedAt = '3000-01-01T04:00:00.000Z';
  const coach = await upgrade((db) => db.updateTable('sessions').set({ startedAt }).execute());
  const { entries } = gameLogSchema.parse(await coach.get(`/games/${gameId}/log`));
  expect(entries).toMatchObject([{ startedAt: '2999-12-31T23:59:59.999Z' }]);
});
