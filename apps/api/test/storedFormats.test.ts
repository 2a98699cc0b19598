import { readFileSync } from 'node:fs';
import { clientOf, PASSWORD } from './support/client';
import { POSTGRES_URL } from './support/database';
import { startStandIn } from './support/standIn';
import { fixture, storedFormat } from './support/storedFormat';

describe.each(['format2', 'format3'])('a %s database', (name) => {
  const stored = JSON.parse(readFileSync(fixture(`${name}.json`), 'utf8'));
  const { token, email, answers, queued, deletedGameId } =
    stored[POSTGRES_URL ? 'postgres' : 'sqlite'];

  const place = storedFormat(name);
  let server, coach;
  beforeEach(async () => {
    server = await startStandIn(place);
    coach = clientOf(server.url, token);
  });
  afterEach(() => server.close());

  test('opens whole, with its sign-ins, keys and deletions', async () => {
    // An upgrade that changes games' totals moves their team's revision.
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

  test('has logs that still give the status and totals that they gave', async () => {
    const [{ id: teamId }] = answers['/teams'];
    const { games } = answers[`/teams/${teamId}/snapshot`];
    expect(games.map(({ status }) => status)).toEqual(['final', 'final', 'live']);
    for (const game of games) {
      const { changed } = await coach.patch(`/games/${game.id}`, { sessionId: game.sessionId });
      expect(changed.games).toMatchObject([game]);
    }
  });
});
