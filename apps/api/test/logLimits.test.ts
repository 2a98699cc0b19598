import { randomUUID } from 'node:crypto';
import {
  digestWith,
  EMPTY_DIGEST,
  EMPTY_LOG,
  entriesFor,
  idsOf,
  LIMITS,
  refusalOfLog,
  replayOf,
  withEntries,
} from '@hlm/shared';
import { loadLog } from '../src/db/logs';
import { batchesOf } from '../src/db/upsert';
import {
  COSTLY_LOGS,
  logOf,
  longestLog,
  plainShiftsOf,
  roll,
  uploadAll,
} from './support/costlyLogs';
import { newTeam, refusal, uploadOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, owner, gameId;
beforeEach(async () => {
  owner = await server.signUp();
  team = await newTeam(owner);
  gameId = await team.addGame();
});

const upload = (entries, id = gameId) => uploadAll(owner, id, entries);
const held = async () => (await owner.get(`/games/${gameId}/log`)).entries;
const change = (tap) => ({ type: 'change', taps: [tap] });
const putOn = (index, { player }) => change({ type: 'on', group: 'F', playerId: player(index) });
const pause = () => ({ type: 'pause' });
const newIds = (length) => Array.from({ length }, () => randomUUID());

test('the fullest real game is far inside the limits', () => {
  // Five periods tapped player by player, with the whole of a large roster in the lineup.
  const entries = logOf(owner.id, 25, 1500, (index, scene) => {
    if (index % 75 === 0) return { type: 'fit', clockMs: 0 };
    if (index % 25 === 0) return { type: 'set', clockMs: 0 };
    if (index % 60 === 1) return change({ type: 'penalty', playerId: scene.player(0), forMs: 1 });
    return index % 20 === 2 ? { type: 'deleteShift', shiftId: randomUUID() } : roll(index, scene);
  });
  for (const id of newIds(100)) entries[0].lineup.players[id] = { jersey: 1, position: 'C' };
  expect(refusalOfLog(entries)).toBeUndefined();
});

test.each([
  ['3,000 players put on one by one', () => logOf(owner.id, 3000, 2400, putOn), /100 players in a/],
  [
    'a crowd in one change',
    () => logOf(owner.id, 20, 1, () => change({ type: 'ice', onIce: { F: newIds(21) } })),
    /20 players on the ice/,
  ],
  ['a crowd in the lineup', () => logOf(owner.id, 101, 0, roll), /100 players in a game/],
  [
    'a flood of fits',
    () => logOf(owner.id, 20, 700, () => ({ type: 'fit', clockMs: 0 })),
    /taps in a game with this many players, fits and mends/,
  ],
  [
    'a flood of mends',
    () =>
      logOf(owner.id, 20, 1500, (index, { entries: [{ id }] }) =>
        index < 5
          ? { type: 'retime', moves: Array(200).fill({ entryId: id, earlierMs: 1 }) }
          : pause(),
      ),
    /taps in a game with this many/,
  ],
])('a log with %s is refused whole', async (_, makeLog, message) => {
  expect(await upload(makeLog())).toMatchObject(refusal(422, message));
  expect(await held()).toEqual([]);
});

test('plain shifts have the same limit on players', async () => {
  const body = uploadOf(gameId, plainShiftsOf(3000, 3000));
  expect(await owner.send('PUT', `/sessions/${randomUUID()}`, body)).toMatchObject(
    refusal(422, /100 players in a game/),
  );
});

test('the limits are for all of a game’s sessions, and a full game still takes repeats', async () => {
  const full = longestLog(owner.id, [20, pause]);
  expect((await upload(full)).status).toBe(200);
  expect(await upload(logOf(owner.id, 1, 0, pause))).toMatchObject(refusal(422, /taps in a game/));
  expect((await upload(full.slice(0, 2))).status).toBe(200);

  const otherId = await team.addGame();
  const addSession = () => upload(logOf(owner.id, 1, 0, pause), otherId);
  for (let count = 0; count < LIMITS.sessionsPerGame; count++) await addSession();
  expect(await addSession()).toMatchObject(refusal(422, /limit is 50 recordings/));
});

test('the bench refuses the tap that the server would', () => {
  const live = longestLog(owner.id, [20, pause]).slice(0, -1);
  const signature = { userId: owner.id, deviceId: 'phone', at: live.at(-1).at, newId: randomUUID };
  const start = (entries) =>
    entriesFor(replayOf(withEntries(EMPTY_LOG, entries), null), [{ type: 'start' }], signature);
  const taps = (count) => live.slice(2, 2 + count).map((entry) => ({ ...entry, id: randomUUID() }));
  expect(start(live)).toHaveLength(1);
  expect(() => start([...live, ...taps(100)])).toThrow(/limit is \d+ taps/);
});

test.each(Object.entries(COSTLY_LOGS))(
  'the longest log of %s is taken and read',
  async (_, kind) => {
    const entries = longestLog(owner.id, kind);
    expect((await upload(entries)).status).toBe(200);
    expect(await owner.get(`/games/${gameId}`)).toMatchObject({ status: 'final' });
    expect(await owner.get(`/games/${gameId}/sessions`)).toHaveLength(1);
  },
);

test.each([
  ['players', () => logOf(owner.id, 3000, 3000, putOn)],
  ['entries', () => logOf(owner.id, 20, 12_000, roll)],
])('a stored log with too many %s still opens, and keeps its totals', async (_, makeLog) => {
  const entries = makeLog();
  const [opening, start] = entries;
  opening.lineup.spares = [];
  await upload([opening, start, entries.pop()]);
  const [game, [record]] = [await owner.get(`/games/${gameId}`), (await team.snapshot()).sessions];
  const stored = [...(await held()), ...entries.slice(2)];
  const { db } = server.context.storage;
  const rows = stored.map((entry, arrival) => ({ sessionId: record.id, arrival, entry }));
  for (const batch of batchesOf(rows.slice(3)))
    await db.insertInto('entries').values(batch).execute();
  const digest = digestWith(EMPTY_DIGEST, idsOf(stored));
  await db.updateTable('sessions').set({ digest }).where('id', '=', record.id).execute();

  expect(await held()).toEqual(stored);
  const [{ shifts }] = await owner.get(`/games/${gameId}/sessions`);
  expect(shifts.length).toBeGreaterThan(50);
  const pastLimits = refusal(422, /read but not changed/);
  expect(await upload([{ ...start, id: randomUUID() }])).toMatchObject(pastLimits);
  await owner.patch(`/games/${gameId}`, { opponent: 'Owls' });
  expect(await owner.get(`/games/${gameId}`)).toMatchObject({ totals: game.totals });
  await owner.delete(`/games/${gameId}`);
});

test('memory holds many small games, but only a few large ones', async () => {
  const { db } = server.context.storage;
  async function addGameOf(entries) {
    const id = await team.addGame();
    const { sessions } = (await upload(entries, id)).body.changed;
    return async () => (await loadLog(db, team.id, id, sessions)).log;
  }
  const loadFirst = await addGameOf(logOf(owner.id, 20, 10, roll));
  const first = await loadFirst();
  for (let count = 0; count < 10; count++) await addGameOf(logOf(owner.id, 20, 10, roll));
  expect(await loadFirst()).toBe(first);
  for (let count = 0; count < 7; count++) await addGameOf(logOf(owner.id, 100, 950, pause));
  const again = await loadFirst();
  expect(again).not.toBe(first);
  expect(again).toEqual(first);
});
