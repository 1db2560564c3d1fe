import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { FollowUpQuestion, RelevantQuestionsProvider } from '@/components/editor/FollowUpQuestion';
import { useProfileField } from '@/components/editor/use-profile-field';
import type { ProfileFlag } from '@/engine/household/profile';
import { getImpliedFlags, resolveFlags } from '@/engine/profile-form/flags';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** The flags that earlier steps cannot answer come first. */
const FLAG_ORDER: ProfileFlag[] = [
  'elderly',
  'schoolChild',
  'disabled',
  'severelyDisabled',
  'tenant',
  'homeowner',
  'vehicleOwner',
];

function WorkAbilityCard(): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const { props, onChange } = useProfileField('nobodyCanWork');
  const options = [
    { value: false, label: t('editor.work.someone') },
    {
      value: true,
      label: t('editor.work.nobody'),
      description: t('editor.work.nobodyDescription', guidance),
    },
  ];
  return (
    <Card>
      <ChoiceField
        layout="row"
        label={t('editor.work.label')}
        hint={t('editor.work.hint')}
        options={options}
        onSelect={onChange}
        {...props}
      />
    </Card>
  );
}

export function SituationStep(): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const { props, onChange } = useProfileField('flags');
  const { flags, impliedFlags } = useWatch({
    compute: (values: ProfileFormValues) => ({
      flags: resolveFlags(values),
      impliedFlags: getImpliedFlags(values),
    }),
  });
  const options = FLAG_ORDER.map((flag) => ({
    value: flag,
    label: t(`flag.${flag}`, guidance),
    isLocked: flag in impliedFlags,
    description: flag in impliedFlags ? t('editor.flags.locked') : undefined,
  }));
  return (
    <>
      <RelevantQuestionsProvider>
        <FollowUpQuestion name="nobodyCanWork">
          <WorkAbilityCard />
        </FollowUpQuestion>
      </RelevantQuestionsProvider>
      <Card>
        <ChoiceField
          layout="row"
          label={t('editor.flags.label')}
          hint={t('editor.flags.hint')}
          options={options}
          value={FLAG_ORDER.filter((flag) => flags[flag])}
          onSelect={(flag) => onChange({ ...props.value, [flag]: !flags[flag] })}
        />
      </Card>
      <GlossaryLinks terms={['severeDisability']} />
    </>
  );
}
