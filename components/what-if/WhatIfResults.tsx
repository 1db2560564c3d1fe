import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { SavingsLimitsCard } from '@/components/what-if/SavingsLimitsCard';
import { WageControl } from '@/components/what-if/WageControl';
import { WageScenarioCard } from '@/components/what-if/WageScenarioCard';
import { groupDigits, parseAmount, WON_PER_MAN } from '@/engine/input/amount';
import { MAX_AMOUNT } from '@/engine/money';
import type { WhatIfReading } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';

interface Props {
  readings: WhatIfReading[];
  currentWage: number;
}

export function WhatIfResults({ readings, currentWage }: Props): ReactNode {
  const t = useTranslate();
  const [text, setText] = useState(groupDigits(currentWage));
  // While the text is unreadable, the chart stays at the last wage that was readable.
  const [wage, setWage] = useState(currentWage);
  const parsed = parseAmount(text);

  function handleChangeText(nextText: string): void {
    const nextWage = parseAmount(nextText);
    setText(nextText);
    if (nextWage.ok) setWage(nextWage.value);
  }

  const selectWage = (amount: number): void =>
    handleChangeText(groupDigits(Math.min(MAX_AMOUNT, Math.max(0, amount))));
  return (
    <>
      <Card>
        <WageControl
          text={text}
          error={parsed.ok ? undefined : describeInputError(parsed.error, t)}
          onChangeText={handleChangeText}
          onStep={(difference) => selectWage(wage + difference)}
        />
      </Card>
      {readings.map((reading, index) => (
        <DeferredContent key={index} isOnScreen={index === 0}>
          <WageScenarioCard
            reading={reading}
            showsCarTest={readings.length > 1}
            wage={wage}
            onSelectWage={(amount) => selectWage(Math.round(amount / WON_PER_MAN) * WON_PER_MAN)}
          />
        </DeferredContent>
      ))}
      <DeferredContent>
        <SavingsLimitsCard readings={readings} />
      </DeferredContent>
    </>
  );
}
