import { Fragment, memo, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FigureTable } from '@/components/common/FigureTable';
import { Notice } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import type { ResultProps } from '@/components/result/types';
import { useTranslate } from '@/hooks/use-translate';
import { describeAmountRefs } from '@/lib/text/household';
import { listRangeFigures } from '@/lib/text/verdicts';
import { useRules } from '@/services/rules/queries';

/** Says what holds despite the unknown amounts, and where to find each of them. */
export const ProvisionalCard = memo(function ProvisionalCard({
  assessment: { readings, unknowns },
  citations,
}: ResultProps): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const names = describeAmountRefs(unknowns, t);
  return (
    <Card title={t('provisional.title')}>
      <Typography>
        {t(unknowns.length === 1 ? 'provisional.single' : 'provisional.several', { names })}
      </Typography>
      {readings.map(({ carTestRuleId, benefitStatuses }) => (
        <Fragment key={carTestRuleId}>
          {readings.length > 1 && <ReadingLabel ruleId={carTestRuleId} citations={citations} />}
          <FigureTable figures={listRangeFigures(benefitStatuses, t)} />
        </Fragment>
      ))}
      {[...new Set(unknowns.map(({ field }) => field))].map((field) => (
        <Notice
          key={field}
          tone="brand"
          title={t('provisional.whereToFind', { name: t(`field.${field}.name`) })}
          message={t(`field.${field}.hint`, guidance)}
        />
      ))}
    </Card>
  );
});
