import { readFileSync } from 'node:fs';
import { SAMPLE_PLAYERS } from '../apps/api/src/demo/samplePlayers';
import { clientOf } from '../apps/api/test/support/client';
import {
  button,
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  queueEmptied,
  readyForOffline,
  tap,
  text,
} from './support/app';
import { SMALL_PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { importRow, pasteList, rosterApi, rosterRow, rosterRows } from './support/roster';

const SPREADSHEET = readFileSync(
  `${__dirname}/../packages/shared/test/fixtures/pasted/spreadsheet.tsv`,
  'utf8',
);

test('a new coach has a running clock and 17 players in lines within 20 taps, and types no player', async ({
  page,
  server,
}) => {
  const coach = { email: 'coach@example.com', password: 'a long password' };
  const ofPosition = (positions: string[], count: number) =>
    SAMPLE_PLAYERS.filter(({ fields }) => positions.includes(fields.position)).slice(0, count);
  const list = [
    ...ofPosition(['LW', 'C', 'RW'], 9),
    ...ofPosition(['D'], 6),
    ...ofPosition(['G'], 2),
  ]
    .map(({ fields: p }) => `#${p.jersey} ${p.firstName} ${p.lastName} (${p.position})`)
    .join('\n');
  await page.addInitScript(`window.taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  async function type(label: string, typed: string) {
    const box = field(page, label);
    if (!(await box.evaluate((input) => input === document.activeElement))) await box.tap();
    await page.keyboard.type(typed);
  }

  await page.goto(server.url);
  await tap(page, 'Create an account');
  await type('Your name', 'Sam Rivera');
  await type('Email', coach.email);
  await type('Password', coach.password);
  await tap(page, 'Create account');
  await tap(page, 'Create your first team');
  await type('Team name', 'Otters U12');
  await tap(page, 'Create team');
  await tap(page, 'Paste a list');
  // On a phone, one touch brings up the field's menu and another chooses Paste.
  await field(page, 'Your list').tap();
  await field(page, 'Your list').tap();
  await page.keyboard.insertText(`Hi all, here is our team!\n\n${list}`);
  await tap(page, 'Import 17 players');
  await tap(page, 'Add first game');
  await type('Opponent', 'Hawks');
  await tap(page, 'Save game');
  await tap(page, 'Make lines from who’s here');
  await tap(page, 'Start game mode');
  await tap(page, 'Start clock');
  await expect(button(page, 'Pause clock')).toBeVisible();
  const taps = await page.evaluate('taps');
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThanOrEqual(20);

  const api = clientOf(server.url, (await clientOf(server.url).post('/auth/login', coach)).token);
  await expect
    .poll(async () => {
      const [team] = await api.get('/teams');
      const { games } = await api.get(`/teams/${team.id}/snapshot`);
      const [session] = games[0] ? await api.get(`/games/${games[0].id}/sessions`) : [];
      return Object.values(session?.bench.slots ?? {}).filter(Boolean);
    })
    .toHaveLength(17);
});

test('offline, a spreadsheet becomes the roster, and its private columns go nowhere', async ({
  page,
  context,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { intoId } = await api.addSeasonPair(3);
  await openSampleTeam(page, server.url, sample.coach);
  await readyForOffline(page);
  await context.setOffline(true);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));
  await pasteList(page, SPREADSHEET);
  await expectAccessible(page);
  await tap(page, 'Import 4 players');
  await expect(rosterRows(page)).toHaveText([/^4Noah/, /^9Maëlle/, /^17Mary-Kate/, /^31Sam/]);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));

  await context.setOffline(false);
  await queueEmptied(page);
  expect(await api.playersOf(intoId)).toHaveLength(4);
  for (const kept of [stored, sent.join()]) {
    expect(kept).toContain('St. Pierre');
    expect(kept).not.toMatch(/example\.test|2014-|Otters/);
  }

  await tap(page, 'Import from season');
  await pasteList(page, `${SPREADSHEET}22\tBo\tLi\tC`);
  await expect(text(page, 'Already imported')).toHaveCount(4);
  await tap(page, 'Import 1 player');
  await expect(rosterRows(page)).toHaveCount(5);
});

test('a list’s faults and guesses are put right on their rows', async ({
  page,
  server,
  sample,
}) => {
  await rosterApi(server, sample).addSeasonPair(3);
  await page.setViewportSize(SMALL_PHONE);
  await openSampleTeam(page, server.url, sample.coach);
  const remark = 'Hi all <img src=x onerror=alert(1)>';
  await pasteList(page, `Eli Fox\n${remark}\n4 Ida Berg D\n4 Max Roy D\n104 Jun Park C\n8 Bo C`);
  await expect(button(page, 'Import 4 players')).toBeDisabled();
  await expect(importRow(page, '8 Bo ?')).toContainText('Last name is required');
  await expect(importRow(page, '104 Jun Park')).toContainText('from 0 to 99');
  await expect(text(page, remark)).toBeVisible();

  await tap(page, 'Use 5 for Max Roy');
  await field(page, 'New number for Jun Park').fill('14');
  await field(page, 'Last name of number 8').pressSequentially('Li');
  await tap(page, 'Add as player: Eli Fox');
  await expect(importRow(page, '1 Eli Fox')).toContainText('Number and position guessed');
  await tap(page, 'Correct Eli Fox');
  await page.getByRole('radio', { name: 'G', exact: true }).tap();
  await expectAccessible(page);

  await goBack(page);
  await expect(text(page, 'Discard this list?')).toBeVisible();
  await tap(page, 'Keep editing');
  await tap(page, 'Import 5 players');
  await expect(rosterRows(page)).toHaveText([/^1Eli FoxG/, /^4Ida/, /^5Max/, /^8Bo Li/, /^14Jun/]);

  await tap(page, 'Import from season');
  await pasteList(page, 'x'.repeat(100_001));
  await expect(text(page, 'The limit is 100 KB of pasted text')).toBeVisible();
});

test('a row asks whether a near name with the same number is the same child', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { fromId, intoId } = await api.addSeasonPair(0);
  await api.addPlayer(fromId, 11, 'Mike Smith');
  await api.addPlayer(fromId, 12, 'Ana Roy');
  await api.addPlayer(intoId, 11, 'Michael Smith');
  await api.addPlayer(intoId, 12, 'Max Roy');
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Import from season');
  await expect(importRow(page, '11 Mike Smith')).toContainText('Is this 11 Michael Smith?');
  await expect(button(page, 'Import 2 players')).toBeDisabled();
  await expectAccessible(page);

  await tap(page, 'Yes, Mike Smith is Michael Smith');
  await tap(page, 'No, Ana Roy is not Max Roy');
  await tap(page, 'Use 13 for Ana Roy');
  await tap(page, 'All');
  await expect(importRow(page, '11 Mike Smith')).toContainText('Same player as 11 Michael Smith');
  await tap(page, 'Import 1 player');
  await expect(rosterRow(page, '13 Ana Roy')).toBeVisible();
  await queueEmptied(page);
  await expect(rosterRows(page)).toHaveCount(3);
  await expect(button(page, /to check/)).toHaveCount(0);
});

test('a roster of archived players says where they are', async ({ page, server, sample }) => {
  const api = rosterApi(server, sample);
  const { intoId } = await api.addSeasonPair(0);
  await api.addPlayer(intoId, 4, 'Ida Berg', { archived: true });
  await openSampleTeam(page, server.url, sample.coach);
  await expect(text(page, 'Everyone is archived')).toBeVisible();
  await expect(button(page, 'Archived, 1')).toBeVisible();
});
