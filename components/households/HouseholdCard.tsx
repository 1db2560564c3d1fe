import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/common/Badge';
import { RecordCard } from '@/components/common/RecordCard';
import { VERDICT_TONES } from '@/components/common/VerdictBadge';
import { listFreshnessBadges } from '@/components/result/freshness-badges';
import { selectHeadline } from '@/engine/assessment/verdict';
import { buildChecklist } from '@/engine/checklist';
import { calculateAppealDeadline } from '@/engine/deadlines';
import { evaluateProfile } from '@/engine/evaluate';
import { describeHousehold } from '@/lib/text/household';
import { getApplicationProgress } from '@/services/households/progress';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';
import type { Rules } from '@/services/rules/types';

interface Props {
  record: HouseholdRecord;
  onSelect: (record: HouseholdRecord) => void;
}

function listBadges(record: HouseholdRecord, { pack, today }: Rules, t: TFunction): BadgeProps[] {
  const { kind } = selectHeadline(evaluateProfile(record, pack, today).verdicts);
  const { checkedCount, items } = buildChecklist(record, pack);
  const deadline = record.openNoticeDates
    .map((noticeDate) => calculateAppealDeadline(noticeDate, pack, today))
    .find(({ daysLeft }) => daysLeft >= 0);

  const badges: BadgeProps[] = [
    { label: t(`households.status.${kind}`), tone: VERDICT_TONES[kind] },
    {
      label: t('households.documents', { checkedCount, total: items.length }),
      tone: 'neutral',
      icon: 'document-text',
    },
    ...listFreshnessBadges(record.latestResult, pack, t),
  ];
  if (deadline)
    badges.unshift({
      label: t('appeal.daysLeft', { count: deadline.daysLeft }),
      tone: 'danger',
      icon: 'alarm',
    });
  return badges;
}

/** Shows no amounts, because other people see a helper's phone. */
export function HouseholdCard({ record, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const rules = useRules();
  const { nextStep } = getApplicationProgress(record, rules.pack);
  const progress = nextStep
    ? t('overview.nextStep', { step: t(`overview.step.${nextStep}.name`) })
    : t('overview.applied');
  return (
    <RecordCard
      title={record.label}
      captions={[`${describeHousehold(record, t)} · ${progress}`]}
      badges={listBadges(record, rules, t)}
      onPress={() => onSelect(record)}
    />
  );
}
