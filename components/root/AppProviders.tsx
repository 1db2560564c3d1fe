import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { DependenciesContext, type Dependencies } from '@/api/dependencies';
import { RulesProvider } from '@/components/root/RulesProvider';
import { useStartup } from '@/components/root/use-startup';
import { textScales } from '@/constants/theme';
import { TextScaleContext } from '@/hooks/use-text-scale';
import { TranslatorContext } from '@/hooks/use-translate';
import { i18n, TRANSLATORS } from '@/lib/i18n';
import { createQueryClient } from '@/lib/query-client';
import { useLanguage, useSetting } from '@/services/settings/queries';

interface Props {
  dependencies: Dependencies;
  children: ReactNode;
}

/** Renders nothing during start-up, then applies the language and text size. */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const hasStarted = useStartup();
  const textSize = useSetting('textSize');
  const language = useLanguage();

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  if (!hasStarted) return null;
  return (
    <TranslatorContext value={TRANSLATORS[language]}>
      <TextScaleContext value={textScales[textSize]}>{children}</TextScaleContext>
    </TranslatorContext>
  );
}

/** The providers that sit outside the router, so that they outlive a crashed screen. */
export function AppProviders({ dependencies, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <RulesProvider>
          <StartupGate>{children}</StartupGate>
        </RulesProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
