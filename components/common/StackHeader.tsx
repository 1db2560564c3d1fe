import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '@/components/common/HeaderBar';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { sizes, spacing } from '@/constants/theme';
import { useFocusOnMount } from '@/hooks/use-focus-on-mount';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';

interface Props {
  title: string;
  /** Shown at the right edge. */
  accessory?: ReactNode;
}

export const StackHeader = memo(function StackHeader({ title, accessory }: Props): ReactNode {
  const t = useTranslate();
  const titleRef = useFocusOnMount();
  return (
    <HeaderBar style={styles.bar}>
      <IconButton icon="chevron-back" label={t('action.leaveScreen')} onPress={navigateBack} />
      <Typography ref={titleRef} role="heading" aria-level={1} variant="section" isCentered>
        {title}
      </Typography>
      <View style={styles.accessory}>{accessory}</View>
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  bar: { padding: spacing.xs },
  accessory: { minWidth: sizes.touchTarget },
});
