import type { Entry } from '@hlm/shared';
import { randomUUID } from 'node:crypto';
import { button, expectAccessible, goBack, tap, text } from './support/app';
import { expectSummaryRow, openBench, openTodaysGame, sendLine, wait } from './support/bench';
import { expect, test } from './support/fixtures';
import { sharedBy, uploadGame } from './support/games';
import { scrollDownTo } from './support/lists';
import { apiAs } from './support/staff';

const changesDefence = (entry: Entry) =>
  entry.type === 'change' && entry.taps.some((each) => each.type === 'ice' && each.onIce.D);

async function openSummary(page, server, sample) {
  await openTodaysGame(page, server.url, sample.coach);
  await tap(page, 'Ice time summary');
}

async function openSeason(page) {
  await goBack(page);
  await goBack(page);
  await tap(page, 'Season ice time');
}

test('a door that hasn’t arrived is named in every table and text, and nobody is behind for it', async ({
  page,
  server,
  sample,
}) => {
  await uploadGame(server, sample, ([opening, ...rest]) => [
    opening,
    { ...opening, type: 'claim', duties: ['D'], id: randomUUID(), deviceId: 'door', serial: 1 },
    ...rest.filter((entry) => !changesDefence(entry)),
  ]);
  await openSummary(page, server, sample);
  const note = 'Partial: no record of the defence has arrived for the whole game.';
  await expect(text(page, note)).toBeVisible();
  await expect(button(page, /^(2|3|4|5|6|7) .*: 0:00, .*, no shift recorded$/)).toHaveCount(6);
  const summary = await sharedBy(page, 'Share');
  expect(summary).toContain(note);
  expect(summary).toMatch(/\nDefence\n(\d .*: no shift recorded\n){6}/);

  await openSeason(page);
  const missing = 'vs Hawks: no record of the defence for 60:00';
  await expect(page.getByText(missing)).toBeVisible();
  await expectAccessible(page);
  await scrollDownTo(button(page, /^7 /));
  await tap(page, /^7 .*: 1 game and 1 partly recorded game, average/);
  expect(await sharedBy(page, 'Share these games')).toContain(missing);
});

test('a game tracked for one period counts as part of one in the season', async ({
  page,
  server,
  sample,
}) => {
  await uploadGame(server, sample, (entries) => {
    const horn = entries.findIndex(({ type }) => type === 'next');
    return [...entries.slice(0, horn), { ...entries[horn], type: 'end' }];
  });
  await openSummary(page, server, sample);
  await expect(text(page, 'Partial: the recording ends after the 1st period.')).toBeVisible();
  await expect(button(page, 'The next period began here')).toBeHidden();
  await openSeason(page);
  await expect(page.getByText('vs Hawks: no record of 40:00 of the game.')).toBeVisible();
});

test('the summary offers the period for which Next period was never tapped', async ({
  page,
  server,
  sample,
}) => {
  await uploadGame(server, sample, (entries) => {
    const forgotten = entries.findLast(({ type }) => type === 'next');
    return entries
      .filter((entry) => entry !== forgotten)
      .map((entry) => (entry.type === 'end' ? { ...entry, finish: 'fit' } : entry));
  });
  await openSummary(page, server, sample);
  await expect(page.getByTestId('figure-Played')).toHaveText('40:00');
  await expectAccessible(page);
  await tap(page, 'The next period began here');
  await expect(page.getByTestId('figure-Played')).toHaveText('60:00');
  await expect(page.getByText(/Partial|is missing/)).toBeHidden();
  await tap(page, 'Changes');
  await tap(page, 'Undo next period');
  await expect(page.getByRole('tab', { name: '3rd period' })).toBeHidden();
});

test('entries sent under a colleague’s name show both names', async ({ page, server, sample }) => {
  await uploadGame(server, sample, (entries) => entries, sample.assistant);
  const both = `Entered as Sam Rivera, sent by ${sample.assistant.user.displayName}.`;
  await openSummary(page, server, sample);
  await expect(text(page, `Recorded by Sam Rivera. ${both}`)).toBeVisible();
  await tap(page, 'Changes');
  await expect(page.getByTestId('period-event').first()).toContainText(both);
});

test('Discard takes this device’s part or the whole game, and either is restored', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.assistant);
  const gameId = sample.todayGameId;
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 40);
  await sendLine(page, 'F2');
  await page.clock.resume();
  await expect.poll(async () => (await api.get(`/games/${gameId}`)).status).toBe('live');
  await goBack(page);

  // The phone dies, and a colleague records half a minute more.
  const { sessionId } = await api.get(`/games/${gameId}`);
  const now = await page.evaluate(() => Date.now());
  const author = { sessionId, userId: sample.assistant.user.id, deviceId: 'colleague', serial: 9 };
  const { F3LW, F3C, F3RW } = sample.slots;
  const entries = [
    { type: 'claim', duties: ['clock', 'F', 'D'] },
    { type: 'change', taps: [{ type: 'ice', onIce: { F: [F3LW, F3C, F3RW] } }] },
    { type: 'end', at: now + 30_002 },
  ].map((action, index) => ({ ...author, id: randomUUID(), at: now + index, ...action }));
  await wait(page, 31);
  await api.put(`/sessions/${sessionId}`, { gameId, entries });

  const expectTimes = async (own: string) => {
    await tap(page, 'Ice time summary');
    await expectSummaryRow(page, 9, own);
    await expectSummaryRow(page, 14, '0:3[01], 1 shift');
    await goBack(page);
  };
  await expectTimes('0:40');
  await tap(page, 'Discard recording');
  await expectAccessible(page);
  await tap(page, 'Discard this device’s part');
  await expectTimes('0:00');
  await tap(page, 'Restore Sam Rivera’s part');
  await tap(page, 'Discard recording');
  await tap(page, 'Discard the whole game');
  await expect(button(page, 'Start game mode')).toBeVisible();
  await tap(page, 'Restore recording');
  await expectTimes('0:40');
});
