import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FigureTable } from '@/components/common/FigureTable';
import { MenuRow } from '@/components/common/MenuRow';
import { Typography } from '@/components/common/Typography';
import { EditProfileButton } from '@/components/households/EditProfileButton';
import { useTranslate } from '@/hooks/use-translate';
import { describeHousehold, listHouseholdFigures } from '@/lib/text/household';
import type { HouseholdRecord } from '@/services/households/types';

export function ConfirmProfileStep({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  return (
    <>
      <Typography color="secondary" isCentered>
        {t('rejection.confirmHint')}
      </Typography>
      <Card title={record.label}>
        <Typography>{describeHousehold(record, t)}</Typography>
        <FigureTable figures={listHouseholdFigures(record.household, t)} />
        <EditProfileButton profileId={record.id} />
      </Card>
      <Card>
        <MenuRow
          icon={record.obligation ? 'checkmark' : 'help'}
          tone={record.obligation ? 'success' : 'warning'}
          label={t('tool.obligation.title')}
          caption={t(record.obligation ? 'overview.done' : 'rejection.obligationUnchecked')}
          onPress={() => router.navigate('/obligation')}
        />
      </Card>
    </>
  );
}
