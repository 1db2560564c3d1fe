import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { DependenciesContext, type Dependencies } from '@/api/dependencies';
import { textScales } from '@/constants/theme';
import { useFontsReady } from '@/hooks/use-fonts-ready';
import { TextScaleContext } from '@/hooks/use-text-scale';
import { TranslatorContext } from '@/hooks/use-translate';
import { i18n, TRANSLATORS } from '@/lib/i18n';
import { createQueryClient } from '@/lib/query-client';
import { useHouseholdCount } from '@/services/households/queries';
import { useDownloadedPacks } from '@/services/rules/queries';
import { useLanguage, useSettings } from '@/services/settings/queries';

interface Props {
  dependencies: Dependencies;
  children: ReactNode;
}

/** Renders nothing until fonts, settings and packs are loaded, then applies the language and text size. */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  // Starts to open the database meanwhile. Screens show their own state if that is slow or fails.
  useHouseholdCount();
  const areFontsReady = useFontsReady();
  const { isFetched: arePacksRead } = useDownloadedPacks();
  const { data: settings } = useSettings();
  const language = useLanguage();

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  if (!areFontsReady || !arePacksRead || !settings) return null;
  return (
    <TranslatorContext value={TRANSLATORS[language]}>
      <TextScaleContext value={textScales[settings.textSize]}>{children}</TextScaleContext>
    </TranslatorContext>
  );
}

/** The providers that sit outside the router, so that they outlive a crashed screen. */
export function AppProviders({ dependencies, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <StartupGate>{children}</StartupGate>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
