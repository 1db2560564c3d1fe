import type { ReactNode, Ref } from 'react';

import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import type { FieldHandle } from '@/components/common/Field';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { AppealCountdown } from '@/components/rejection/AppealCountdown';
import type { NoticeFormValues, ParsedNoticeForm } from '@/engine/rejection/notice-form';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  values: NoticeFormValues;
  parsed: ParsedNoticeForm;
  isRequired: boolean;
  invalidFieldRef: Ref<FieldHandle>;
  onChange: (changes: Partial<NoticeFormValues>) => void;
}

export function NoticeDateStep({ values, parsed, isRequired, invalidFieldRef, onChange }: Props): ReactNode {
  const t = useTranslate();
  return (
    <>
      <Card>
        <DateField
          ref={parsed.noticeDate ? undefined : invalidFieldRef}
          label={t('rejection.noticeDate')}
          hint={t('rejection.noticeDateHint')}
          isRequired={isRequired}
          value={values.noticeDate}
          onChange={(noticeDate) => onChange({ noticeDate })}
        />
      </Card>
      {parsed.noticeDate && <AppealCountdown noticeDate={parsed.noticeDate} />}
      {parsed.asksDecisionDate && (
        <Card>
          <DateField
            ref={invalidFieldRef}
            label={t('rejection.decisionDate')}
            hint={t('rejection.decisionDateHint')}
            error={parsed.isDecisionAfterNotice ? t('inputError.decisionAfterNotice') : undefined}
            isRequired={isRequired}
            value={values.decisionDate}
            onChange={(decisionDate) => onChange({ decisionDate })}
          />
        </Card>
      )}
      <GlossaryLinks terms={['appeal']} />
    </>
  );
}
