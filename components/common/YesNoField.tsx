import type { ReactNode } from 'react';

import { ChoiceField, type ChoiceFieldProps } from '@/components/common/ChoiceField';
import { useTranslate } from '@/hooks/use-translate';

export function YesNoField(props: Omit<ChoiceFieldProps<boolean>, 'options'>): ReactNode {
  const t = useTranslate();
  const options = [
    { value: true, label: t('answer.yes') },
    { value: false, label: t('answer.no') },
  ];
  return <ChoiceField options={options} {...props} />;
}
