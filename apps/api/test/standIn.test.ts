import { sessionDetailSchema, sum, teamDataSchema } from '@hlm/shared';
import { seedSampleClub } from '../src/demo/sampleClub';
import { seedSampleTeam } from '../src/demo/sampleTeam';
import { clientOf } from './support/client';
import { follow } from './support/socket';
import { startStandIn } from './support/standIn';

let standIn, sample, coach;
beforeAll(async () => {
  standIn = await startStandIn();
  sample = await seedSampleTeam(standIn.url);
  coach = clientOf(standIn.url, sample.coach.token);
});
afterEach(() => standIn.switchboard.clear());
afterAll(() => standIn.close());

const rename = (name) => coach.send('PATCH', `/teams/${sample.teamId}`, { name });
const teamName = async () => (await coach.get(`/teams/${sample.teamId}`)).name;
const onWrites = (fault) =>
  standIn.switchboard.set(({ method }) => (method === 'PATCH' ? fault : undefined));

test('the sample team has two seasons, a finished game and one to start today', async () => {
  const snapshot = await coach.get(`/teams/${sample.teamId}/snapshot`);
  expect(teamDataSchema.parse(snapshot)).toEqual(snapshot);
  expect(snapshot.seasons.map((season) => season.isCurrent)).toEqual([false, true]);
  expect(snapshot.players).toHaveLength(40);
  expect(snapshot.games.map((game) => game.status)).toEqual(['final', 'scheduled', 'scheduled']);
  expect(new Date(snapshot.games[1].startsAt).toDateString()).toBe(new Date().toDateString());

  const [recording] = await coach.get(`/games/${sample.finishedGameId}/sessions`);
  expect(sessionDetailSchema.parse(recording)).toEqual(recording);
  const goalieMs = recording.shifts
    .filter((shift) => shift.playerId === sample.slots.G1)
    .reduce((sum, shift) => sum + shift.startClockMs - shift.endClockMs, 0);
  expect(goalieMs).toBe(3_600_000);
  expect(recording.shifts.length).toBeGreaterThan(300);
});

test('the demo adds units, a season of games and a short bench', async () => {
  const club = await seedSampleClub(standIn.url, { email: 'demo@example.com' });
  const { get } = clientOf(standIn.url, club.assistant.token);
  expect((await get(`/line-configs/${club.lineConfigId}`)).units.PK2D2).toBe(club.slots.D3R);
  const totals = (await get(`/games?teamId=${club.teamId}`)).flatMap((game) => game.totals ?? []);
  expect(totals.filter(({ playerId }) => playerId === club.slots.F2LW)).toMatchObject(
    [undefined, 'absent', ...Array(4)].map((attendance) => (attendance ? { attendance } : {})),
  );

  const short = await get(`/games/${club.shortBenched.finishedGameId}`);
  for (const [group, dressed, onIce] of [
    ['F', 8, 3],
    ['D', 5, 2],
  ]) {
    const seconds = short.totals.filter((row) => row.group === group).map(({ iceSec }) => iceSec);
    expect([seconds.length, sum(seconds)]).toEqual([dressed, onIce * 2700]);
  }
});

test('a request dropped before its write changes nothing', async () => {
  onWrites({ drop: 'before' });
  await expect(rename('Lost')).rejects.toThrow();
  expect(await teamName()).not.toBe('Lost');
});

test('a request dropped after its write takes effect', async () => {
  onWrites({ drop: 'after' });
  await expect(rename('Unanswered')).rejects.toThrow();
  expect(await teamName()).toBe('Unanswered');
});

test('a request can be refused, or answered by a Wi-Fi sign-in page', async () => {
  onWrites({ refuse: 503 });
  expect(await rename('Refused')).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('503') },
  });
  onWrites({ wifiPage: true });
  expect((await rename('Refused')).body).toContain('<h1>');
  expect(await teamName()).not.toBe('Refused');
});

test('a delayed request is overtaken by a later one', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  standIn.switchboard.set(({ headers }) => headers['x-slow'] && held.then(() => ({ delayMs: 1 })));
  const slow = coach.send('PATCH', `/teams/${sample.teamId}`, { name: 'Slow' }, { 'x-slow': '1' });
  await rename('Quick');
  release();
  await slow;
  expect(await teamName()).toBe('Slow');
});

test('sockets can be dropped, and kept from opening', async () => {
  const { closed } = await follow(coach, sample.teamId);
  standIn.switchboard.dropSockets();
  expect(await closed).toBe(1006);
  standIn.switchboard.set(({ isSocket }) => (isSocket ? { drop: 'before' } : undefined));
  await expect(follow(coach, sample.teamId)).rejects.toThrow();
});

test('sign-in codes can be read', async () => {
  const email = 'new@example.com';
  await clientOf(standIn.url).post('/auth/code/request', { email });
  const code = standIn.codes.get(email);
  const { user } = await clientOf(standIn.url).post('/auth/code/verify', { email, code });
  expect(user).toMatchObject({ email, displayName: 'new' });
});
