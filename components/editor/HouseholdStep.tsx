import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Disclosure } from '@/components/common/Disclosure';
import { HouseholdSizeField } from '@/components/common/HouseholdSizeField';
import { Typography } from '@/components/common/Typography';
import { DeferredFields } from '@/components/editor/DeferredFields';
import { ProfileChoiceField, ProfileTextField } from '@/components/editor/ProfileFields';
import { useProfileField } from '@/components/editor/use-profile-field';
import { PLACES } from '@/engine/household/profile';
import { DEFAULT_LABEL } from '@/engine/input/label';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

export function HouseholdStep(): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const size = useProfileField('householdSize');
  return (
    <>
      <Card>
        <HouseholdSizeField
          label={t('editor.size.label')}
          hint={t('editor.size.hint', guidance)}
          onSelect={size.onChange}
          {...size.props}
        />
        <Disclosure label={t('editor.size.exceptionsLabel')}>
          <Typography color="secondary">{t('editor.size.exceptions', guidance)}</Typography>
        </Disclosure>
      </Card>
      <DeferredFields>
        <Card>
          <ProfileChoiceField
            name="place"
            label={t('editor.place.label')}
            hint={t('editor.place.hint')}
            options={PLACES.map((place) => ({ value: place, label: t(`place.${place}`) }))}
          />
        </Card>
        <Card>
          <ProfileTextField
            name="label"
            label={t('editor.label.label')}
            hint={t('editor.label.hint')}
            placeholder={DEFAULT_LABEL}
          />
        </Card>
      </DeferredFields>
    </>
  );
}
