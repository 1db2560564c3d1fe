import { openURL } from 'expo-linking';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** Opens the dialler with the number filled in, which needs no permission. */
export const HelplineButton = memo(function HelplineButton(): ReactNode {
  const t = useTranslate();
  const { helpline } = useRules().pack.guidance;
  const showToast = useShowToast();

  function handlePress(): void {
    openURL(`tel:${helpline}`).catch(() => showToast(t('helpline.unavailable', { helpline }), 'warning'));
  }

  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label={t('helpline.call', { helpline })}
      onPress={handlePress}
    />
  );
});
