import { openBrowserAsync } from 'expo-web-browser';
import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { Notice } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { selectPackText } from '@/lib/i18n';
import { useRules } from '@/services/rules/queries';

/** The browser sheet cannot report a failed page, so an opened source keeps its address and a retry. */
export function SourceList(): ReactNode {
  const t = useTranslate();
  const { sources } = useRules().pack;
  const showToast = useShowToast();
  const [openedUrl, setOpenedUrl] = useState<string | null>(null);

  function openSource(url: string): void {
    setOpenedUrl(url);
    openBrowserAsync(new URL(url).href).catch(() => showToast(t('changes.browserFailed'), 'warning'));
  }

  return (
    <Card title={t('changes.sources')}>
      {sources.map(({ title, titleEn, url }) => (
        <Fragment key={url}>
          <MenuRow
            icon="globe"
            label={selectPackText(title, titleEn, t)}
            caption={new URL(url).hostname.replace('www.', '')}
            onPress={() => openSource(url)}
          />
          {url === openedUrl && (
            <Notice tone="brand" title={t('changes.pageHelp')}>
              <Typography selectable variant="caption">
                {url}
              </Typography>
              <Button
                variant="secondary"
                icon="refresh"
                label={t('action.retry')}
                onPress={() => openSource(url)}
              />
            </Notice>
          )}
        </Fragment>
      ))}
    </Card>
  );
}
