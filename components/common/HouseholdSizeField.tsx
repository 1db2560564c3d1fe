import type { ReactNode } from 'react';

import { ChoiceField, type ChoiceFieldProps } from '@/components/common/ChoiceField';
import { HelplineButton } from '@/components/common/HelplineButton';
import { Notice } from '@/components/common/Notice';
import { HOUSEHOLD_SIZES, MAX_HOUSEHOLD_SIZE } from '@/engine/household/types';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';

/** The value of "8 or more". It is never calculated. */
const UNSUPPORTED_SIZE = MAX_HOUSEHOLD_SIZE + 1;

export function HouseholdSizeField({
  error,
  ...props
}: Omit<ChoiceFieldProps<number>, 'options'>): ReactNode {
  const t = useTranslate();
  const isUnsupported = props.value === UNSUPPORTED_SIZE;
  const options = [
    ...HOUSEHOLD_SIZES.map((size) => ({ value: size, label: t('format.people', { count: size }) })),
    { value: UNSUPPORTED_SIZE, label: t('format.peopleOrMore', { size: UNSUPPORTED_SIZE }) },
  ];
  return (
    <>
      <ChoiceField options={options} error={isUnsupported ? undefined : error} {...props} />
      {isUnsupported && (
        <Notice isAlert tone="warning" title={describeInputError('householdTooLarge', t)}>
          <HelplineButton />
        </Notice>
      )}
    </>
  );
}
