import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';

/** The title of an earner, transfer or vehicle row, with the button that removes the row. */
export function RowHeading({ title, onRemove }: { title: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isSpread>
      <Typography role="heading" aria-level={3} variant="section" color="brandDark">
        {title}
      </Typography>
      <TextButton
        icon="remove-circle-outline"
        label={t('action.remove')}
        spokenLabel={`${t('action.remove')}: ${title}`}
        onPress={onRemove}
      />
    </Row>
  );
}
