import type { ReactNode } from 'react';

import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { ToolMenu } from '@/components/common/ToolMenu';
import { ApplicationSteps } from '@/components/households/ApplicationSteps';
import { EditProfileButton } from '@/components/households/EditProfileButton';
import { RejectionCaseList } from '@/components/rejection/RejectionCaseList';
import { HeadlineCard } from '@/components/result/HeadlineCard';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import type { ToolName } from '@/constants/tools';
import { listOtherSupport } from '@/engine/other-support';
import { useEvaluation } from '@/services/households/evaluation';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

const TOOL_NAMES: ToolName[] = ['counterSheet', 'compare', 'whatIf', 'rejection'];

export function HouseholdOverview({ record }: { record: HouseholdRecord }): ReactNode {
  const { pack } = useRules();
  const evaluation = useEvaluation(record);
  const hasOpenCase = record.openNoticeDates.length > 0;
  return (
    <>
      {hasOpenCase && <RejectionCaseList profileId={record.id} />}
      <ApplicationSteps record={record}>
        <HeadlineCard label={record.label} citations={pack.rules} {...evaluation} />
      </ApplicationSteps>
      <DeferredContent>
        {!hasOpenCase && <RejectionCaseList profileId={record.id} />}
        {!evaluation.verdicts.some(({ mayQualify }) => mayQualify) && (
          <OtherSupportCard programmes={listOtherSupport(evaluation.assessment, pack)} />
        )}
        <ToolMenu names={TOOL_NAMES} />
        <EditProfileButton profileId={record.id} />
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
