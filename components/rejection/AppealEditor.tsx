import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Field } from '@/components/common/Field';
import { InputBox } from '@/components/common/InputBox';
import { Notice } from '@/components/common/Notice';
import { PrintButton } from '@/components/common/PrintButton';
import { QueryContent } from '@/components/common/QueryContent';
import { AppealCountdown } from '@/components/rejection/AppealCountdown';
import { useTranslate } from '@/hooks/use-translate';
import { buildAppealPage, buildAppealText } from '@/lib/print/appeal-draft';
import { useSaveAppealText } from '@/services/rejections/mutations';
import { useAppealText } from '@/services/rejections/queries';
import type { RejectionCase } from '@/services/rejections/types';

interface Props {
  rejectionCase: RejectionCase;
  label: string;
}

function AppealTextEditor({
  rejectionCase,
  label,
  storedText,
}: Props & { storedText: string | null }): ReactNode {
  const t = useTranslate();
  const { save: saveAppealText, hasFailed: hasSaveFailed } = useSaveAppealText();
  const [editedText, setEditedText] = useState(storedText);
  const { id, review } = rejectionCase;
  const text = editedText ?? buildAppealText(rejectionCase, review);

  /** Null goes back to the generated text. */
  function handleChange(appealText: string | null): void {
    setEditedText(appealText);
    saveAppealText({ id, appealText });
  }

  return (
    <>
      {!review.verdict.mayQualify && (
        <Notice
          tone="warning"
          title={t('appeal.officeLooksRight')}
          message={t('appeal.officeLooksRightMessage')}
        />
      )}
      <Card title={label}>
        <Field label={t('appeal.text')} hint={t('appeal.textHint')}>
          <InputBox
            multiline
            aria-label={t('appeal.text')}
            value={text}
            onChangeText={handleChange}
            style={styles.input}
          />
        </Field>
        {hasSaveFailed && (
          <Notice isAlert tone="danger" title={t('storage.writeFailed')}>
            <Button label={t('action.retry')} onPress={() => handleChange(editedText)} />
          </Notice>
        )}
        <PrintButton page={buildAppealPage(text, rejectionCase)} />
      </Card>
      <DeferredContent>
        <AppealCountdown noticeDate={rejectionCase.noticeDate} />
        {editedText !== null && (
          <ConfirmButton
            icon="refresh"
            label={t('appeal.regenerate')}
            message={t('appeal.regenerateMessage')}
            confirmLabel={t('action.reset')}
            onConfirm={() => handleChange(null)}
          />
        )}
        <Disclaimer />
      </DeferredContent>
    </>
  );
}

export function AppealEditor(props: Props): ReactNode {
  const query = useAppealText(props.rejectionCase.id);
  return (
    <QueryContent query={query}>
      {(storedText) => <AppealTextEditor storedText={storedText} {...props} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  input: { height: 340, textAlignVertical: 'top' },
});
