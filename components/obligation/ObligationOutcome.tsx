import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IconText } from '@/components/common/IconText';
import { Notice } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { OBLIGATION_TONES } from '@/components/common/VerdictBadge';
import { toObligationAnswers, type ObligationFormState } from '@/components/obligation/form-state';
import { ObligationRuleList } from '@/components/obligation/ObligationRuleList';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import { calculateMedicalLine, evaluateObligation, hasSpecialCircumstance } from '@/engine/obligation';
import { useFocusOnMount } from '@/hooks/use-focus-on-mount';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** Leads with what to do today, so that nobody who already passes waits for the abolition. */
export function ObligationOutcome({ state }: { state: ObligationFormState }): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  const adviceRef = useFocusOnMount();
  const answers = toObligationAnswers(state);
  const result = evaluateObligation(answers, pack, today);
  const { outcome, effectiveDate, livelihood, medical } = result;
  const advice = livelihood === 'blocks' || livelihood === 'officeDecides' ? livelihood : 'applyToday';
  return (
    <>
      <Card>
        <Typography ref={adviceRef} role="heading" aria-level={2} variant="title">
          {t(`obligation.advice.${advice}`)}
        </Typography>
        <Notice
          tone={outcome === 'exempt' ? 'success' : 'brand'}
          title={t(`obligation.outcome.${outcome}.name`, {
            date: pack.obligationRules.abolitionSeverelyDisabledFrom,
          })}
          message={t(
            answers.hasObligor ? `obligation.outcome.${outcome}.description` : 'obligation.noObligor',
          )}
        />
        {effectiveDate && !pack.obligationRules.abolitionConfirmed && (
          <IconText tone="warning" text={t('obligation.planned', { date: effectiveDate })} />
        )}
      </Card>
      <Card title={t('obligation.today')}>
        {(['livelihood', 'medical'] as const).map((type) => (
          <IconText
            key={type}
            tone={OBLIGATION_TONES[result[type]]}
            text={`${t(`benefit.name.${type}`)}: ${t(`obligationEffect.${result[type]}`)}`}
          />
        ))}
        <IconText tone="success" text={t('obligation.neverAsked')} />
      </Card>
      {hasSpecialCircumstance(answers) && (
        <Notice
          tone="brand"
          title={t('obligation.statementTitle')}
          message={t('obligation.statementMessage')}
        />
      )}
      {[livelihood, medical].includes('blocks') && <OtherSupportCard />}
      <ObligationRuleList
        ruleIds={result.ruleIds}
        medicalLine={calculateMedicalLine(pack, state.applicantHouseholdSize, state.obligorHouseholdSize)}
      />
    </>
  );
}
