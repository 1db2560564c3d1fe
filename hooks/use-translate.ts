import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { TRANSLATORS } from '@/lib/i18n';

export const TranslatorContext = createContext(TRANSLATORS.ko);

/** Returns i18next's `t` for the app's language. */
export function useTranslate(): TFunction {
  return use(TranslatorContext);
}
