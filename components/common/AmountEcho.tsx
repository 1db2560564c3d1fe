import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { isLikelyInManUnits, parseAmount, WON_PER_MAN } from '@/engine/input/amount';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  text: string;
  onChange: (text: string) => void;
}

/** Shows how typed text was read, and offers to multiply a suspiciously small amount by 만. */
export function AmountEcho({ text, onChange }: Props): ReactNode {
  const t = useTranslate();
  const parsed = parseAmount(text);
  if (!parsed.ok || text.trim() === '') return null;

  const amount = parsed.value;
  const digits = t('format.won', { amount });
  const spoken = t('format.spokenWon', { amount });
  return (
    <Row isSpread>
      <Typography aria-live="polite" color="brandDark">
        {spoken === digits ? digits : `${spoken} (${digits})`}
      </Typography>
      {isLikelyInManUnits(amount) && (
        <TextButton
          icon="arrow-forward-circle-outline"
          label={t('amount.suggestion', { amount: amount * WON_PER_MAN })}
          onPress={() => onChange(`${amount}만`)}
        />
      )}
    </Row>
  );
}
