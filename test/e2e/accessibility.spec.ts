import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { visitAllScreens } from '@/test/e2e/support/all-screens';
import { test } from '@/test/e2e/support/fixtures';
import { createHousehold } from '@/test/e2e/support/flows';
import { listBrokenWords, listClippedText, listSmallTargets } from '@/test/e2e/support/layout-checks';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ALL_SCREENS_TIMEOUT_MS = 600_000;

for (const locale of ['ko-KR', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale, contextOptions: { reducedMotion: 'reduce' } });
    test.describe.configure({ timeout: ALL_SCREENS_TIMEOUT_MS });

    test('every screen and sheet meets WCAG 2.2 AA, with targets of 48 or more', async ({ app, page }) => {
      await visitAllScreens(app, async (name) => {
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(listSmallTargets), name).toEqual([]);
      });
    });

    test('all text is whole at 320 wide and twice the text size', async ({ app, page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await app.launch('/settings');
      await app.selectOption('settings.textSizes.largest');
      await visitAllScreens(app, async (name) => {
        await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
        expect.soft(await page.evaluate(listClippedText), name).toEqual([]);
        expect.soft(await page.evaluate(listBrokenWords), name).toEqual([]);
        expect.soft(await page.locator('body').innerText(), name).not.toMatch(/\{\{|undefined|NaN/);
      });
    });
  });
}

test('the main path works by keyboard alone', async ({ app, page }) => {
  async function tabTo(locator) {
    await locator.waitFor();
    for (
      let count = 0;
      count < 60 && !(await locator.evaluate((element) => element === document.activeElement));
      count += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(locator).toBeFocused();
  }
  async function activateControl(role, name) {
    const control = page.getByRole(role, { name });
    await tabTo(control);
    await expect(control).not.toHaveCSS('pointer-events', 'none');
    await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
  }

  await app.launch();
  await activateControl('button', 'Create household profile');
  await activateControl('radio', '1 person');
  await activateControl('radio', 'Seoul');
  await activateControl('button', 'Next');
  await tabTo(app.getInput('field.publicTransfer.label'));
  await page.keyboard.type('350000');
  await activateControl('radio', 'Basic Pension');
  await activateControl('button', 'Next');
  await activateControl('radio', 'Living rent-free');
  await activateControl('button', 'Next');
  await activateControl('button', 'Next');
  await activateControl('button', 'Save');
  await activateControl('button', 'Save result');
  await expect(page.getByRole('alert')).toContainText('Result saved');
});

test('a sheet takes the focus, closes on Escape and gives the focus back', async ({ app, page }) => {
  await createHousehold(app, { earnings: { earned: '100만' }, group: 'youth' });
  const row = app.getButton('component.earnedIncome');
  await row.press('Enter');
  await expect(page.getByRole('dialog')).toContainText(
    /₩1,000,000 less ₩600,000 and 30%.*INCOME-WORK.*105–106 \(2026\)/,
  );
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(row).toBeFocused();
});

test('a sheet that is taller than the screen opens at its title', async ({ app, page }) => {
  await createHousehold(app, { assets: { financial: '400만', debts: '100만' } });
  await page.setViewportSize({ width: 360, height: 480 });
  await app.pressButton('component.assetConversion');
  const title = page.getByRole('dialog').getByRole('heading');
  await expect(title).toBeFocused();
  await expect(title).toBeInViewport({ ratio: 1 });
});

for (const [reducedMotion, isAnimated] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with reduced motion set to ${reducedMotion}, margin bars animate: ${isAnimated}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.launch('/compare');
    await app.selectOption('format.people', { count: 1 });
    await page.clock.pauseAt(new Date('2027-01-07T11:00:00+09:00'));
    await app.fillInput('result.recognizedIncome', '900만');
    const fill = app.getCard('Livelihood').locator('[style*="scaleX"]');
    await expect(async () => {
      await page.clock.runFor(50);
      expect(await fill.getAttribute('style')).not.toContain('scaleX(0)');
    }).toPass();
    await expect(fill).toHaveAttribute('style', isAnimated ? /scaleX\(0\./ : /scaleX\(1\)/);
  });
}
