import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { RuleSheet } from '@/components/common/RuleSheet';
import { selectCitations } from '@/engine/rules/lookup';
import type { ObligationRuleId } from '@/engine/rules/rule-ids';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

interface Props {
  ruleIds: ObligationRuleId[];
  medicalLine: number;
}

export function ObligationRuleList({ ruleIds, medicalLine }: Props): ReactNode {
  const t = useTranslate();
  const { obligationRules, guidance, rules } = useRules().pack;
  const [openRuleId, setOpenRuleId] = useState<ObligationRuleId | null>(null);
  const values = {
    ...guidance,
    ...obligationRules.bands,
    medicalLine,
    date: obligationRules.abolitionSeverelyDisabledFrom,
  };
  const planned = obligationRules.abolitionConfirmed ? '' : t('obligation.plannedSuffix');
  return (
    <Card title={t('obligation.rulesUsed')}>
      {ruleIds.map((ruleId) => (
        <MenuRow
          key={ruleId}
          icon="book"
          label={t(`obligation.rule.${ruleId}.name`)}
          caption={ruleId}
          onPress={() => setOpenRuleId(ruleId)}
        />
      ))}
      {openRuleId && (
        <RuleSheet
          title={t(`obligation.rule.${openRuleId}.name`)}
          explanation={{
            sentence: t(`obligation.rule.${openRuleId}.sentence`, { ...values, planned }),
            figures: [],
          }}
          citations={selectCitations(rules, [openRuleId])}
          onClose={() => setOpenRuleId(null)}
        />
      )}
    </Card>
  );
}
