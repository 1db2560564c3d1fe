import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { TextButton } from '@/components/common/TextButton';
import { DecisionDueNotice } from '@/components/visit/DecisionDueNotice';
import { EMPTY_DATE_INPUT, parsePastDate, toDateInput, type DateInput } from '@/engine/input/date';
import { useTranslate } from '@/hooks/use-translate';
import { useSaveApplicationDate } from '@/services/households/mutations';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

/** Saves the day of application as soon as it is a valid date, and shows when the decision is due. */
export function ApplicationDateCard({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { today } = useRules();
  const [input, setInput] = useState(toDateInput(record.applicationDate));
  const { mutate: saveDate, isError } = useSaveApplicationDate();
  const parsed = parsePastDate(input, today);

  function handleChange(nextInput: DateInput): void {
    setInput(nextInput);
    const nextDate = parsePastDate(nextInput, today);
    const isBlank = Object.values(nextInput).every((text) => text === '');
    if (nextDate.ok || isBlank)
      saveDate({ profileId: record.id, applicationDate: nextDate.ok ? nextDate.value : null });
  }

  return (
    <Card title={t('visit.afterApplying')}>
      <DateField
        label={t('visit.applicationDate')}
        hint={t('visit.applicationDateHint')}
        isRequired={false}
        value={input}
        onChange={handleChange}
      />
      {isError && <Button label={t('action.retry')} onPress={() => handleChange(input)} />}
      {parsed.ok && parsed.value === record.applicationDate && (
        <DecisionDueNotice applicationDate={parsed.value} />
      )}
      {record.applicationDate !== null && (
        <TextButton
          icon="close-circle-outline"
          label={t('visit.clearDate')}
          onPress={() => handleChange(EMPTY_DATE_INPUT)}
        />
      )}
    </Card>
  );
}
