import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { HelplineButton } from '@/components/common/HelplineButton';
import { Notice } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import type { SupportProgramme } from '@/engine/other-support';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** Follows every "no": only the office decides, anyone may apply, and other programmes may fit. */
export function OtherSupportCard({ programmes = [] }: { programmes?: SupportProgramme[] }): ReactNode {
  const t = useTranslate();
  const { helpline } = useRules().pack.guidance;
  return (
    <Card title={t('otherSupport.title')}>
      <Typography>{t('otherSupport.anyoneMayApply')}</Typography>
      {programmes.map(({ name, incomeLimit }) => (
        <Notice
          key={name}
          tone="brand"
          title={t(`otherSupport.${name}.name`)}
          message={t(`otherSupport.${name}.description`, { incomeLimit, helpline })}
        />
      ))}
      <HelplineButton />
    </Card>
  );
}
