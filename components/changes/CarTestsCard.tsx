import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IconText } from '@/components/common/IconText';
import { Typography } from '@/components/common/Typography';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import { listCarTests } from '@/engine/rules/lookup';
import { useTranslate } from '@/hooks/use-translate';
import { describeCarTest } from '@/lib/text/vehicles';
import { useRules } from '@/services/rules/queries';

/** Shown only while the pack has two car tests. */
export function CarTestsCard(): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const carTests = listCarTests(pack);
  if (carTests.length === 1) return null;
  return (
    <Card title={t('changes.carTestsTitle')}>
      <Typography>{t('changes.carTestsMessage')}</Typography>
      {carTests.map((carTest) => (
        <Fragment key={carTest.ruleId}>
          <ReadingLabel ruleId={carTest.ruleId} citations={pack.rules} />
          <IconText icon="car" text={describeCarTest(carTest, t)} />
        </Fragment>
      ))}
    </Card>
  );
}
