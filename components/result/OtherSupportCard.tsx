import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Disclosure } from '@/components/common/Disclosure';
import { HelplineButton } from '@/components/common/HelplineButton';
import { Notice } from '@/components/common/Notice';
import { NumberedList } from '@/components/common/NumberedList';
import { Typography } from '@/components/common/Typography';
import type { SupportProgramme } from '@/engine/other-support';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** Deductions that the handbook has and the engine lacks. */
const UNCALCULATED_DEDUCTIONS = [
  'basicPension',
  'housingPension',
  'farming',
  'savings',
  'adultPupil',
] as const;

/** Follows every "no": only the office decides, anyone may apply, and other programmes may fit. */
export function OtherSupportCard({ programmes = [] }: { programmes?: SupportProgramme[] }): ReactNode {
  const t = useTranslate();
  const { helpline } = useRules().pack.guidance;
  return (
    <Card title={t('otherSupport.title')}>
      <Typography>{t('otherSupport.anyoneMayApply')}</Typography>
      <Disclosure label={t('otherSupport.deductionsLabel')}>
        <Typography color="secondary">{t('otherSupport.deductionsIntro')}</Typography>
        <NumberedList items={UNCALCULATED_DEDUCTIONS.map((name) => t(`otherSupport.deductions.${name}`))} />
      </Disclosure>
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
