import { clientOf } from '../apps/api/test/support/client';
import {
  button,
  doubleTap,
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  queueEmptied,
  tap,
  text,
} from './support/app';
import { drag, drawer, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';
import { expectChanges, openLines, PRACTICE, savedLines, shownLines } from './support/lines';

test('everything can be done by tapping', async ({ page, server, sample }) => {
  await openLines(page, server.url, sample.coach);
  await slot(page, 'F3C').tap();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /^\d/ }).first(),
  ).toHaveAccessibleName('8 Sami Haddad, C, Unassigned');
  await expectAccessible(page);
  await tap(page, /^3 Max Roy/);
  await expect(slot(page, 'F3C')).toHaveAccessibleName('Line 3 centre: 3 Max Roy, off position');
  await expectAccessible(page);

  await slot(page, 'F3C').tap();
  await tap(page, 'Move to…');
  await expectAccessible(page);
  await tap(page, /^Move to Pair 1 left defence/);
  await expectChanges(page, { D1L: 3, F3C: 2 });
  await slot(page, 'F3C').tap();
  await tap(page, 'Remove from lines');
  await spare(page, 5).tap();
  await tap(page, 'Move to…');
  await tap(page, /^Move to Pair 2 left defence/);
  await tap(page, 'Move Pair 2');
  await tap(page, 'Swap with Pair 3');
  await expectChanges(page, { D1L: 3, D3L: 5 });
});

test('the keyboard opens a slot, and lifts nothing', async ({ page, server, sample }) => {
  await openLines(page, server.url, sample.coach);
  await drag(page, slot(page, 'F1C'), slot(page, 'F3C'));
  await slot(page, 'F3C').press('Enter', { delay: 400 });
  await expect(page.getByTestId('lifted')).toHaveCount(0);
  await button(page, 'Remove from lines').press('Enter');
  await expectChanges(page, { F1C: null });
});

test('moving a player keeps what was typed in their sheet', async ({ page, server, sample }) => {
  await openLines(page, server.url, sample.coach);
  await slot(page, 'F1C').tap();
  await field(page, 'Last name').fill('Gagnon');
  await tap(page, 'Remove from lines');
  await tap(page, 'Save');
  await expect(spare(page, 17)).toContainText('Gagnon');
});

test('filling moves nobody, and Undo steps back through each change', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await expect(button(page, 'Undo')).toBeDisabled();
  await drag(page, spare(page, 8), slot(page, 'G2'));
  await tap(page, 'Fill empty slots');
  const forwards = { F3LW: 14, F3C: 10, F3RW: 23, F4LW: 16, F4RW: 28 };
  await expectChanges(page, { G2: 8, ...forwards, D2L: 3, D2R: 6, D3L: 5, D3R: 7 });
  await tap(page, 'Fill empty slots');
  await expect(text(page, 'Nobody who is left can take the empty slots')).toBeVisible();

  await tap(page, 'Undo');
  await expectChanges(page, { G2: 8 });
  await tap(page, 'Undo');
  await expectChanges(page, {});
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('archived and deleted players leave their slots and the drawer', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await slot(page, 'F1C').tap();
  await tap(page, 'Archive');
  await clientOf(server.url, sample.assistant.token).delete(`/players/${sample.slots.G1}`);
  await expectChanges(page, { F1C: null, G1: null });
  await expect(spare(page, 17).or(spare(page, 30))).toHaveCount(0);
});

test('lines are made, duplicated, renamed and deleted from the list', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Lines');
  await expectAccessible(page);
  await tap(page, 'New lines');
  await expect(field(page, 'Name')).toHaveValue('Game lines (2)');
  await page.getByRole('radio', { name: 'Practice' }).tap();
  await expect(field(page, 'Name')).toHaveValue('Practice lines');
  await field(page, 'Name').fill('');
  await tap(page, 'Create lines');
  await expect(text(page, 'Name is required')).toBeVisible();
  await field(page, 'Name').fill('game LINES');
  await tap(page, 'Create lines');
  await expect(text(page, 'Other lines of this season have that name')).toBeVisible();
  await field(page, 'Name').fill('  Penalty  kill ');
  await tap(page, 'Create lines');
  await expect(page.getByRole('heading', { name: 'Penalty kill' })).toBeVisible();
  await expect(spare(page, 2)).toBeVisible();
  expect(await shownLines(page)).toEqual({});
  await goBack(page);

  await tap(page, `Options for ${PRACTICE}`);
  await tap(page, 'Duplicate');
  await tap(page, `Options for ${PRACTICE} copy`);
  await tap(page, 'Rename');
  await field(page, 'Name').fill('Tuesday');
  await tap(page, 'Save');
  await tap(page, /^Tuesday/);
  await expectChanges(page, {});
  await goBack(page);

  await tap(page, 'Options for Game lines');
  await tap(page, 'Delete');
  await expect(
    text(page, /leaves 3 games without lines: vs Bears .*vs Hawks .*at Lynx/),
  ).toBeVisible();
  await tap(page, 'Delete');
  await page.reload();
  await expect(button(page, /^Options for/)).toHaveCount(3);
  await expect(button(page, /^Game lines/)).toHaveCount(0);
});

test('a game gets lines of its own, and shared ones are edited only on purpose', async ({
  page,
  server,
  sample,
}) => {
  const snapshot = () =>
    clientOf(server.url, sample.coach.token).get(`/teams/${sample.teamId}/snapshot`);
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await tap(page, /Hawks/);
  await expectAccessible(page);
  await doubleTap(page, 'Edit lines');
  await expect(text(page, 'This game only')).toBeVisible();
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  await goBack(page);
  await expect(page.getByRole('img', { name: 'Line 2 centre: 17 Léo Tremblay' })).toBeVisible();
  await expect(text(page, 'Used by this game only')).toBeVisible();
  await queueEmptied(page);
  const { games, lineConfigs } = await snapshot();
  expect(lineConfigs).toHaveLength(3);
  expect(lineConfigs.find(({ id }) => id === sample.lineConfigId).slots).toEqual(sample.slots);
  expect(games.filter(({ lineConfigId }) => lineConfigId === sample.lineConfigId)).toHaveLength(2);

  await tap(page, 'Change lines');
  await tap(page, 'Detach lines');
  await expect(text(page, 'No lines attached')).toBeVisible();
  await tap(page, 'Attach lines');
  await tap(page, PRACTICE);
  await tap(page, 'Edit for all games');
  await drag(page, slot(page, 'F1C'), slot(page, 'F3C'));
  await expect.poll(() => savedLines(server.url, sample)).toMatchObject({ F3C: 17 });
});

test('spares are dragged, swapped, undone and shared as slots are', async ({
  page,
  context,
  server,
  sample,
}) => {
  await context.grantPermissions(['clipboard-read']);
  await openLines(page, server.url, sample.coach);
  await drag(page, spare(page, 3), slot(page, 'S1'));
  await drag(page, slot(page, 'F1C'), slot(page, 'S2'));
  await drag(page, slot(page, 'S1'), slot(page, 'D1L'));
  await expectChanges(page, { F1C: null, D1L: 3, S1: 2, S2: 17 });
  await tap(page, 'Undo');
  await spare(page, 5).tap();
  await tap(page, 'Move to…');
  await tap(page, 'Make a spare');
  await drag(page, slot(page, 'S2'), drawer(page));
  await expectAccessible(page);
  await queueEmptied(page);
  await page.reload();
  await expectChanges(page, { F1C: null, S1: 3, S3: 5 });
  await tap(page, 'Share lines');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('SPARES\n#3 Roy\n#5 Ito');
});
