import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/common/Disclaimer';
import { ToolMenu } from '@/components/common/ToolMenu';
import { ApplicationSteps } from '@/components/households/ApplicationSteps';
import { EditProfileButton } from '@/components/households/EditProfileButton';
import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { RejectionCaseList } from '@/components/rejection/RejectionCaseList';
import { HeadlineCard } from '@/components/result/HeadlineCard';
import { evaluateProfile } from '@/engine/evaluate';
import { useRules } from '@/services/rules/queries';

export default function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { pack, today } = useRules();
  return (
    <HouseholdScreen title={t('tool.overview.title')}>
      {(record) => (
        <>
          <RejectionCaseList profileId={record.id} />
          <ApplicationSteps record={record}>
            <HeadlineCard
              label={record.label}
              citations={pack.rules}
              {...evaluateProfile(record, pack, today)}
            />
          </ApplicationSteps>
          <ToolMenu names={['counterSheet', 'compare', 'whatIf', 'rejection']} />
          <EditProfileButton profileId={record.id} />
          <Disclaimer />
        </>
      )}
    </HouseholdScreen>
  );
}
