import fc from 'fast-check';
import { z } from 'zod';
import {
  changeSetSchema,
  EMPTY_LOG,
  gameLogSchema,
  playedGameOf,
  sessionDetailSchema,
  summarise,
  teamDataSchema,
  withEntries,
} from '@hlm/shared';
import { anyValue, expectNoFault, pathsIn, replaced, SEEDED } from './support/badValues';
import { namedEntries, oddSession } from './support/oddEntries';
import { FACE_OFF } from './support/recorder';
import { newTeam } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team;
beforeEach(async () => void (team = await newTeam(await server.signUp())));

const uploadOf = (gameId, entries) => {
  const named = namedEntries(entries, team.owner.id);
  return [`/sessions/${named[0].sessionId}`, { gameId, entries: named }];
};

async function expectReadable(gameId) {
  teamDataSchema.parse(await team.snapshot());
  z.array(sessionDetailSchema).parse(await team.owner.get(`/games/${gameId}/sessions`));
  const { entries } = gameLogSchema.parse(await team.owner.get(`/games/${gameId}/log`));
  const played = playedGameOf(withEntries(EMPTY_LOG, entries), null, FACE_OFF + 100_000);
  for (const row of played ? summarise(played).groups.flatMap((group) => group.players) : [])
    expect(row.totalMs).toBeGreaterThanOrEqual(0);
  await team.owner.delete(`/games/${gameId}`);
}

test('any well-formed entries are taken, and leave a game that the app can read', async () => {
  const sessions = fc.array(oddSession, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(sessions, async (generated) => {
    const gameId = await team.addGame();
    for (const entries of generated)
      changeSetSchema.parse(await team.owner.put(...uploadOf(gameId, entries)));
    await expectReadable(gameId);
  });
  await fc.assert(property, SEEDED);
});

test('such entries by the thousand are taken or meet a limit, and leave a game to read', async () => {
  const property = fc.asyncProperty(oddSession, async ([first, ...rest]) => {
    const gameId = await team.addGame();
    const rounds = Array.from({ length: Math.floor(400 / (rest.length || 1)) }, (_, round) =>
      rest.map((entry) => ({ ...entry, at: FACE_OFF + round * 20_000 + (entry.at % 20_000) })),
    );
    for (const entries of [rounds.flat(), rounds.flat(), rounds.flat()]) {
      const { status, body } = await team.owner.send(
        'PUT',
        ...uploadOf(gameId, [first, ...entries]),
      );
      if (status !== 200)
        expect([status, body.message]).toEqual([422, expect.stringMatching(/^The limit is/)]);
    }
    await expectReadable(gameId);
  });
  await fc.assert(property, { ...SEEDED, numRuns: SEEDED.numRuns / 5, endOnFailure: true });
});

test('a bad value anywhere in an upload gives no 5xx, and is stored only if readable', async () => {
  const property = fc.asyncProperty(
    oddSession,
    fc.nat(),
    anyValue,
    async (entries, choice, value) => {
      const gameId = await team.addGame();
      const [path, body] = uploadOf(gameId, entries.slice(0, 4));
      const paths = pathsIn(body);
      const bad = JSON.stringify(replaced(body, paths[choice % paths.length], value));
      const answer = await team.owner.send('PUT', path, bad);
      expectNoFault(answer);
      if (answer.status >= 400)
        expect(await team.owner.get(`/games/${gameId}/log`)).toEqual({ entries: [] });
      await expectReadable(gameId);
    },
  );
  await fc.assert(property, SEEDED);
});
