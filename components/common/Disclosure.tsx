import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';

interface Props {
  label: string;
  caption?: string;
  isInitiallyExpanded?: boolean;
  /** Overrides the user's choice, for content that must be seen, such as an invalid field. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  caption,
  isInitiallyExpanded = false,
  isForcedOpen = false,
  children,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isForcedOpen && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <View style={styles.text}>
          <Typography isBold color="brand">
            {label}
          </Typography>
          {caption !== undefined && !isExpanded && <Typography variant="caption">{caption}</Typography>}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="brand" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
