import type { ReactNode } from 'react';

import { textScales } from '@/constants/theme';
import { TextScaleContext, useTextScale } from '@/hooks/use-text-scale';

/** Limits the text size inside a fixed bar, which would otherwise leave no room for content. */
export function BarTextScale({ children }: { children: ReactNode }): ReactNode {
  const textScale = Math.min(useTextScale(), textScales.large);
  return <TextScaleContext value={textScale}>{children}</TextScaleContext>;
}
