import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { useTranslate } from '@/hooks/use-translate';

export const Disclaimer = memo(function Disclaimer({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const t = useTranslate();
  const dismissButton = onDismiss && (
    <View style={styles.dismiss}>
      <IconButton icon="close" label={t('disclaimer.dismiss')} onPress={onDismiss} />
    </View>
  );
  return (
    <Notice tone="warning" title={t('disclaimer.title')} accessory={dismissButton}>
      <Typography variant="caption" color="warningDark">
        {t('disclaimer.text')}
      </Typography>
    </Notice>
  );
});

const styles = StyleSheet.create({
  dismiss: { margin: -spacing.md, marginLeft: 0 },
});
