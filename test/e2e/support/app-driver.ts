import { expect } from '@playwright/test';

import pack from '@/assets/rules/2027.json';
import { i18n } from '@/lib/i18n';

/** Drives the app as a user does. Text is given as locale keys, so one script serves both languages. */
export function createAppDriver(page, language) {
  const translate = (key, values = {}) => i18n.t(key, { ...pack.guidance, ...values, lng: language });
  const getControl = (role, key, values) => {
    const escapedName = translate(key, values).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return page.getByRole(role, { name: new RegExp(`^${escapedName}(?![\\p{L}\\d])`, 'u') });
  };
  const getInput = (key, values) => page.getByRole('textbox', { name: translate(key, values), exact: true });

  const app = {
    page,
    translate,
    getInput,
    getButton: (key, values) => getControl('button', key, values),
    getCheckbox: (key, values) => getControl('checkbox', key, values),
    getText: (text, options) => page.getByText(text, options).filter({ visible: true }).first(),
    getCard: (title) => page.getByRole('group').filter({ has: page.getByRole('heading', { name: title }) }),
    pressButton: (key, values) => app.getButton(key, values).last().click(),
    pressNamedButton: (name) => page.getByRole('button', { name }).first().click(),
    selectOption: (key, values) => getControl('radio', key, values).last().click(),
    toggleCheckbox: (key, values) => app.getCheckbox(key, values).last().click(),
    fillInput: (key, text) => getInput(key).last().fill(text),
    fillAmount: (field, text) =>
      text === null
        ? page
            .getByRole('checkbox', {
              name: `${translate('amount.unknown')}: ${translate(`field.${field}.label`)}`,
            })
            .last()
            .click()
        : app.fillInput(`field.${field}.label`, text),
    openTab: (name) => page.getByRole('tab', { name: translate(`tabs.${name}`) }).click(),
    setToday: (date) => page.clock.setSystemTime(new Date(`${date}T10:00:00+09:00`)),

    async launch(path = '/') {
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    },
    async openTool(name) {
      await app.launch();
      await app.pressButton(`tool.${name}.title`);
    },
    async fillDate(key, date) {
      const texts = date.split('-');
      for (const [index, part] of ['year', 'month', 'day'].entries()) {
        await page
          .getByRole('textbox', { name: `${translate(key)}: ${translate(`date.${part}`)}` })
          .fill(texts[index]);
      }
    },
    /** Presses Print and returns the HTML that went to the print dialog. */
    async capturePrintedHtml() {
      const printed = page.evaluate(
        () =>
          new Promise((resolve) => {
            const observer = new MutationObserver(() => {
              const frame = document.querySelector('iframe');
              if (frame) resolve(frame.srcdoc);
            });
            observer.observe(document.body, { childList: true });
          }),
      );
      await app.pressButton('printing.action');
      return printed;
    },
  };
  return app;
}
