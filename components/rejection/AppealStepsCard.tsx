import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { NumberedList } from '@/components/common/NumberedList';
import { Typography } from '@/components/common/Typography';
import type { BenefitType } from '@/engine/benefits';
import { selectCitations } from '@/engine/rules/lookup';
import { useTranslate } from '@/hooks/use-translate';
import { listAppealSteps } from '@/lib/text/causes';
import { describeCitations } from '@/lib/text/common';
import { useRules } from '@/services/rules/queries';

export function AppealStepsCard({ benefit }: { benefit: BenefitType }): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const citations = selectCitations(
    pack.rules,
    benefit === 'medical' ? ['APPEAL', 'APPEAL-MEDICAL'] : ['APPEAL'],
  );
  return (
    <Card title={t('appeal.stepsTitle')}>
      <NumberedList items={listAppealSteps(benefit, pack, t)} />
      <Typography variant="caption">
        {t('rule.source', { source: describeCitations(citations, t) })}
      </Typography>
    </Card>
  );
}
