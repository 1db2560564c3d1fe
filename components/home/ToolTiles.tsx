import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/common/Card';
import { IconDisc } from '@/components/common/IconDisc';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { TOOLS, type ToolName } from '@/constants/tools';
import { useIsLargeText } from '@/hooks/use-text-scale';
import { useTranslate } from '@/hooks/use-translate';
import { openTool } from '@/lib/navigation';

const TILE_NAMES: ToolName[] = ['calculator', 'obligation', 'compare', 'checklist', 'rejection', 'whatIf'];

export const ToolTiles = memo(function ToolTiles(): ReactNode {
  const t = useTranslate();
  const isLargeText = useIsLargeText();
  const cardStyle = useCardStyle();
  return (
    <View style={styles.grid}>
      {TILE_NAMES.map((name) => (
        <Touchable
          key={name}
          onPress={() => openTool(name)}
          style={[cardStyle, styles.tile, isLargeText && styles.fullWidthTile]}
        >
          <IconDisc icon={TOOLS[name].icon} tone={TOOLS[name].tone} size="medium" />
          <Typography isBold style={styles.title}>
            {t(`tool.${name}.title`)}
          </Typography>
          <Typography variant="caption">{t(`tool.${name}.caption`)}</Typography>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: 0 },
  fullWidthTile: { flexBasis: '100%' },
  title: { marginTop: spacing.sm },
});
