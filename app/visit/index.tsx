import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { HelplineButton } from '@/components/common/HelplineButton';
import { NumberedList } from '@/components/common/NumberedList';
import { ToolMenu } from '@/components/common/ToolMenu';
import { Typography } from '@/components/common/Typography';
import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { ApplicationDateCard } from '@/components/visit/ApplicationDateCard';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

const VISIT_TIPS = ['where', 'allBenefits', 'rightToApply', 'applySoon'] as const;

export default function VisitScreen(): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  return (
    <HouseholdScreen title={t('overview.step.visit.name')}>
      {(record) => (
        <>
          <Card title={t('visit.howTo')}>
            <NumberedList items={VISIT_TIPS.map((tip) => t(`visit.tips.${tip}`))} />
            <HelplineButton />
            <Typography variant="caption">{t('visit.interpreter', guidance)}</Typography>
          </Card>
          <ToolMenu names={['counterSheet']} />
          <ApplicationDateCard record={record} />
        </>
      )}
    </HouseholdScreen>
  );
}
