import { STORED } from '@hlm/api-client';
import { dressedOf } from '@hlm/shared';
import { randomUUID } from 'node:crypto';
import { playSampleGame } from '../apps/api/src/demo/sampleGame';
import { newTeam } from '../apps/api/test/support/team';
import {
  button,
  expectAccessible,
  field,
  openSampleTeam,
  openTab,
  queueEmptied,
  tap,
  text,
} from './support/app';
import { expect, test } from './support/fixtures';
import { apiAs, renameTeam } from './support/staff';

const ONE_REFUSED = /^1 change didn’t sync/;

const store = (page, sample, name: string, value: object) =>
  page.evaluate(
    ([key, stored]) => localStorage.setItem(key, stored),
    [`hlm/user/${sample.coach.user.id}/${name}`, JSON.stringify({ format: 2, value })],
  );

function holdWrite(page, sample, write: object) {
  const queue = [{ key: randomUUID(), teamId: sample.teamId, at: new Date().toISOString(), write }];
  return store(page, sample, 'outbox', { queue, refused: [] });
}

/** Leaves a finished, unsent half-minute game on the device, as game mode would offline. */
async function holdRecording(page, server, sample) {
  const game = await apiAs(server, sample.coach).get(`/games/${sample.todayGameId}`);
  const players = await apiAs(server, sample.coach).get(`/players?seasonId=${sample.seasonId}`);
  const entries = playSampleGame({
    format: { periodsSec: [30], overtimesSec: [] },
    lineup: { slots: sample.slots, units: {}, players: dressedOf(players) },
    absentIds: [],
    userId: sample.coach.user.id,
    startsAtMs: Date.now() - 120_000,
  });
  const header = { teamId: sample.teamId, game, isOwn: true, sentCount: 0 };
  await store(page, sample, STORED.log(game.id), header);
  await store(page, sample, STORED.logPage(game.id, 0), entries);
  return game;
}

test('a taken number holds up nothing behind it, and is fixed from the list', async ({
  page,
  context,
  server,
  sample,
}) => {
  const assistant = apiAs(server, sample.assistant);
  await openSampleTeam(page, server.url, sample.coach);
  await context.setOffline(true);
  await tap(page, 'Add player');
  await field(page, 'First name').fill('Ana');
  await field(page, 'Last name').fill('Quill');
  await field(page, 'Jersey number').fill('98');
  await tap(page, 'Save');
  await openTab(page, 'Staff');
  await renameTeam(page, 'Wolves U15');
  await holdRecording(page, server, sample);
  await assistant.post('/players', {
    id: randomUUID(),
    seasonId: sample.seasonId,
    firstName: 'Bo',
    lastName: 'First',
    jersey: 98,
    position: 'D',
  });
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto(server.url);

  await tap(page, /^1 player to check/);
  await queueEmptied(page);
  expect((await assistant.get(`/teams/${sample.teamId}`)).name).toBe('Wolves U15');
  await expect
    .poll(() => assistant.get(`/games/${sample.todayGameId}`))
    .toMatchObject({ status: 'final' });
  await expect(text(page, /^Number 98 is already taken by Bo First/)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'New number for Ana Quill').fill('96');
  await tap(page, 'Save number: Ana Quill');
  await expect(text(page, 'Nothing to fix')).toBeVisible();
  await expectAccessible(page);
  await queueEmptied(page);
  expect(await assistant.get(`/players?seasonId=${sample.seasonId}`)).toContainEqual(
    expect.objectContaining({ lastName: 'Quill', jersey: 96 }),
  );
});

for (const [what, pathsOf, keepsLines] of [
  [
    'game and its lines',
    (sample) => [`/games/${sample.todayGameId}`, `/line-configs/${sample.lineConfigId}`],
    false,
  ],
  ['whole season', (sample) => [`/seasons/${sample.seasonId}`], true],
] as const) {
  test(`a recording is saved after a colleague deleted the ${what}`, async ({
    page,
    server,
    sample,
  }) => {
    const assistant = apiAs(server, sample.assistant);
    await openSampleTeam(page, server.url, sample.coach);
    await holdRecording(page, server, sample);
    await page.goto('about:blank');
    for (const path of pathsOf(sample)) await assistant.delete(path);
    await page.goto(server.url);
    await tap(page, ONE_REFUSED);
    await tap(page, 'Restore game: Ice time of the Hawks game');
    await expect(text(page, 'Nothing to fix')).toBeVisible();
    await queueEmptied(page);
    await expect
      .poll(() => assistant.get(`/games/${sample.todayGameId}`))
      .toMatchObject({
        opponent: 'Hawks',
        status: 'final',
        lineConfigId: keepsLines ? sample.lineConfigId : null,
        seasonId: sample.seasonId,
      });
    expect(await assistant.get(`/players?seasonId=${sample.seasonId}`)).toHaveLength(20);
    const [session] = await assistant.get(`/games/${sample.todayGameId}/sessions`);
    expect(session.shifts).toHaveLength(6);
  });
}

test('a game added offline, whose lines were deleted, is saved with the recording that waits on it', async ({
  page,
  server,
  sample,
}) => {
  const assistant = apiAs(server, sample.assistant);
  await openSampleTeam(page, server.url, sample.coach);
  const body = await holdRecording(page, server, sample);
  await assistant.delete(`/games/${body.id}`);
  await assistant.delete(`/line-configs/${sample.lineConfigId}`);
  await holdWrite(page, sample, { type: 'createGame', body });
  await page.reload();
  await tap(page, ONE_REFUSED);
  await tap(page, 'Restore game: Add the Hawks game');
  await expect(text(page, 'Nothing to fix')).toBeVisible();
  await queueEmptied(page);
  await expect
    .poll(() => assistant.get(`/games/${body.id}`))
    .toMatchObject({
      status: 'final',
      lineConfigId: null,
    });
});

test('discarding a recorded game first says what is lost', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await holdRecording(page, server, sample);
  await apiAs(server, sample.assistant).delete(`/games/${sample.todayGameId}`);
  await page.reload();
  await tap(page, ONE_REFUSED);
  await tap(page, /^Discard: /);
  await expect(page.getByRole('dialog')).toContainText('holds for the Hawks game is erased');
  await tap(page, 'Keep');
  await tap(page, /^Discard: /);
  await tap(page, 'Discard');
  await expect(text(page, 'Nothing to fix')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(sample.todayGameId);
});

test('a recorded game whose team is gone is kept, and joins another team by number', async ({
  page,
  server,
  sample,
}) => {
  const coach = apiAs(server, sample.coach);
  const team = await newTeam(coach);
  const playerId = await team.addPlayer(9);
  await coach.patch(`/teams/${team.id}`, { name: 'Otters' });
  await openSampleTeam(page, server.url, sample.coach);
  await holdRecording(page, server, sample);
  await page.goto('about:blank');
  await coach.delete(`/teams/${sample.teamId}`);
  await page.goto(server.url);
  await expect(text(page, /team is no longer on the server/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Put in a team: /);
  await expect(text(page, /^Nobody there wears \d+, /)).toBeVisible();
  await tap(page, 'Add to Otters');
  await expect
    .poll(async () => (await team.snapshot()).games[0]?.totals)
    .toContainEqual(expect.objectContaining({ playerId, iceSec: 30 }));
  await expect(button(page, /^Put in a team: /)).toHaveCount(0);
});

test('an edit made before a demotion can be sent once the role is back', async ({
  page,
  context,
  server,
  sample,
}) => {
  const coach = apiAs(server, sample.coach);
  const members = await coach.get(`/memberships?teamId=${sample.teamId}`);
  const membership = `/memberships/${members.find(({ role }) => role === 'editor').id}`;
  await openSampleTeam(page, server.url, sample.assistant, 'Staff');
  await context.setOffline(true);
  await renameTeam(page, 'Wolves U15');
  await coach.patch(membership, { role: 'viewer' });
  await context.setOffline(false);
  await tap(page, ONE_REFUSED);
  await expect(text(page, 'You have view-only access to this team')).toBeVisible();
  await expect(button(page, /^Try again: /)).toHaveCount(0);

  await coach.patch(membership, { role: 'editor' });
  await tap(page, 'Try again: Rename the team to Wolves U15');
  await queueEmptied(page);
  expect((await coach.get(`/teams/${sample.teamId}`)).name).toBe('Wolves U15');
});
