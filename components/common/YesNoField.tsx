import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, type ChoiceFieldProps } from '@/components/common/ChoiceField';

export function YesNoField(props: Omit<ChoiceFieldProps<boolean>, 'options'>): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('answer.yes') },
    { value: false, label: t('answer.no') },
  ];
  return <ChoiceField options={options} {...props} />;
}
