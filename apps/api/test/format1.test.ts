import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { SAMPLE_COACH } from '../src/demo/sampleTeam';
import { clientOf } from './support/client';
import { startStandIn } from './support/standIn';
import { fixture, storedFormat } from './support/storedFormat';

// The fixtures are what release 0.1.0 stored and answered. They must never be made again.
const { token, answers, queued } = JSON.parse(readFileSync(fixture('format1.json'), 'utf8'));

const place = storedFormat('format1');

test('a format 1 database opens whole, with its sign-ins and idempotency keys', async () => {
  const server = await startStandIn(place);
  try {
    const coach = clientOf(server.url, token);
    for (const [path, answer] of Object.entries(answers)) {
      expect(await coach.get(path)).toMatchObject(answer);
    }
    expect((await coach.send('POST', '/auth/login', SAMPLE_COACH)).status).toBe(200);
    const [{ id: teamId }] = await coach.get('/teams');
    for (const player of await coach.get(`/players?teamId=${teamId}`))
      expect(player).toMatchObject({ callUp: false, formerIds: [] });
    const { games, lineConfigs } = await coach.get(`/teams/${teamId}/snapshot`);
    const scored = games.find(({ scoreFor }) => scoreFor !== null);
    const { slots } = lineConfigs.find(({ id }) => id === scored.lineConfigId);
    expect(scored.playedLines).toEqual({ slots, spareSpots: {}, units: {} });
    const write = (key) => coach.patch(queued.path, queued.body, { 'idempotency-key': key });
    expect((await write(queued.key)).repeated).toBe(true);
    expect((await write('new')).changed.players).toMatchObject([queued.body]);
  } finally {
    await server.close();
  }
});

test('a database from a later release is refused', async () => {
  const server = await startStandIn(place);
  await sql`insert into kysely_migration values ('9999_later', '2999-01-01')`.execute(
    server.context.storage.db,
  );
  await server.close();
  await expect(startStandIn(place)).rejects.toThrow(/9999_later/);
});
