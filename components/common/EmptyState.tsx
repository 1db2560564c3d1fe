import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { Typography } from '@/components/common/Typography';
import { spacing, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.content}>
        <IconDisc icon={icon} tone={tone} size="large" />
        <Typography role="heading" aria-level={2} variant="title" isCentered>
          {title}
        </Typography>
        <Typography color="secondary" isCentered>
          {message}
        </Typography>
      </View>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
