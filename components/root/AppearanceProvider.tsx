import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, textScales } from '@/constants/theme';
import { LargeTextContext, TextScaleContext } from '@/hooks/use-text-scale';
import { TranslatorContext } from '@/hooks/use-translate';
import { TRANSLATORS } from '@/lib/i18n';
import { setDocumentLanguage } from '@/lib/platform-setup';
import { useLanguage, useSetting } from '@/services/settings/queries';

/** The narrowest screen, in points at normal text size, on which two columns of text fit. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Applies the language and the text size. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  const textScale = textScales[useSetting('textSize')];
  const { fontScale, width } = useWindowDimensions();
  const isLargeText = Math.min(width, sizes.maxContentWidth) / (fontScale * textScale) < MIN_TWO_COLUMN_WIDTH;

  useEffect(() => setDocumentLanguage(language), [language]);

  return (
    <TranslatorContext value={TRANSLATORS[language]}>
      <TextScaleContext value={textScale}>
        <LargeTextContext value={isLargeText}>{children}</LargeTextContext>
      </TextScaleContext>
    </TranslatorContext>
  );
}
