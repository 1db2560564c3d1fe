import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconText } from '@/components/common/IconText';
import { Notice } from '@/components/common/Notice';
import { OBLIGATION_TONES } from '@/components/common/VerdictBadge';
import type { BenefitVerdict } from '@/engine/assessment/verdict';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  verdicts: BenefitVerdict[];
  onOpenCheck: () => void;
}

/** What the support obligation means for the benefits whose income test the household may pass. */
export function ObligationSummary({ verdicts, onOpenCheck }: Props): ReactNode {
  const t = useTranslate();
  const affected = verdicts.filter(
    ({ income, obligation }) => obligation !== 'notApplied' && income !== 'not',
  );
  if (affected.length === 0) return null;

  if (affected[0].obligation === 'unchecked') {
    return (
      <Notice tone="brand" title={t('result.obligationUnchecked')}>
        <Button variant="secondary" label={t('tool.obligation.title')} onPress={onOpenCheck} />
      </Notice>
    );
  }
  return (
    <Card title={t('result.obligation')}>
      {affected.map(({ type, obligation }) => (
        <IconText
          key={type}
          tone={OBLIGATION_TONES[obligation]}
          text={`${t(`benefit.name.${type}`)}: ${t(`obligationEffect.${obligation}`)}`}
        />
      ))}
    </Card>
  );
}
