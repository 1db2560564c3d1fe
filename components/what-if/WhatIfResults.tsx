import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { FigureTable } from '@/components/common/FigureTable';
import { Typography } from '@/components/common/Typography';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import { WageControl } from '@/components/what-if/WageControl';
import { WageScenarioCard } from '@/components/what-if/WageScenarioCard';
import { groupDigits, parseAmount, WON_PER_MAN } from '@/engine/input/amount';
import { MAX_AMOUNT } from '@/engine/money';
import type { WhatIfReading } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';
import { listRangeFigures } from '@/lib/text/verdicts';
import { useRules } from '@/services/rules/queries';

interface Props {
  readings: WhatIfReading[];
  currentWage: number;
}

export function WhatIfResults({ readings, currentWage }: Props): ReactNode {
  const t = useTranslate();
  const { rules } = useRules().pack;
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
  const labels = readings.map(({ scenario: { context } }) =>
    readings.length > 1 ? (
      <ReadingLabel key={context.carTest.ruleId} ruleId={context.carTest.ruleId} citations={rules} />
    ) : null,
  );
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
        <WageScenarioCard
          key={index}
          reading={reading}
          label={labels[index]}
          wage={wage}
          onSelectWage={(amount) => selectWage(Math.round(amount / WON_PER_MAN) * WON_PER_MAN)}
        />
      ))}
      <DeferredContent>
        {readings.map(({ savingsLimits, noWorkSavingsLimits }, index) => (
          <Card key={index} title={t('whatIf.savingsLimits')}>
            {labels[index]}
            <Typography variant="caption">{t('whatIf.savingsHint')}</Typography>
            <FigureTable figures={listRangeFigures(savingsLimits, t)} />
            {noWorkSavingsLimits && (
              <>
                <Typography isBold>{t('whatIf.ifNobodyCanWork')}</Typography>
                <FigureTable figures={listRangeFigures(noWorkSavingsLimits, t)} />
              </>
            )}
          </Card>
        ))}
      </DeferredContent>
    </>
  );
}
