import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf, signUp } from '../support/client';
import { newSite, runServer } from '../support/serverProcess';
import { follow } from '../support/socket';
import { newTeam, shiftOf, uploadOf } from '../support/team';

let site;
beforeEach(async () => void (site = await newSite()));
afterEach(() => site.clear());

const PLAYER_IDS = Array.from({ length: 10 }, () => randomUUID());

/** Uploads ever newer versions of one recording. In version n, each shift lasts n milliseconds. */
function recorderOf(gameId) {
  const path = `/sessions/${randomUUID()}`;
  const recorder = {
    gameId,
    acknowledged: 0,
    async uploadNext(client) {
      const version = recorder.acknowledged + 1;
      const shifts = PLAYER_IDS.map((playerId) => ({
        ...shiftOf(playerId, 0, 0),
        startClockMs: version,
      }));
      const upload = uploadOf(gameId, { version, whole: true, shifts });
      await client.put(path, upload, { 'idempotency-key': `${gameId} ${version}` });
      recorder.acknowledged = version;
    },
  };
  return recorder;
}

test('50 rounds of kill -9 during writes lose nothing acknowledged, and leave nothing half done', async () => {
  let server = await site.start();
  const team = await newTeam(await signUp(server.url));
  const recorders = [];
  for (let count = 0; count < 4; count++) recorders.push(recorderOf(await team.addGame()));
  const { revision: startingRevision } = await team.snapshot();

  for (let round = 0; round < 50; round++) {
    const doomed = clientOf(server.url, team.owner.token);
    const writing = recorders.map(async (recorder) => {
      for (;;) await recorder.uploadNext(doomed);
    });
    const failures = Promise.allSettled(writing);
    await sleep(40 + ((round * 37) % 120));
    await server.stop('SIGKILL');
    for (const { reason } of await failures)
      expect(reason.message).toMatch(/fetch failed|terminated/);

    server = await site.start();
    const client = clientOf(server.url, team.owner.token);
    for (const recorder of recorders) {
      const [stored] = await client.get(`/games/${recorder.gameId}/sessions`);
      expect([recorder.acknowledged, recorder.acknowledged + 1]).toContain(stored?.version ?? 0);
      if (stored) {
        expect(stored.shifts.map((shift) => shift.startClockMs)).toEqual(
          PLAYER_IDS.map(() => stored.version),
        );
      }
      // The write whose answer was lost is sent again, as a device would.
      await recorder.uploadNext(client);
    }
    const writes = recorders.reduce((sum, { acknowledged }) => sum + acknowledged, 0);
    expect((await client.get(`/teams/${team.id}`)).revision).toBe(startingRevision + writes);
  }
});

test('SIGTERM finishes the request under way, closes the sockets and exits with 0', async () => {
  const server = await site.start();
  const team = await newTeam(await signUp(server.url));
  const { closed } = await follow(team.owner, team.id);
  const body = JSON.stringify({ name: 'Just in time' });
  const slow = connect(Number(new URL(server.url).port), '127.0.0.1');
  const head = [
    `PATCH /teams/${team.id} HTTP/1.1`,
    'host: localhost',
    `authorization: Bearer ${team.owner.token}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    'expect: 100-continue',
  ];
  slow.write(`${head.join('\r\n')}\r\n\r\n`);
  await once(slow, 'data');

  const exited = server.stop('SIGTERM');
  expect(await closed).not.toBe(1006);
  slow.write(body);

  expect(String(await once(slow, 'data'))).toContain('200 OK');
  expect(await exited).toEqual({
    code: 0,
    signal: null,
    output: expect.stringMatching(/^.*running at.*\nIts data is in.*\n.*new, empty.*\n$/),
  });
  const again = clientOf((await site.start()).url, team.owner.token);
  expect((await again.get(`/teams/${team.id}`)).name).toBe('Just in time');
});

test('SIGTERM doesn’t wait for ever on a peer that has gone quiet', async () => {
  const server = await site.start();
  const team = await newTeam(await signUp(server.url));
  const { socket } = await follow(team.owner, team.id);
  socket.pause();
  expect(await server.stop('SIGTERM')).toMatchObject({ code: 0 });
  socket.terminate();
});

test('a port in use and a bad setting are named, with exit code 1', async () => {
  const PORT = new URL((await site.start()).url).port;
  expect(await runServer({ DATA_DIR: ':memory:', PORT }).exited).toMatchObject({
    code: 1,
    output: expect.stringMatching(/already in use.*Set PORT/),
  });
  expect(await runServer({ ...site.env, PORT: 'x' }).exited).toMatchObject({
    code: 1,
    output: expect.stringContaining('PORT must be'),
  });
});
