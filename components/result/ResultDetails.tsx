import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { OutdatedRulesNotice } from '@/components/common/OutdatedRulesNotice';
import { EditProfileButton } from '@/components/households/EditProfileButton';
import { HeadlineCard } from '@/components/result/HeadlineCard';
import { ObligationSummary } from '@/components/result/ObligationSummary';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import { ProvisionalCard } from '@/components/result/ProvisionalCard';
import { ReadingCard } from '@/components/result/ReadingCard';
import type { ResultProps } from '@/components/result/types';
import type { ToolName } from '@/constants/tools';
import { hasRefusal } from '@/engine/assessment/verdict';
import { listOtherSupport } from '@/engine/other-support';
import { useTranslate } from '@/hooks/use-translate';
import { openTool } from '@/lib/navigation';
import { useVerdicts } from '@/services/households/evaluation';
import { useActivateHousehold } from '@/services/households/mutations';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

interface Props extends Omit<ResultProps, 'verdicts'> {
  record: HouseholdRecord;
  /** Shown first among the actions. */
  mainAction?: ReactNode;
  /** Shown after the actions. */
  children: ReactNode;
}

/** The body of both the current and a saved result. */
export function ResultDetails({ record, assessment, citations, mainAction, children }: Props): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const activateHousehold = useActivateHousehold();
  const verdicts = useVerdicts(record, assessment);
  const result = { assessment, verdicts, citations };

  function handleOpenTool(name: ToolName): void {
    activateHousehold(record);
    openTool(name);
  }

  return (
    <>
      <HeadlineCard label={record.label} {...result} />
      <OutdatedRulesNotice />
      {assessment.unknowns.length > 0 && <ProvisionalCard {...result} />}
      <ObligationSummary verdicts={verdicts} onOpenCheck={() => handleOpenTool('obligation')} />
      <DeferredContent>
        {assessment.readings.map((reading) => (
          <ReadingCard key={reading.carTestRuleId} reading={reading} {...result} />
        ))}
        <GlossaryLinks terms={['recognizedIncome', 'threshold', 'basicDeduction']} />
        {mainAction}
        <Button
          variant="secondary"
          icon="stats-chart-outline"
          label={t('result.compare')}
          onPress={() => handleOpenTool('compare')}
        />
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('result.checkDocuments')}
          onPress={() => handleOpenTool('checklist')}
        />
        <EditProfileButton profileId={record.id} />
        {hasRefusal(verdicts) && <OtherSupportCard programmes={listOtherSupport(assessment, pack)} />}
        {children}
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
