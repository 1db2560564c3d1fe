import type { ReactNode } from 'react';

import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { ToolMenu } from '@/components/common/ToolMenu';
import { ApplicationSteps } from '@/components/households/ApplicationSteps';
import { EditProfileButton } from '@/components/households/EditProfileButton';
import { RejectionCaseList } from '@/components/rejection/RejectionCaseList';
import { HeadlineCard } from '@/components/result/HeadlineCard';
import type { ToolName } from '@/constants/tools';
import { useEvaluation } from '@/services/households/evaluation';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

const TOOL_NAMES: ToolName[] = ['counterSheet', 'compare', 'whatIf', 'rejection'];

export function HouseholdOverview({ record }: { record: HouseholdRecord }): ReactNode {
  const { rules } = useRules().pack;
  const evaluation = useEvaluation(record);
  const hasOpenCase = record.openNoticeDates.length > 0;
  return (
    <>
      {hasOpenCase && <RejectionCaseList profileId={record.id} />}
      <ApplicationSteps record={record}>
        <HeadlineCard label={record.label} citations={rules} {...evaluation} />
      </ApplicationSteps>
      <DeferredContent>
        {!hasOpenCase && <RejectionCaseList profileId={record.id} />}
        <ToolMenu names={TOOL_NAMES} />
        <EditProfileButton profileId={record.id} />
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
