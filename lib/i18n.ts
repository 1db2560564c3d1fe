import { createInstance, type TFunction } from 'i18next';

import en from '@/assets/locales/en.json';
import ko from '@/assets/locales/ko.json';
import koPrint from '@/assets/locales/ko.print.json';
import { groupDigits } from '@/engine/input/amount';
import { formatCalendarDate, formatPercent, formatSpokenWon, formatWon } from '@/lib/format';

export const LANGUAGES = ['ko', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko; print: typeof koPrint };
  }
}

/** The formats that a message can name, as in `{{amount, won}}`. */
const FORMATTERS = {
  digits: groupDigits,
  won: formatWon,
  spoken: formatSpokenWon,
  percent: formatPercent,
  date: formatCalendarDate,
};

// Without Intl.PluralRules, as on Hermes, i18next picks `_one` for 1 in any language, so Korean has it too.
export const i18n = createInstance();

void i18n.init({
  lng: 'ko',
  initAsync: false,
  showSupportNotice: false,
  resources: { ko: { translation: ko, print: koPrint }, en: { translation: en satisfies typeof ko } },
  // React renders strings as text. Printed pages escape theirs in `renderPageHtml`.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(FORMATTERS)) i18n.services.formatter?.add(name, format);

// One instance for each language, because `getFixedT` copies all options on every call.
export const TRANSLATORS: Record<Language, TFunction> = {
  ko: i18n.t,
  en: i18n.cloneInstance({ lng: 'en' }).t,
};

/** Chooses between the Korean and the English form of text that comes from a rules pack. */
export function selectPackText<Text>(korean: Text, english: Text, t: TFunction): Text {
  return t('languageCode') === 'ko' ? korean : english;
}
