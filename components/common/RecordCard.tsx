import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import { useCardStyle } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  captions: string[];
  badges: BadgeProps[];
  onPress: () => void;
}

/** One entry of a list of households or saved results. */
export function RecordCard({ title, captions, badges, onPress }: Props): ReactNode {
  const cardStyle = useCardStyle();
  const spokenLabel = [title, ...captions, ...badges.map(({ label }) => label)].join(', ');
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={[cardStyle, styles.card]}>
      <View style={styles.text}>
        <Typography variant="section">{title}</Typography>
        {captions.map((caption) => (
          <Typography key={caption} variant="caption">
            {caption}
          </Typography>
        ))}
        {badges.length > 0 && (
          <Row>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </View>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
});
