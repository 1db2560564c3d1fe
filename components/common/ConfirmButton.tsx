import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import type { IconName } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Typography } from '@/components/common/Typography';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  label: string;
  icon?: IconName;
  /** Says what will be lost. */
  message: string;
  confirmLabel?: string;
  onConfirm: () => void;
}

/** A destructive action that asks for confirmation in a sheet. */
export function ConfirmButton({
  label,
  icon = 'trash-outline',
  message,
  confirmLabel,
  onConfirm,
}: Props): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = (): void => setIsOpen(false);

  function handleConfirm(): void {
    setIsOpen(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="dangerOutline" icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={handleClose}>
          <Typography>{message}</Typography>
          <ButtonPair
            secondary={{ label: t('action.cancel'), onPress: handleClose }}
            primary={{ label: confirmLabel ?? t('action.delete'), variant: 'danger', onPress: handleConfirm }}
          />
        </Sheet>
      )}
    </>
  );
}
