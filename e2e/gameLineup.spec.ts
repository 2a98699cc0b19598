import type { Page } from '@playwright/test';
import {
  button,
  expectAccessible,
  field,
  goBack,
  openTab,
  queueEmptied,
  tap,
  text,
} from './support/app';
import { expectOnIce, openTodaysGame } from './support/bench';
import { drag, drawer, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';
import { presenceOf, shownLines } from './support/lines';
import { apiAs } from './support/staff';

const onPage = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

async function markAbsent(page: Page, ...jerseys: number[]) {
  await tap(page, /^Who’s here/);
  for (const jersey of jerseys) await presenceOf(page, jersey).tap();
}

async function callUp(page: Page, group: string, jersey: number, name: string) {
  await tap(page, `Call up: ${group}`);
  await field(page, 'Jersey number').fill(String(jersey));
  await field(page, 'Name').fill(name);
  await tap(page, 'Add call-up');
}

test('the absent leave open spots in the editor, in Fill and in the shared text', async ({
  page,
  context,
  server,
  sample,
}) => {
  await context.grantPermissions(['clipboard-read']);
  await apiAs(server, sample.coach).patch(`/line-configs/${sample.lineConfigId}`, {
    slots: { F4LW: null, F4C: null },
  });
  await openTodaysGame(page, server.url, sample.coach);
  await markAbsent(page, 9, 10);
  await expect(onPage(page, 'Spare: 16 Jan Kowal')).toBeAttached();
  await tap(page, 'Edit lines');
  await expect(slot(page, 'F1LW')).toHaveAccessibleName('Line 1 left wing: empty');
  await expect(spare(page, 10)).toHaveCount(0);
  await expectAccessible(page);

  await drag(page, slot(page, 'F2LW'), slot(page, 'F1LW'));
  await drag(page, slot(page, 'D3R'), drawer(page));
  await tap(page, 'Share lines');
  await expect(text(page, /^Copied/)).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain('Line 2: (LW open) – #19 Chen');
  expect(shared).toContain('SPARES\n#7 Kane\n#16 Kowal\n');
  expect(shared).not.toMatch(/Novak|Singh/);

  await tap(page, 'Fill empty slots');
  await expect.poll(() => shownLines(page)).toMatchObject({ F2LW: 16, D3R: 7 });
  await expect(slot(page, 'F4C')).toHaveAccessibleName('Line 4 centre: empty');
  await tap(page, 'Undo');
  await goBack(page);
  await presenceOf(page, 9).tap();
  await expect(onPage(page, 'Line 2 left wing: 9 Ana Novak')).toBeAttached();
});

test('a call-up wears an absent player’s number in one game, and comes again in one tap', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.coach);
  await openTodaysGame(page, server.url, sample.coach);
  await markAbsent(page, 2, 5);
  await callUp(page, 'Defence', 4, 'Bo');
  await expect(text(page, 'Number 4 is already taken')).toBeVisible();
  await field(page, 'Jersey number').fill('5');
  await tap(page, 'Add call-up');
  await expect(onPage(page, 'Pair 2 left defence: 5 Bo')).toBeAttached();
  await queueEmptied(page);
  const roster = await api.get(`/players?seasonId=${sample.seasonId}`);
  expect(new Set(roster.map(({ jersey }) => jersey)).size).toBe(21);
  expect((await api.get(`/line-configs/${sample.lineConfigId}`)).slots).toEqual(sample.slots);

  await goBack(page);
  await tap(page, /at Lynx/);
  await tap(page, /^Who’s here.*All 20 here/);
  await tap(page, 'Call up: Defence');
  await tap(page, 'Call up 99 Bo again');
  await expect(onPage(page, 'Spare: 99 Bo')).toBeAttached();

  await goBack(page);
  await openTab(page, 'Lines');
  await tap(page, /^Game lines/);
  await expect(text(page, /^Everyone is placed/)).toBeVisible();
});

test('a game’s page and its bench show the same call-ups and swaps', async ({
  page,
  server,
  sample,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await markAbsent(page, 2, 4);
  await callUp(page, 'Defence', 44, 'Kim Aalto');
  await tap(page, 'Start game mode');
  await tap(page, 'Players');
  await callUp(page, 'Defence', 45, 'Noa Weiss');
  await goBack(page);
  await expect(onPage(page, 'Pair 1 right defence: 45 Noa Weiss')).toBeAttached();
  await tap(page, 'Edit lines');
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  await goBack(page);
  await tap(page, 'Start game mode');
  await expectOnIce(page, [9, 19, 21, 44, 45, 30]);
});

test('a game with no lines makes them from who is here, and they follow the game', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.coach);
  await api.patch(`/games/${sample.todayGameId}`, { lineConfigId: null });
  await openTodaysGame(page, server.url, sample.coach);
  await markAbsent(page, 30);
  await tap(page, 'Make lines from who’s here');
  await expect(onPage(page, 'Starter goalie: 35 Jun Park')).toBeAttached();
  await expect(button(page, 'Start game mode')).toBeEnabled();
  await queueEmptied(page);

  await api.patch(`/games/${sample.todayGameId}`, {
    opponent: 'Owls',
    startsAt: '2040-03-04T18:00:00Z',
  });
  await expect(text(page, 'vs Owls, Mar 4, 2040')).toBeAttached();
});

test('a setting that a colleague changes while the sheet is open stays', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.assistant);
  const path = `/games/${sample.todayGameId}`;
  await openTodaysGame(page, server.url, sample.coach);
  await tap(page, 'Change game settings');
  await api.patch(path, { settings: { periodsSec: [900, 900] } });
  await expect(page.getByText(/^2 × 15/)).toBeAttached();
  await page.context().setOffline(true);
  await api.patch(path, { settings: { rotation: 'pool' } });
  await page.getByRole('combobox', { name: 'Shift length' }).selectOption('1:30');
  await tap(page, 'Save settings');
  await page.context().setOffline(false);
  await queueEmptied(page);
  expect((await api.get(path)).format).toMatchObject({
    periodsSec: [900, 900],
    rotation: 'pool',
    shiftSec: 90,
  });
});

test('a game with a score keeps its lines, and the only game that uses them edits a copy', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.coach);
  const path = `/line-configs/${sample.practiceLinesId}`;
  await api.patch(`/games/${sample.todayGameId}`, {
    lineConfigId: sample.practiceLinesId,
    scoreFor: 3,
    scoreAgainst: 1,
  });
  await api.patch(path, { slots: { F1LW: sample.slots.F4LW } });
  const { slots } = await api.get(path);
  await openTodaysGame(page, server.url, sample.coach);
  await expect(onPage(page, 'Line 1 left wing: 9 Ana Novak')).toBeAttached();

  await tap(page, 'Edit lines');
  await drag(page, slot(page, 'F1LW'), slot(page, 'F2LW'));
  await goBack(page);
  await queueEmptied(page);
  await expect(onPage(page, 'Line 2 left wing: 9 Ana Novak')).toBeAttached();
  expect((await api.get(path)).slots).toEqual(slots);
});
