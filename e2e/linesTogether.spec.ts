import { clientOf } from '../apps/api/test/support/client';
import {
  button,
  goBack,
  openSampleTeam,
  expectAccessible,
  queueEmptied,
  readyForOffline,
  tap,
  text,
} from './support/app';
import { drag, drawer, pointerOn, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';
import { expectChanges, goOffline, openLines } from './support/lines';

const colleagueSets = ({ url }, { assistant, practiceLinesId }, slots) =>
  clientOf(url, assistant.token).patch(`/line-configs/${practiceLinesId}`, { slots });

test('acceptance check 6: a second account sees a slot change within 3 s', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const other = await newDevice();
  await openLines(page, server.url, sample.coach);
  await openLines(other, server.url, sample.assistant);
  await Promise.all([
    expect(other.getByTestId('lit-F3C')).toBeVisible(),
    expect(text(other, 'Updated by Sam Rivera')).toBeVisible(),
    drag(page, slot(page, 'F1C'), slot(page, 'F3C')).then(() =>
      expect(slot(other, 'F3C')).toContainText('Tremblay', { timeout: 3000 }),
    ),
  ]);
  await queueEmptied(page);
  expect(
    await text(page, /^Updated by/)
      .or(page.getByTestId(/^lit-/))
      .count(),
  ).toBe(0);
  await expect(other.getByTestId(/^lit-/)).toHaveCount(0);
});

test('a colleague’s change to the very player being dragged leaves the drag whole', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  const hand = await pointerOn(page);
  await hand.lift(slot(page, 'F1C'));
  await hand.moveTo(slot(page, 'F3C'));
  await colleagueSets(server, sample, { F4C: sample.slots.F1C });
  await expectChanges(page, { F1C: null, F4C: 17 });
  await hand.moveTo(slot(page, 'F2C'));
  await hand.release();
  await expectChanges(page, { F1C: null, F2C: 17, F4C: 19 });

  await hand.lift(spare(page, 3));
  await hand.moveTo(slot(page, 'D2R'));
  await colleagueSets(server, sample, { D3L: sample.slots.D3L });
  await expect(slot(page, 'D3L')).toHaveAccessibleName(/Max Roy/);
  await hand.moveTo(slot(page, 'D2L'));
  await hand.release();
  await expectChanges(page, { F1C: null, F2C: 17, F4C: 19, D2L: 3 });

  await hand.lift(spare(page, 5));
  await hand.moveTo(slot(page, 'D2L'));
  await clientOf(server.url, sample.assistant.token).delete(`/players/${sample.slots.D2L}`);
  await expect(page.getByTestId('lifted')).toHaveCount(0);
  await hand.release();
  await drag(page, spare(page, 6), slot(page, 'D2R'));
  await expectChanges(page, { F1C: null, F2C: 17, F4C: 19, D2L: 3, D2R: 6 });
});

test('Undo reverses my change and never a colleague’s', async ({ page, server, sample }) => {
  await openLines(page, server.url, sample.coach);
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  await drag(page, slot(page, 'D1L'), slot(page, 'D2L'));
  await queueEmptied(page);
  await colleagueSets(server, sample, { F2C: sample.slots.F3C });
  await expect(text(page, 'Updated by Alex Morgan')).toBeVisible();
  await tap(page, 'Undo');
  await expectChanges(page, { F1C: 19, F2C: 8 });
  await tap(page, 'Undo');
  await expect(text(page, /^Not undone/)).toBeVisible();
  await expectChanges(page, { F1C: 19, F2C: 8 });
});

test('two offline devices that place the same player agree once they reconnect', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const other = await newDevice();
  await openLines(page, server.url, sample.coach);
  await openLines(other, server.url, sample.assistant);
  await readyForOffline(page);
  for (const device of [page, other]) await device.context().setOffline(true);
  server.switchboard.dropSockets();
  for (const device of [page, other]) await expect(text(device, /^Offline/)).toBeVisible();

  await drag(page, spare(page, 8), slot(page, 'F3C'));
  await drag(page, slot(page, 'D1L'), drawer(page));
  await drag(other, spare(other, 8), slot(other, 'F4C'));
  await drag(other, spare(other, 5), slot(other, 'D2L'));
  await page.reload();
  await expectChanges(page, { F3C: 8, D1L: null });
  await expect(text(page, 'On device')).toBeVisible();

  for (const device of [page, other]) {
    await device.context().setOffline(false);
    await queueEmptied(device);
  }
  for (const device of [page, other]) await expectChanges(device, { F4C: 8, D1L: null, D2L: 5 });
});

test('the editor follows a change of role, and a deletion', async ({ page, server, sample }) => {
  await openLines(page, server.url, sample.assistant);
  const owner = clientOf(server.url, sample.coach.token);
  const members = await owner.get(`/memberships?teamId=${sample.teamId}`);
  const { id } = members.find(({ role }) => role === 'editor');
  const hand = await pointerOn(page);
  await hand.lift(slot(page, 'F1C'));
  await hand.moveTo(slot(page, 'F3C'));
  await owner.patch(`/memberships/${id}`, { role: 'viewer' });
  await expect(text(page, 'View only')).toBeVisible();
  await hand.release();
  await expect(page.getByTestId('lifted')).toHaveCount(0);

  await hand.flick(slot(page, 'F1LW'), slot(page, 'F1RW'));
  // Let go at speed, it would be a fling, and the browser would spend the next tap stopping it.
  await page.waitForTimeout(200);
  await hand.release();
  await expectChanges(page, {});
  await expect(slot(page, 'F3C')).toBeDisabled();
  await expect(button(page, /^(Undo|Fill empty slots|Move Line 1)$/)).toHaveCount(0);
  await expectAccessible(page);
  await slot(page, 'F1C').tap();
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Move to…')).toHaveCount(0);

  await owner.delete(`/line-configs/${sample.practiceLinesId}`);
  await tap(page, 'Go back');
  await expect(button(page, /^Game lines/)).toBeVisible();
  await expect(button(page, /^(New lines|Options for .*)$/)).toHaveCount(0);
});

test('a colleague is named after a reconnect, also under my own waiting moves', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await goOffline(page, server);
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  await colleagueSets(server, sample, { F1C: null, F3C: sample.slots.F1C, G1: null });
  await page.context().setOffline(false);
  await expect(text(page, 'Updated by Alex Morgan')).toBeVisible();
  await expectChanges(page, { F1C: 19, F2C: 17, G1: null });

  await goBack(page);
  await expect(button(page, /^Power play practice/)).toContainText('by Sam Rivera');
  await colleagueSets(server, sample, { D1L: null });
  await expect(button(page, /^Power play practice/)).toContainText('by Alex Morgan');
});

test('moves in lines that a colleague deleted are one card, and can be kept as a copy', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await goOffline(page, server);
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  await drag(page, spare(page, 3), slot(page, 'D2L'));
  await drag(page, slot(page, 'G1'), drawer(page));
  await clientOf(server.url, sample.assistant.token).delete(
    `/line-configs/${sample.practiceLinesId}`,
  );
  await page.context().setOffline(false);
  await tap(page, /1 change didn’t sync/);
  await tap(page, 'Keep as a copy: Move players in the lines “Power play practice”');
  await queueEmptied(page);
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Power play practice copy' })).toBeVisible();
  await expectChanges(page, { F1C: 19, F2C: 17, D2L: 3, G1: null });
  await expect(text(page, 'Saved')).toBeVisible();
});

test('the tag doesn’t say Saved for a move that was set aside', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.assistant);
  await goOffline(page, server);
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  const owner = clientOf(server.url, sample.coach.token);
  const members = await owner.get(`/memberships?teamId=${sample.teamId}`);
  const path = `/memberships/${members.find(({ role }) => role === 'editor').id}`;
  await owner.patch(path, { role: 'viewer' });
  await page.context().setOffline(false);
  await expect(button(page, /1 change didn’t sync/)).toBeVisible();
  await owner.patch(path, { role: 'editor' });
  await expect(text(page, 'Not saved')).toBeVisible();
});

test('the editor says when its changes won’t reach a live game', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  await openLines(page, server.url, sample.assistant, 'Game lines');
  const bench = await newDevice();
  await openSampleTeam(bench, server.url, sample.coach, 'Schedule');
  await tap(bench, /Hawks/);
  await tap(bench, 'Start game mode');
  await tap(bench, /^Start( the)?( clock)?$/);
  await expect(text(page, /won’t reach the bench of the live Hawks game/)).toBeVisible();
});

test('a colleague who edited while the editor was closed is named once, on opening it', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Lines');
  await colleagueSets(server, sample, { D1L: null });
  await tap(page, /^Power play practice.*by Alex Morgan/);
  await expect(text(page, 'Updated by Alex Morgan')).toBeVisible();
  await goBack(page);
  await expect(text(page, 'Updated by Alex Morgan')).toBeHidden({ timeout: 10_000 });
  await tap(page, /^Power play practice/);
  await expectChanges(page, { D1L: null });
  expect(await text(page, /^Updated by/).count()).toBe(0);
});
