import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { DeferredFields } from '@/components/editor/DeferredFields';
import { ProfileAmountField, ProfileChoiceField } from '@/components/editor/ProfileFields';
import { RareDeductions } from '@/components/editor/RareDeductions';
import { TENURES } from '@/engine/household/profile';
import { HOUSING_FIELDS_BY_TENURE, type ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';

export function AssetsStep(): ReactNode {
  const t = useTranslate();
  const tenure = useWatch<ProfileFormValues, 'tenure'>({ name: 'tenure' });
  return (
    <>
      <Card title={t('editor.home')}>
        <ProfileChoiceField
          name="tenure"
          layout="row"
          label={t('editor.tenure.label')}
          hint={t('editor.tenure.hint')}
          options={TENURES.map((value) => ({ value, label: t(`tenure.${value}`) }))}
        />
        {tenure &&
          HOUSING_FIELDS_BY_TENURE[tenure].map((field) => (
            <ProfileAmountField key={field} name={field} field={field} />
          ))}
      </Card>
      <DeferredFields>
        <Card title={t('editor.otherAssets')}>
          <ProfileAmountField name="financial" field="financial" />
          <ProfileAmountField name="other" field="other" />
          <ProfileAmountField name="debts" field="debts" />
        </Card>
        <RareDeductions fields={['longTermSavings']} />
        <GlossaryLinks terms={['assessedPrice', 'surrenderValue']} />
      </DeferredFields>
    </>
  );
}
