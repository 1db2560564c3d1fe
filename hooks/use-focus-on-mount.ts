import { useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';

import { moveFocusTo } from '@/lib/focus';

/** Returns a ref for a heading that takes the focus when it appears. */
export function useFocusOnMount(): RefObject<Text | null> {
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    if (headingRef.current) moveFocusTo(headingRef.current);
  }, []);
  return headingRef;
}
