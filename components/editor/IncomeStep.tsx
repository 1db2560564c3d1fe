import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { Typography } from '@/components/common/Typography';
import { DeferredFields } from '@/components/editor/DeferredFields';
import { EarnersCard } from '@/components/editor/EarnersCard';
import { FollowUpQuestion, RelevantQuestionsProvider } from '@/components/editor/FollowUpQuestion';
import { ProfileAmountField, ProfileYesNoField } from '@/components/editor/ProfileFields';
import { RareDeductions } from '@/components/editor/RareDeductions';
import { TransfersCard } from '@/components/editor/TransfersCard';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

export function IncomeStep(): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  return (
    <>
      <Typography color="secondary" isCentered>
        {t('editor.incomeIntro')}
      </Typography>
      <EarnersCard />
      <DeferredFields>
        <TransfersCard />
        <Card title={t('editor.otherIncome')}>
          <ProfileAmountField name="privateTransfer" field="privateTransfer" />
          <RelevantQuestionsProvider>
            <FollowUpQuestion name="privateTransferIsRegular">
              <ProfileYesNoField
                name="privateTransferIsRegular"
                label={t('editor.regularTransfer.label', guidance)}
                hint={t('editor.regularTransfer.hint')}
              />
            </FollowUpQuestion>
          </RelevantQuestionsProvider>
          <ProfileAmountField name="propertyIncome" field="propertyIncome" />
        </Card>
        <Card title={t('editor.expenses')}>
          <ProfileAmountField name="medicalCosts" field="medicalCosts" />
        </Card>
        <RareDeductions fields={['pensionContribution', 'tuition']} />
        <GlossaryLinks terms={['publicTransfer', 'privateTransfer']} />
      </DeferredFields>
    </>
  );
}
