import {
  button,
  expectAccessible,
  field,
  openSampleTeam,
  queueEmptied,
  signIn,
  tap,
  text,
} from './support/app';
import { SMALL_PHONE } from './support/browser';
import { gesturesMounted, pointerOn } from './support/drag';
import { expect, test } from './support/fixtures';
import {
  addPlayerByHand,
  fillPlayer,
  rosterApi,
  rosterRow,
  rosterRows,
  swipe,
} from './support/roster';
import { PASSWORD, signUp } from '../apps/api/test/support/client';

test('acceptance check 1: a new team opens on its empty roster', async ({ page, server }) => {
  const { email } = await signUp(server.url);
  await page.goto(server.url);
  await signIn(page, { email, password: PASSWORD });
  await tap(page, 'Create your first team');
  await field(page, 'Team name').fill('Wolves U14');
  await tap(page, 'Create team');

  await expect(page.getByRole('heading', { name: 'Wolves U14' })).toBeVisible();
  await expect(text(page, 'No players yet')).toBeVisible();
  await expect(button(page, 'Add player')).toBeEnabled();
  await expect(button(page, 'Import from previous season')).toBeEnabled();
  await expectAccessible(page);
});

test('acceptance check 2: a second number 12 is blocked', async ({ page, server, sample }) => {
  const api = rosterApi(server, sample);
  await api.addPlayer(sample.seasonId, 12, 'Noa Weiss');
  await openSampleTeam(page, server.url, sample.coach);
  await addPlayerByHand(page, 'Eli', 'Stone', '#12');

  await expect(text(page, 'Number 12 is already taken')).toBeVisible();
  await expect(field(page, 'Last name')).toHaveValue('Stone');
  await expectAccessible(page);
  await queueEmptied(page);
  expect(await api.playersOf(sample.seasonId)).toHaveLength(21);
});

test('acceptance check 7: a viewer’s controls are disabled', async ({ page, server, sample }) => {
  await rosterApi(server, sample).makeAssistantViewer();
  await openSampleTeam(page, server.url, sample.assistant);
  await expect(button(page, 'Add player')).toBeDisabled();
  await expect(button(page, 'Import from season')).toBeDisabled();
  await swipe(page, rosterRow(page, '2 Ida Berg'), { dx: -200 });
  await rosterRow(page, '2 Ida Berg').tap();

  for (const label of ['First name', 'Last name', 'Jersey number', 'GP', '+/-', 'Notes'])
    await expect(field(page, label)).not.toBeEditable();
  await expect(field(page, 'Position')).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Right' })).toBeDisabled();
  for (const name of ['Save', 'Archive', 'Delete player'])
    await expect(button(page, name)).toBeDisabled();
  await expectAccessible(page);
});

test('players are added one after another, and 0 comes first', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Add player');
  await fillPlayer(page, ' Zoë ', 'D’Arcy', '00');
  await field(page, 'Position').selectOption('D');
  await tap(page, 'Add stats');
  await field(page, '+/-').fill('-3');
  await tap(page, 'Save and add another');
  await expect(field(page, 'First name')).toBeFocused();
  await expect(field(page, 'First name')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await fillPlayer(page, '明', '李', '0');
  await tap(page, 'Save');
  await expect(text(page, 'Number 0 is already taken')).toBeVisible();
  await field(page, 'Jersey number').fill(' 01 ');
  await tap(page, 'Save');

  await expect(rosterRows(page).nth(0)).toHaveAccessibleName(/^0 Zoë D’Arcy, D, .* −3$/);
  await expect(rosterRows(page).nth(1)).toHaveAccessibleName(/^1 明 李, D, .*PIM$/);
});

test('a save keeps what a colleague changed meanwhile', async ({ page, server, sample }) => {
  const api = rosterApi(server, sample);
  const path = `/players/${sample.slots.D1L}`;
  await openSampleTeam(page, server.url, sample.coach);
  await rosterRow(page, '2 Ida Berg').tap();
  await api.patch(path, { notes: 'Captain' });
  await expect(field(page, 'Notes')).toHaveValue('Captain');

  await field(page, 'G').fill('40');
  await api.patch(path, { lastName: 'Borg', stats: { A: 50 } });
  await expect(page.getByRole('heading', { name: '2 Ida Borg' })).toBeVisible();
  await tap(page, 'Save');
  await expect
    .poll(() => api.get(path))
    .toMatchObject({ lastName: 'Borg', notes: 'Captain', stats: { G: 40, A: 50 } });
});

test('a player deleted under an open editor leaves the typed text in view', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  await rosterRow(page, '2 Ida Berg').tap();
  await field(page, 'Notes').fill('Back in March');
  await rosterApi(server, sample).delete(`/players/${sample.slots.D1L}`);
  await expect(text(page, 'This player has been deleted.')).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('Back in March');
  await expect(button(page, 'Save')).toBeDisabled();
});

test('a swipe archives, and Undo restores the player’s lines too', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const slotsNow = async () => (await api.get(`/line-configs/${sample.lineConfigId}`)).slots;
  await openSampleTeam(page, server.url, sample.coach);
  await swipe(page, rosterRow(page, '3 Max Roy'), { dx: -60 });
  await swipe(page, rosterRow(page, '2 Ida Berg'), { dx: -200 });
  await expect(rosterRow(page, '2 Ida Berg')).toBeHidden();
  await expect.poll(slotsNow).toEqual({ ...sample.slots, D1L: null });

  await tap(page, 'Undo');
  await expect(rosterRow(page, '2 Ida Berg')).toBeVisible();
  await expect.poll(slotsNow).toEqual(sample.slots);
});

test('rows still scroll by touch, and a short mouse swipe opens nothing', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  const box = (await rosterRow(page, '2 Ida Berg').boundingBox())!;
  await gesturesMounted(page);
  await page.mouse.move(box.x + 250, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + 180, box.y + 20, { steps: 8 });
  await expect(text(page, 'Archive')).toBeVisible();
  await page.mouse.up();
  await expect(text(page, 'Archive')).toBeHidden();
  await expect(field(page, 'First name')).toBeHidden();

  await swipe(page, rosterRow(page, '9 Ana Novak'), { dy: -350 });
  await expect(rosterRow(page, '2 Ida Berg')).not.toBeInViewport();
  await expect(button(page, /^Archived/)).toHaveCount(0);
});

test('a swipe that starts on no row archives nobody', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  const swipeHeading = async () => {
    const { y } = (await rosterRow(page, '2 Ida Berg').boundingBox())!;
    const finger = await pointerOn(page);
    await finger.flick({ x: 340, y: y - 6 }, { x: 100, y: y - 6 });
    await finger.release();
  };
  await rosterRow(page, '3 Max Roy').tap();
  await tap(page, 'Close');
  await swipeHeading();
  await swipe(page, rosterRow(page, '3 Max Roy'), { dx: -60 });
  await swipeHeading();
  await swipe(page, rosterRow(page, '3 Max Roy'), { dy: 100 });
  await swipeHeading();

  await swipe(page, rosterRow(page, '2 Ida Berg'), { dx: -200 });
  await expect(rosterRows(page).first()).toHaveAccessibleName(/^3 Max Roy/);
});

test('a touch that stops a coasting list opens nothing', async ({ page, server, sample }) => {
  const api = rosterApi(server, sample);
  for (let jersey = 40; jersey < 90; jersey++)
    await api.addPlayer(sample.seasonId, jersey, `Extra Skater${jersey}`);
  await openSampleTeam(page, server.url, sample.coach);
  await expect.poll(() => rosterRows(page).count()).toBeGreaterThan(30);
  const devtools = await page.context().newCDPSession(page);
  // Each touch carries its own time, so a busy machine can't slow the flick.
  const startMs = Date.now() - 60;
  const touch = (type, ms, ...ys) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ys.map((y) => ({ x: 200, y })),
      timestamp: ms / 1000,
    });
  await touch('touchStart', startMs, 650);
  for (let step = 1; step <= 5; step++)
    await touch('touchMove', startMs + step * 10, 650 - step * 40);
  await touch('touchEnd', startMs + 55);
  await page.evaluate(() => new Promise((moved) => addEventListener('scroll', moved, true)));
  await touch('touchStart', Date.now(), 450);
  await touch('touchEnd', Date.now());
  await page.waitForTimeout(400);
  await expect(field(page, 'First name')).toBeHidden();

  await page.touchscreen.tap(200, 450);
  await expect(field(page, 'First name')).toBeVisible();
});

test('a player archived from the editor is restored under a free number', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  await rosterRow(page, '30 Elsa Lund').tap();
  await tap(page, 'Archive');
  await addPlayerByHand(page, 'Noa', 'Weiss', '30');
  await tap(page, 'Archived, 1');
  await expectAccessible(page);
  await tap(page, 'Restore Elsa Lund');

  await expect(text(page, /^Number 30 is already taken\..* 31 is free/)).toBeVisible();
  await field(page, 'Jersey number').fill('31');
  await tap(page, 'Restore');
  await expect(rosterRow(page, '31 Elsa Lund')).toBeVisible();
  await expect(button(page, /^Archived/)).toHaveCount(0);
});

test('deleting a player asks first', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await rosterRow(page, '2 Ida Berg').tap();
  await tap(page, 'Delete player');
  await tap(page, 'Cancel');
  await tap(page, 'Delete player');
  await tap(page, 'Delete');
  await expect(rosterRows(page).first()).toHaveAccessibleName(/^3 Max Roy/);
  await expect.poll(() => rosterApi(server, sample).playersOf(sample.seasonId)).toHaveLength(19);
});

test('Archive in the editor doesn’t save a taken number', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await rosterRow(page, '2 Ida Berg').tap();
  await field(page, 'Jersey number').fill('9');
  await tap(page, 'Archive');
  await expect(text(page, 'Number 9 is already taken')).toBeVisible();
  await field(page, 'Jersey number').fill('12');
  await tap(page, 'Archive');
  await expect
    .poll(() => rosterApi(server, sample).get(`/players/${sample.slots.D1L}`))
    .toMatchObject({ jersey: 12, archived: true });
});

test('a colleague’s new current season leaves the screen where the coach is working', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Add player');
  await fillPlayer(page, 'Eli', 'Stone', '0');
  await rosterApi(server, sample).addSeason('Spring', { isCurrent: true });
  await expect(text(page, 'Spring is now the current season')).toBeVisible();
  await tap(page, 'Save');
  await expect(rosterRow(page, '0 Eli Stone')).toBeVisible();
  await expect(button(page, /^Season .*, not the current one/)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Season Spring')).toBeVisible();
});

test('the longest name shows whole on a small phone', async ({ page, server, sample }) => {
  const name = `Jean-François ${'W'.repeat(60)}`;
  await rosterApi(server, sample).addPlayer(sample.seasonId, 0, name);
  await page.setViewportSize(SMALL_PHONE);
  await openSampleTeam(page, server.url, sample.coach);
  await expect(text(page, name)).toBeInViewport({ ratio: 1 });
});
