import { randomUUID } from 'node:crypto';
import {
  button,
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  queueEmptied,
  tap,
  text,
} from './support/app';
import { endGame, openBench, wait } from './support/bench';
import { expect, test } from './support/fixtures';
import { addPlayerByHand, openSeasons, rosterApi, rosterRow, rosterRows } from './support/roster';

const ONE_REFUSED = /^1 change didn’t sync/;

/** The coach has the empty Season B open with no signal. Season A has 9 Ana, 17 Léo and 21 Chidi. */
async function offlineInNewSeason({ page, context, server, sample }) {
  const api = rosterApi(server, sample);
  const seasons = await api.addSeasonPair(3);
  await openSampleTeam(page, server.url, sample.coach);
  await expect(text(page, 'No players yet')).toBeVisible();
  await context.setOffline(true);
  return { api, ...seasons };
}

async function importAll(page) {
  await tap(page, 'Import from previous season');
  await tap(page, 'Import 3 players');
}

test('a namesake is made one player, and another is left out', async ({
  page,
  context,
  server,
  sample,
}) => {
  const { api, intoId } = await offlineInNewSeason({ page, context, server, sample });
  await importAll(page);
  await api.addPlayer(intoId, 9, 'ana novák', { stats: { G: 3 } });
  await api.addPlayer(intoId, 17, 'Noa Weiss');
  await context.setOffline(false);

  await expect(rosterRow(page, '\\d+ Léo Tremblay')).toContainText('Number 17 was taken');
  await tap(page, /^2 players to check/);
  await expect(text(page, 'Is this the same player?')).toBeVisible();
  await expect(field(page, 'New number for Léo Tremblay')).toHaveValue('18');
  await expectAccessible(page);
  await tap(page, 'Yes, the same: Ana Novak');
  await tap(page, 'Leave out: Léo Tremblay');
  await tap(page, 'Leave out');
  await tap(page, 'Done');
  await expect(rosterRows(page)).toHaveText([/^9ana.*3\sG/, /^17Noa/, /^21Chidi/]);
  await expect.poll(() => api.playersOf(intoId)).toHaveLength(4);
});

test('players typed into a season that a colleague deleted bring it back', async ({
  page,
  context,
  server,
  sample,
}) => {
  const { api, intoId } = await offlineInNewSeason({ page, context, server, sample });
  await addPlayerByHand(page, 'Eli', 'Stone', '60');
  await addPlayerByHand(page, 'Noa', 'Weiss', '61');
  await api.delete(`/seasons/${intoId}`);
  await context.setOffline(false);

  await expect(text(page, /^Season B was deleted/)).toBeVisible();
  await tap(page, ONE_REFUSED);
  await expect(text(page, 'Add 61 Noa Weiss')).toBeVisible();
  await expect(button(page, /^Try again/)).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, 'Bring back Season B: Add 60 Eli Stone');
  await tap(page, 'Done');
  await expect(rosterRows(page)).toHaveText([/^60Eli/, /^61Noa/]);
  await queueEmptied(page);
  expect(await api.playersOf(intoId)).toHaveLength(2);
});

test('the editor merges two players, shows the result first, and can still save their stats', async ({
  page,
  context,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { intoId } = await api.addSeasonPair(0);
  const notes = (word: string) => `${word} `.repeat(250).trim();
  await api.addPlayer(intoId, 11, 'Michael Smith', { notes: notes('Nuts') });
  await api.addPlayer(intoId, 12, 'Mike Smith', { notes: notes('Late'), stats: { G: 3 } });
  await openSampleTeam(page, server.url, sample.coach);
  await context.setOffline(true);
  await rosterRow(page, '11 Michael Smith').tap();
  await tap(page, 'Merge with another player');
  await field(page, 'The same player as').selectOption({ label: '12 Mike Smith' });
  await expect(page.getByRole('dialog')).toContainText(/As one player11Michael Smith.*3\sG/);
  await expectAccessible(page);
  await tap(page, 'Make them one player');

  await rosterRow(page, '11 Michael Smith').tap();
  await field(page, 'A').fill('2');
  await tap(page, 'Save');
  await context.setOffline(false);
  await expect
    .poll(() => api.playersOf(intoId))
    .toMatchObject([{ notes: `${notes('Nuts')}\n${notes('Late')}`, stats: { G: 3, A: 2 } }]);
});

test('a season that a colleague filled is deleted only after asking again', async ({
  page,
  context,
  server,
  sample,
}) => {
  const { api, intoId } = await offlineInNewSeason({ page, context, server, sample });
  await openSeasons(page);
  await tap(page, 'Options for Season B');
  await tap(page, 'Delete season');
  await tap(page, 'Delete');
  await tap(page, 'Close');
  await api.addPlayer(intoId, 17, 'Noa Weiss');
  await context.setOffline(false);

  await tap(page, ONE_REFUSED);
  await expect(text(page, 'It now has 1 player.')).toBeVisible();
  expect(await api.playersOf(intoId)).toHaveLength(1);
  await tap(page, 'Delete anyway: Delete the Season B season');
  await tap(page, 'Delete');
  await expect.poll(async () => (await api.send('GET', `/seasons/${intoId}`)).status).toBe(404);
});

test('a colleague’s copy of a deleted import is kept on request', async ({
  page,
  context,
  server,
  sample,
}) => {
  const { api, fromId, intoId } = await offlineInNewSeason({ page, context, server, sample });
  await importAll(page);
  await rosterRow(page, '9 Ana Novak').tap();
  await tap(page, 'Delete player');
  await tap(page, 'Delete');
  const id = randomUUID();
  const source = (await api.playersOf(fromId)).find(({ jersey }) => jersey === 9);
  await api.post(`/seasons/${intoId}/import`, { players: [{ id, sourcePlayerId: source.id }] });
  await api.patch(`/players/${id}`, { stats: { G: 3 } });
  await context.setOffline(false);

  await tap(page, ONE_REFUSED);
  await expect(text(page, /3\sG/)).toBeVisible();
  await tap(page, 'Keep: Delete 9 Ana Novak');
  await tap(page, 'Done');
  await expect(rosterRow(page, '9 Ana Novak')).toHaveAccessibleName(/3\sG/);
});

test('an edit to a deleted player is named, with its values and no Try again', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  await rosterRow(page, '2 Ida Berg').tap();
  await context.setOffline(true);
  await field(page, 'Notes').fill('Back in March');
  await tap(page, 'Save');
  await rosterApi(server, sample).delete(`/players/${sample.slots.D1L}`);
  await context.setOffline(false);

  await tap(page, ONE_REFUSED);
  await expect(text(page, 'Edit 2 Ida Berg')).toBeVisible();
  await expect(text(page, 'Back in March')).toBeVisible();
  await expect(button(page, /^Try again/)).toHaveCount(0);
});

test('an import from a team where the role was lost is refused, and its players can be typed in', async ({
  page,
  context,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  await openSampleTeam(page, server.url, sample.assistant);
  await goBack(page);
  await context.setOffline(true);
  await tap(page, 'New team');
  await field(page, 'Team name').fill('Otters');
  await tap(page, 'Create and import players');
  await tap(page, 'Import 20 players');
  await api.makeAssistantViewer();
  await context.setOffline(false);

  await tap(page, ONE_REFUSED);
  await expect(text(page, 'A chosen player is not on a team that you can edit')).toBeVisible();
  await expect(button(page, /^Try again/)).toHaveCount(0);
  await tap(page, /^Add as new players/);
  await tap(page, 'Done');
  await queueEmptied(page);
  await expect(rosterRow(page, '2 Ida Berg')).toBeVisible();
  await expect(button(page, ONE_REFUSED)).toHaveCount(0);
});

test('a player who is made one with another during a game keeps their ice time', async ({
  page,
  context,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  await openBench(page, server.url, sample.coach, { isOffline: true });
  await tap(page, 'Start clock');
  await wait(page, 60);
  const intoId = await api.addPlayer(sample.seasonId, 60, 'Ida Berg', { position: 'D' });
  await api.post(`/players/${sample.slots.D1L}/merge`, { intoId });
  await context.setOffline(false);
  await expect(button(page, /^On ice: 60 /)).toBeVisible();
  await wait(page, 30);
  await endGame(page);
  await expect(button(page, /Ida Berg: /)).toHaveText([/1:30/]);
  await expect(text(page, /Removed/)).toHaveCount(0);
});
