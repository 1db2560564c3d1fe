import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';

import type { BadgeProps } from '@/components/common/Badge';
import { RecordCard } from '@/components/common/RecordCard';
import { VERDICT_TONES } from '@/components/common/VerdictBadge';
import { listFreshnessBadges } from '@/components/result/freshness-badges';
import { selectHeadline, type BenefitVerdict } from '@/engine/assessment/verdict';
import { buildChecklist } from '@/engine/checklist';
import { calculateAppealDeadline } from '@/engine/deadlines';
import { useThrottledPress } from '@/hooks/use-throttled-press';
import { useTranslate } from '@/hooks/use-translate';
import { describeHousehold } from '@/lib/text/household';
import { useEvaluation } from '@/services/households/evaluation';
import { useActivateHousehold } from '@/services/households/mutations';
import { getApplicationProgress } from '@/services/households/progress';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';
import type { Rules } from '@/services/rules/types';

interface Props {
  record: HouseholdRecord;
  /** Called once a tap has made this household the active one. */
  onActivate: () => void;
}

function listBadges(
  record: HouseholdRecord,
  verdicts: BenefitVerdict[],
  { pack, today }: Rules,
  t: TFunction,
): BadgeProps[] {
  const { kind } = selectHeadline(verdicts);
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
export const HouseholdCard = memo(function HouseholdCard({ record, onActivate }: Props): ReactNode {
  const t = useTranslate();
  const rules = useRules();
  const { verdicts } = useEvaluation(record);
  const { nextStep } = getApplicationProgress(record, rules.pack);
  const progress = nextStep
    ? t('overview.nextStep', { step: t(`overview.step.${nextStep}.name`) })
    : t('overview.applied');
  const activateHousehold = useActivateHousehold();
  const { handlePress } = useThrottledPress(() => {
    activateHousehold(record);
    onActivate();
  });

  return (
    <RecordCard
      title={record.label}
      captions={[`${describeHousehold(record, t)} · ${progress}`]}
      badges={listBadges(record, verdicts, rules, t)}
      onPress={handlePress}
    />
  );
});
