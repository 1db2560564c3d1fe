import { expect } from '@playwright/test';

import { test } from '@/test/e2e/support/fixtures';
import { createHousehold } from '@/test/e2e/support/flows';

test('a tap in the middle of the chart selects half of its highest wage', async ({ app, page }) => {
  await createHousehold(app);
  await app.pressButton('tool.whatIf.title');
  const chart = page.getByRole('img', { name: 'A chart of wage' });
  await expect(chart).toContainText('Wage ₩2,300,000');
  await chart.click();
  await expect(app.getInput('whatIf.wage')).toHaveValue('1,150,000');
  // 875,533 − 1,150,000 × 0.7, rounded up to 10 won.
  await expect(app.getText('livelihood ₩70,540')).toBeVisible();
});
