import en from '@/assets/locales/en.json';
import ko from '@/assets/locales/ko.json';
import koPrint from '@/assets/locales/ko.print.json';
import { TRANSLATORS } from '@/lib/i18n';

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

test('Korean and English have the same keys and variables', () => {
  const listVariables = (locale) =>
    listMessages(locale).map(([key, text]) => [key, [...new Set(text.match(/(?<=\{\{)[\w.]+/g))].sort()]);
  expect(listVariables(en)).toEqual(listVariables(ko));
});

test('no message contains a policy figure', () => {
  // Input errors give examples of typed amounts, and the About line has a licence version.
  const messages = [ko, en, koPrint]
    .flatMap((locale) => listMessages(locale))
    .filter(([key]) => !/^(inputError|settings\.about)/.test(key));
  expect(messages.filter(([, text]) => /\d{2}|\d[%,.]\d|\d%/.test(text))).toEqual([]);
});

test('a date is echoed with its weekday and distance', () => {
  expect(TRANSLATORS.ko('date.echo', { date: '2026-10-19', count: 80 })).toBe(
    '2026년 10월 19일 (월), 80일 전',
  );
});

test.each([ko, en])('each outcome of the update check has its own message (%#)', (locale) => {
  const messages = Object.values(locale.update.outcome);
  expect(new Set(messages).size).toBe(messages.length);
});
