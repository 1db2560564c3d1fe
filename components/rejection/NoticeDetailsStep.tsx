import { memo, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { BENEFIT_TYPES } from '@/engine/benefits';
import type { NoticeFormValues } from '@/engine/rejection/notice-form';
import { CAUSE_CATEGORIES } from '@/engine/rejection/types';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  values: NoticeFormValues;
  onChange: (changes: Partial<NoticeFormValues>) => void;
}

export const NoticeDetailsStep = memo(function NoticeDetailsStep({ values, onChange }: Props): ReactNode {
  const t = useTranslate();
  const unknownOption = { value: 'unknown', label: t('amount.unknown') } as const;
  return (
    <>
      <Card>
        <ChoiceField
          label={t('rejection.benefit')}
          hint={t('rejection.benefitHint')}
          options={[
            ...BENEFIT_TYPES.map((value) => ({ value, label: t(`benefit.name.${value}`) })),
            unknownOption,
          ]}
          value={values.benefit ?? 'unknown'}
          onSelect={(value) => onChange({ benefit: value === 'unknown' ? null : value })}
        />
      </Card>
      <Card>
        <ChoiceField
          label={t('rejection.category')}
          hint={t('rejection.categoryHint')}
          options={[
            ...CAUSE_CATEGORIES.map((value) => ({ value, label: t(`cause.category.${value}`) })),
            unknownOption,
          ]}
          value={values.noticeCategory ?? 'unknown'}
          onSelect={(value) => onChange({ noticeCategory: value === 'unknown' ? null : value })}
        />
      </Card>
    </>
  );
});
