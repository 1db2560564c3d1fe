import { useDeferredValue, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

/** False during a step's first render, unless an invalid field below its top may have to take the focus. */
function useShowsAllFields(): boolean {
  const { errors } = useFormState();
  return useDeferredValue(true, Object.keys(errors).length > 0);
}

/** Mounts the lower part of a step in a background render. */
export function DeferredFields({ children }: { children: ReactNode }): ReactNode {
  return useShowsAllFields() && children;
}

/** Like `DeferredFields` for all rows but the first. A row added later mounts at once, and takes the focus. */
export function DeferredRows({ children }: { children: ReactNode[] }): ReactNode {
  return useShowsAllFields() ? children : children.slice(0, 1);
}
