import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { colors, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const LARGE_TEXT_SCALE = 1.25;

/** Decorative: the text beside an icon carries its meaning. */
export const Icon = memo(function Icon({ name, color = 'secondary', size = 22 }: Props): ReactNode {
  const scale = useIsLargeText() ? LARGE_TEXT_SCALE : 1;
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size * scale} />;
});
