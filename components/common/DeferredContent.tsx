import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Mounts the content at once. For the first items of a list. */
  isOnScreen?: boolean;
  children: ReactNode;
}

/** Mounts content that starts off screen in a background render, after the top of the screen. */
export function DeferredContent({ isOnScreen = false, children }: Props): ReactNode {
  return useDeferredValue(true, isOnScreen) && children;
}
