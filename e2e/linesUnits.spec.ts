import { clientOf } from '../apps/api/test/support/client';
import { expectAccessible, field, goBack, openTab, queueEmptied, tap, text } from './support/app';
import { openTodaysGame } from './support/bench';
import { drag, drawer, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';
import { expectChanges, openLines, PRACTICE, shownLines } from './support/lines';

const skater = (page, jersey) =>
  page.getByRole('button', { name: new RegExp(`^(Skater|In a unit): ${jersey} `) });

test('units are dragged, swapped, traded and undone as lines are', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await openTab(page, 'Power play');
  const expectUnits = (units) => expect.poll(() => shownLines(page)).toEqual(units);
  await drag(page, skater(page, 2), slot(page, 'PP1D1'));
  await drag(page, skater(page, 3), slot(page, 'PP1D2'));
  await drag(page, skater(page, 2), slot(page, 'PP2F1'));
  await drag(page, slot(page, 'PP1D1'), slot(page, 'PP1D2'));
  await expectUnits({ PP1D1: 3, PP1D2: 2, PP2F1: 2 });
  await drag(page, page.getByTestId('line-PP1'), page.getByTestId('line-PP2'));
  await drag(page, slot(page, 'PP2D2'), drawer(page));
  await expectUnits({ PP2D1: 3, PP1F1: 2 });
  await slot(page, 'PP1F2').tap();
  await tap(page, /^17 Léo/);
  await expectAccessible(page);

  await openTab(page, 'Even strength');
  await expectChanges(page, {});
  await tap(page, 'Undo');
  await expectUnits({ PP2D1: 3, PP1F1: 2 });
  await queueEmptied(page);
  const api = clientOf(server.url, sample.coach.token);
  const { units } = await api.get(`/line-configs/${sample.practiceLinesId}`);
  expect(units).toEqual({ PP2D1: sample.slots.D3L, PP1F1: sample.slots.D1L });

  await goBack(page);
  await tap(page, `Options for ${PRACTICE}`);
  await tap(page, 'Duplicate');
  await tap(page, new RegExp(`^${PRACTICE} copy`));
  await openTab(page, 'Power play');
  await expectUnits({ PP2D1: 3, PP1F1: 2 });
});

test('a call-up joins the drawer, and Fill can place them out of position', async ({
  page,
  server,
  sample,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await tap(page, 'Edit lines');
  await clientOf(server.url, sample.coach.token).delete(`/players/${sample.slots.D3R}`);
  await tap(page, 'Add a call-up');
  await field(page, 'Jersey number').fill('44');
  await field(page, 'Name').fill('Noa Fortin');
  await tap(page, 'Add call-up');
  await expect(spare(page, 44)).toBeVisible();
  await tap(page, 'Fill empty slots');
  await tap(page, 'Place everyone');
  await expect(slot(page, 'D3R')).toHaveAccessibleName(/44 Noa Fortin, off position/);
});

test('Share gives the lines as text', async ({ page, context, server, sample }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLines(page, server.url, sample.coach);
  await tap(page, 'Share lines');
  await expect(text(page, /^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Line 1: #9 Novak – #17 Tremblay – #27 Russo',
  );
});
