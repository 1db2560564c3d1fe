import type { ComponentProps, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { DeferredContent } from '@/components/common/DeferredContent';

/** Defers the lower part of a step, unless an invalid field in it may have to take the focus. */
export function DeferredFields({ isOnScreen, children }: ComponentProps<typeof DeferredContent>): ReactNode {
  const { errors } = useFormState();
  return (
    <DeferredContent isOnScreen={isOnScreen || Object.keys(errors).length > 0}>{children}</DeferredContent>
  );
}
