import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { renderPageHtml, type PrintablePage } from '@/lib/print/page';
import { printHtml } from '@/lib/print/print-html';

export function PrintButton({ page }: { page: PrintablePage }): ReactNode {
  const t = useTranslate();
  const showToast = useShowToast();

  function handlePress(): void {
    printHtml(renderPageHtml(page)).catch(() => showToast(t('printing.failed'), 'danger'));
  }

  return <Button icon="print-outline" label={t('printing.action')} onPress={handlePress} />;
}
