import { field, openSampleTeam, tap, text } from './support/app';
import { TABLET } from './support/browser';
import { centreOf, pointerOn } from './support/drag';
import { expect, test } from './support/fixtures';

async function pullHandle(page, distance: number) {
  const finger = await pointerOn(page);
  const { x, y } = await centreOf(page.getByTestId('sheet-handle'));
  await finger.press({ x, y });
  await finger.moveTo({ x, y: y + distance });
  await expect
    .poll(() => centreOf(page.getByTestId('sheet-handle')))
    .toEqual({ x, y: y + distance });
  await finger.release();
}

test.beforeEach(async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Add player');
});

test('a sheet follows its handle, and closes only after a long pull', async ({ page }) => {
  await pullHandle(page, 40);
  await expect(page.getByRole('dialog', { name: 'New player' })).toBeVisible();
  await pullHandle(page, 160);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('typed text outlasts a pull of the handle, and a turn into a dialog', async ({ page }) => {
  await field(page, 'First name').pressSequentially('Aa');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('nn');
  await pullHandle(page, 160);
  await expect(text(page, 'Discard your changes?')).toBeVisible();
  await tap(page, 'Keep editing');
  await page.setViewportSize(TABLET);
  await expect(field(page, 'First name')).toHaveValue('Anna');
});
