import { clientOf } from './support/client';
import { POSTGRES_URL } from './support/database';
import { startStandIn } from './support/standIn';
import { storedFormat } from './support/storedFormat';
import { byNumber, STORED_GAMES } from './support/storedGames';

const { token, teamId } = STORED_GAMES[POSTGRES_URL ? 'postgres' : 'sqlite'];
const begun = Object.entries(STORED_GAMES.games).filter(([, game]) => game.status !== 'scheduled');

const place = storedFormat('format2Games');
let server, coach, games, written: ReturnType<typeof byNumber>;
beforeEach(async () => {
  server = await startStandIn(place);
  coach = clientOf(server.url, token);
  const snapshot = await coach.get(`/teams/${teamId}/snapshot`);
  [games, written] = [snapshot.games, byNumber(snapshot.players)];
});
afterEach(() => server.close());

const idOf = (opponent: string) => games.find((game) => game.opponent === opponent).id;

test('the games of a format 2 database open with the status and totals that they had', () => {
  expect(games).toHaveLength(Object.keys(STORED_GAMES.games).length);
  for (const { opponent, status, totals } of games)
    expect({ opponent, status, totals: written.totals(totals) }).toEqual({
      ...STORED_GAMES.games[opponent],
      opponent,
      sessions: undefined,
    });
});

test.each(begun)('a format 2 log gives the same shifts and totals: %s', async (name, stored) => {
  const path = `/games/${idOf(name)}`;
  const sessions = await coach.get(`${path}/sessions`);
  expect(sessions.map(({ shifts }) => written.shifts(shifts))).toEqual(stored.sessions);

  // Naming the session that counts has the server work the totals out again.
  await server.context.storage.db.updateTable('games').set({ totals: null }).execute();
  await coach.patch(path, { sessionId: (await coach.get(path)).sessionId });
  const { status, totals } = await coach.get(path);
  expect([status, written.totals(totals)]).toEqual([stored.status, stored.totals]);
});
