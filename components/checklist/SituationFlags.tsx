import { useMemo, type ReactNode } from 'react';

import { ChoiceField } from '@/components/common/ChoiceField';
import { Disclosure } from '@/components/common/Disclosure';
import { DOCUMENT_FLAGS, type DocumentFlags } from '@/engine/household/profile';
import { useTranslate } from '@/hooks/use-translate';
import { useSaveChecklistFlag } from '@/services/checklist/mutations';
import { useRules } from '@/services/rules/queries';

/** The situations that choose the documents. Changing one here leaves the profile as it is. */
export function SituationFlags({ profileId, flags }: { profileId: string; flags: DocumentFlags }): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const saveFlag = useSaveChecklistFlag();
  const options = useMemo(
    () => DOCUMENT_FLAGS.map((flag) => ({ value: flag, label: t(`flag.${flag}`, guidance) })),
    [guidance, t],
  );
  const enabledOptions = options.filter(({ value }) => flags[value]);
  return (
    <Disclosure
      label={t('checklist.changeSituation')}
      caption={enabledOptions.map(({ label }) => label).join(' · ')}
    >
      <ChoiceField
        layout="row"
        label={t('editor.flags.label')}
        hint={t('checklist.situationHint')}
        options={options}
        value={enabledOptions.map(({ value }) => value)}
        onSelect={(flag) => saveFlag({ profileId, flag, enabled: !flags[flag] })}
      />
    </Disclosure>
  );
}
