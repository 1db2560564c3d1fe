import { useMemo, useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Disclosure } from '@/components/common/Disclosure';
import { Notice } from '@/components/common/Notice';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import { WhatIfResults } from '@/components/what-if/WhatIfResults';
import { listUnknownAmounts } from '@/engine/household/amounts';
import { EARNER_GROUPS, type EarnerGroup } from '@/engine/household/types';
import { exploreWhatIf } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';
import { describeAmount } from '@/lib/text/common';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

export function WhatIf({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  const { household, flags } = record;
  const likelyGroup = flags.elderly || flags.disabled ? 'seniorOrDisabled' : 'general';
  const [earner, setEarner] = useState<number | EarnerGroup>(household.earners.length > 0 ? 0 : likelyGroup);
  const readings = useMemo(() => exploreWhatIf(record, earner, pack, today), [earner, pack, record, today]);

  const currentEarners = household.earners.map(({ earned }, index) => ({
    value: index,
    label: `${t('editor.earners.row', { number: index + 1 })} (${t('field.earned.name')} ${describeAmount(earned, t)})`,
  }));
  const newEarners = EARNER_GROUPS.map((group) => ({
    value: group,
    label: t('whatIf.newEarner', { group: t(`earnerGroup.${group}.name`, pack.guidance) }),
  }));
  const options = [
    ...currentEarners,
    ...(household.earners.length < household.householdSize ? newEarners : []),
  ];
  const currentWage = typeof earner === 'number' ? (household.earners[earner].earned ?? 0) : 0;

  return (
    <>
      {listUnknownAmounts(household).length > 0 && (
        <Notice tone="warning" title={t('provisional.title')} message={t('provisional.omitted')} />
      )}
      {readings[0].scenario.isLivelihoodBlocked && (
        <Notice tone="warning" title={t('whatIf.livelihoodBlocked')} />
      )}
      {readings.length > 1 && <Notice tone="brand" title={t('headline.dependsOnCar')} />}
      {options.length > 1 && (
        <Card>
          <Disclosure
            label={t('whatIf.earner')}
            caption={options.find(({ value }) => value === earner)?.label}
          >
            <ChoiceField
              layout="row"
              label={t('whatIf.earnerHint')}
              options={options}
              value={earner}
              onSelect={setEarner}
            />
          </Disclosure>
        </Card>
      )}
      <WhatIfResults key={earner} readings={readings} currentWage={currentWage} />
      <DeferredContent>
        <OtherSupportCard />
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
