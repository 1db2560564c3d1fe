import { useLayoutEffect, useState, type ReactNode } from 'react';

import { textScales } from '@/constants/theme';
import { TextScaleContext } from '@/hooks/use-text-scale';
import { i18n } from '@/lib/i18n';
import { useLanguage, useSetting } from '@/services/settings/queries';

/** Applies the language and text size settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const textSize = useSetting('textSize');
  const language = useLanguage();
  const [hasLanguage, setHasLanguage] = useState(false);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language, () => setHasLanguage(true));
  }, [language]);

  return hasLanguage && <TextScaleContext value={textScales[textSize]}>{children}</TextScaleContext>;
}
