import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { useTranslate } from '@/hooks/use-translate';

/** The title of an earner, transfer or vehicle row, with the button that removes the row. */
export function RowHeading({ title, onRemove }: { title: string; onRemove: () => void }): ReactNode {
  const t = useTranslate();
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
