import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { changeSetSchema, gameLogSchema, SERVER_TIME_HEADER } from '@hlm/shared';
import { iceSecOf, playPeriod, recorder } from './support/recorder';
import { follow } from './support/socket';
import { ENDED_AT, GAME, newTeam, refusal, shiftOf, uploadOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, owner, gameId, ana, ben;
beforeEach(async () => {
  owner = await server.signUp();
  team = await newTeam(owner);
  [ana, ben] = [await team.addPlayer(9), await team.addPlayer(11)];
  gameId = await team.addGame();
});

const newDevice = (setup) => recorder(owner, { gameId, slots: { F1C: ana, F2C: ben }, ...setup });
const game = (id = gameId) => owner.get(`/games/${id}`);
const held = async (id = gameId) => (await owner.get(`/games/${id}/log`)).entries;

describe('an upload', () => {
  test('answers and pushes one change set, with what the log gained', async () => {
    const colleague = await follow(await team.addStaff('viewer'), team.id);
    const device = newDevice();
    device.enter(0, { type: 'start' });
    const first = await device.upload();
    expect(first.body.changed.games).toMatchObject([{ status: 'live', sessionId: device.id }]);
    expect(await colleague.next()).toEqual(first.body);

    const tap = device.tap(240, { type: 'line', line: 'F2' });
    const { body } = await device.upload();
    expect(changeSetSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      entries: { gameId, added: [tap] },
      changed: { games: [], sessions: [{ digest: device.digest(), onIceForward: 2, version: 3 }] },
    });
    expect(await colleague.next()).toEqual(body);
  });

  test('that is big is announced without its entries, which are there to fetch', async () => {
    const device = newDevice();
    for (let second = 0; second < 400; second++)
      device.enter(second, { type: second % 2 ? 'pause' : 'start' });
    const { body } = await device.upload();
    expect(body.entries).toEqual({ gameId });
    expect(body.changed.sessions).toMatchObject([{ digest: device.digest() }]);
    expect(gameLogSchema.parse({ entries: await held() }).entries).toEqual(device.entries());
  });

  test('from storage that is stale takes nothing away', async () => {
    const device = playPeriod(newDevice());
    await device.upload();
    const before = [await held(), await game(), await owner.get(`/games/${gameId}/sessions`)];
    const { body } = await device.upload(device.entries().slice(0, 2));
    expect(body.entries).toBeUndefined();
    expect(body.changed.sessions).toMatchObject([{ digest: device.digest() }]);
    expect([await held(), await game(), await owner.get(`/games/${gameId}/sessions`)]).toEqual(
      before,
    );
  });

  test('can’t change an entry, or put another beginning in the place of the first', async () => {
    const device = playPeriod(newDevice());
    await device.upload();
    const [opening, start] = device.entries();
    const redated = { ...start, at: start.at + 3_600_000 };
    expect((await device.upload([redated, { ...start, type: 'discard' }])).status).toBe(200);
    expect(await device.upload([{ ...opening, id: randomUUID() }])).toMatchObject(
      refusal(409, /opened already/),
    );
    const plain = uploadOf(gameId, { version: 99, whole: true });
    expect(await owner.send('PUT', `/sessions/${device.id}`, plain)).toMatchObject(
      refusal(409, /kept by the app/, 'version'),
    );
    expect(await held()).toEqual(device.entries());

    const sessionId = await team.addSession(gameId, { shifts: [shiftOf(ana, 60, 0)] });
    const over = { gameId, entries: [{ ...opening, id: sessionId, sessionId }] };
    expect((await owner.send('PUT', `/sessions/${sessionId}`, over)).status).toBe(409);
  });

  test('gives the same game with any repeats, splits and order', async () => {
    const pieces = fc.array(fc.array(fc.nat(6), { minLength: 1, maxLength: 4 }), { maxLength: 6 });
    const property = fc.asyncProperty(pieces, fc.boolean(), async (uploads, isAtOnce) => {
      const id = await team.addGame();
      const device = playPeriod(newDevice({ gameId: id }));
      const [, , toSecond, toFirst] = device.entries();
      device.enter(700, { type: 'retime', moves: [{ entryId: toSecond.id, earlierMs: 40_000 }] });
      device.enter(710, { type: 'remove', entryIds: [toFirst.id] });
      const entries = device.entries();
      const rest = [6, 5, 4, 3, 2, 1, 0].filter((index) => !uploads.flat().includes(index));
      const answers = [];
      for (const indexes of [...uploads, ...rest.map((index) => [index])]) {
        answers.push(device.upload(indexes.map((index) => entries[index])));
        if (!isAtOnce) await answers.at(-1);
      }
      const added = (await Promise.all(answers)).flatMap(({ body }) => body.entries?.added ?? []);
      expect(added).toHaveLength(entries.length);
      expect(await held(id)).toEqual(entries);
      expect(iceSecOf(await game(id))).toEqual({ [ana]: 200, [ben]: 400 });
    });
    await fc.assert(property, { seed: 20_260_131, numRuns: 15 });
  });

  test('by a colleague keeps each entry’s author, and says who sent it', async () => {
    const [device, colleague] = [playPeriod(newDevice()), await team.addStaff()];
    const { body } = await device.upload(undefined, colleague);
    const stored = device.entries().map((entry) => ({ ...entry, sentBy: colleague.id }));
    expect([body.entries.added, await held()]).toEqual([stored, stored]);
    expect((await team.snapshot()).sessions).toMatchObject([{ recordedBy: owner.id }]);
  });

  test('can’t name its own sender', async () => {
    const [device, colleague] = [playPeriod(newDevice()), await team.addStaff()];
    const [opening, start] = device.entries();
    await device.upload([{ ...opening, sentBy: colleague.id }]);
    await device.upload([{ ...start, sentBy: owner.id }], colleague);
    expect(await held()).toEqual([opening, { ...start, sentBy: colleague.id }]);
  });

  test('may carry fields that this server doesn’t know', async () => {
    const device = newDevice();
    await device.upload([{ ...device.opening, weather: 'cold' }]);
    expect(await held()).toEqual([device.opening]);
  });
});

describe('refusals', () => {
  test('a viewer reads the log but adds nothing, and an outsider does neither', async () => {
    const device = playPeriod(newDevice());
    await device.upload([device.opening]);
    const [viewer, outsider] = [await team.addStaff('viewer'), await server.signUp()];
    expect((await device.upload(undefined, viewer)).status).toBe(403);
    expect((await device.upload(undefined, outsider)).status).toBe(404);
    expect((await viewer.get(`/games/${gameId}/log`)).entries).toEqual([device.opening]);
    expect((await outsider.send('GET', `/games/${gameId}/log`)).status).toBe(404);
  });

  test('another team’s players and sessions, and another game’s, are refused whole', async () => {
    const elsewhere = await newTeam(owner);
    const stranger = await elsewhere.addPlayer(1);
    const theirs = recorder(owner, { gameId: await elsewhere.addGame() });
    await theirs.upload();
    const device = playPeriod(newDevice());
    await device.upload([device.opening]);
    const otherGameId = await team.addGame();
    const before = await server.dump();

    const send = (id, body) => owner.send('PUT', `/sessions/${id}`, { gameId, ...body });
    const sit = { type: 'change', taps: [{ type: 'sit', playerId: stranger }] };
    const [, start] = device.entries();
    for (const [answer, status, message] of [
      [await device.upload([start, { ...start, id: randomUUID(), ...sit }]), 422, /not on this/],
      [await newDevice({ slots: { G1: stranger } }).upload(), 422, /not on this team/],
      [await device.upload([start, theirs.opening]), 422, /another recording/],
      [await send(theirs.id, { entries: theirs.entries() }), 409, /id is already in use/],
      [await send(device.id, { gameId: otherGameId, entries: [start] }), 422, /another game/],
    ]) {
      expect(answer).toMatchObject(refusal(status, message));
    }
    expect(await server.dump()).toBe(before);
    expect((await newDevice({ slots: { G1: randomUUID() } }).upload()).status).toBe(200);
  });

  test('a malformed entry is named', async () => {
    const device = newDevice();
    const set = { ...device.opening, id: randomUUID(), type: 'set', clockMs: -1 };
    expect(await device.upload([device.opening, set])).toMatchObject(
      refusal(400, /^clockMs must be a whole number/, 'entries.1.clockMs'),
    );
    expect(await device.upload([])).toMatchObject(refusal(400, 'Send an entry', 'entries'));
  });
});

describe('a game that is not there', () => {
  const statuses = async (device, by = owner) => [
    (await device.upload(undefined, by)).status,
    (await by.send('GET', `/games/${gameId}/log`)).status,
  ];

  test('answers 410 if it was deleted, and only to its team', async () => {
    const device = playPeriod(newDevice());
    await device.upload();
    await owner.delete(`/games/${gameId}`);
    expect(await statuses(device)).toEqual([410, 410]);
    expect(await statuses(device, await server.signUp())).toEqual([404, 404]);
    expect(await server.dump()).not.toContain(device.id);
    const plain = uploadOf(gameId, { endedAt: ENDED_AT });
    expect((await owner.send('PUT', `/sessions/${randomUUID()}`, plain)).status).toBe(404);
  });

  test('answers 410 if its season was deleted', async () => {
    await team.addSeason();
    await owner.delete(`/seasons/${team.seasonId}`);
    expect(await statuses(newDevice())).toEqual([410, 410]);
  });

  test('answers 404 if the server never had it', async () => {
    gameId = randomUUID();
    expect(await statuses(newDevice())).toEqual([404, 404]);
  });

  test('takes its log again once it is added again', async () => {
    const device = playPeriod(newDevice());
    await device.upload();
    await owner.delete(`/games/${gameId}`);
    await owner.post('/games', { id: gameId, seasonId: team.seasonId, ...GAME });
    await device.upload([device.opening]);
    expect(await held()).toEqual([device.opening]);
    await device.upload();
    expect(iceSecOf(await game())).toEqual({ [ana]: 420, [ben]: 180 });
  });
});

test('an answer gives the server’s time, and a browser may read it', async () => {
  server.wait(600_000);
  const { headers } = await owner.send('GET', '/teams', undefined, { origin: 'http://localhost' });
  expect(Math.round((Number(headers.get(SERVER_TIME_HEADER)) - Date.now()) / 60_000)).toBe(10);
  expect(headers.get('access-control-expose-headers')).toContain(SERVER_TIME_HEADER);
});
