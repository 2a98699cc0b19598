import { readFileSync } from 'node:fs';
import { clientOf, PASSWORD } from './support/client';
import { POSTGRES_URL } from './support/database';
import { startStandIn } from './support/standIn';
import { fixture, storedFormat } from './support/storedFormat';

const stored = JSON.parse(readFileSync(fixture('format2.json'), 'utf8'));
const { token, email, answers, queued, deletedGameId } =
  stored[POSTGRES_URL ? 'postgres' : 'sqlite'];

const place = storedFormat('format2');
let server, coach;
beforeEach(async () => {
  server = await startStandIn(place);
  coach = clientOf(server.url, token);
});
afterEach(() => server.close());

test('a format 2 database opens whole, with its sign-ins, keys and deletions', async () => {
  // The upgrade changes games' totals, which moves their team's revision.
  const unrevised = JSON.parse(
    JSON.stringify(answers, (key, value) => (key === 'revision' ? undefined : value)),
  );
  for (const [path, answer] of Object.entries(unrevised))
    expect(await coach.get(path)).toMatchObject(answer);
  const signIn = { email, password: PASSWORD };
  expect((await coach.send('POST', '/auth/login', signIn)).status).toBe(200);
  const repeat = await coach.patch(queued.path, queued.body, { 'idempotency-key': queued.key });
  expect(repeat.repeated).toBe(true);
  expect((await coach.send('GET', `/games/${deletedGameId}/log`)).status).toBe(410);
});

test('its logs still give the status and totals that they gave', async () => {
  const [{ id: teamId }] = answers['/teams'];
  const { games } = answers[`/teams/${teamId}/snapshot`];
  expect(games.map(({ status }) => status)).toEqual(['final', 'final', 'live']);
  for (const game of games) {
    const { changed } = await coach.patch(`/games/${game.id}`, { sessionId: game.sessionId });
    expect(changed.games).toMatchObject([game]);
  }
});
