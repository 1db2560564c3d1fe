import { memo, type ReactNode } from 'react';

import { Choice } from '@/components/common/Choice';
import type { RequiredDocument } from '@/engine/rules/schema';
import { useTranslate } from '@/hooks/use-translate';
import { selectPackText } from '@/lib/i18n';

interface Props {
  document: RequiredDocument;
  checked: boolean;
  onChange: (document: RequiredDocument, checked: boolean) => void;
}

export const DocumentItem = memo(function DocumentItem({ document, checked, onChange }: Props): ReactNode {
  const t = useTranslate();
  const reason = selectPackText(document.reason, document.reasonEn, t);
  const issuer = selectPackText(document.issuer, document.issuerEn, t);
  return (
    <Choice
      role="checkbox"
      label={selectPackText(document.title, document.titleEn, t)}
      description={`${reason}\n${t('checklist.issuer', { issuer })}`}
      isChecked={checked}
      onPress={() => onChange(document, !checked)}
    />
  );
});
