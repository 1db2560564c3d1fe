import { useEffect, useRef, useState, type RefObject } from 'react';

import type { FieldHandle } from '@/components/common/Field';

interface ValidationFailure {
  hasFailed: boolean;
  /** Attach it to the first invalid field. */
  invalidFieldRef: RefObject<FieldHandle | null>;
  reportFailure: () => void;
  clearFailure: () => void;
}

/** Tracks a refused attempt to continue, and focuses the invalid field once its error has rendered. */
export function useValidationFailure(): ValidationFailure {
  const [failureCount, setFailureCount] = useState(0);
  const invalidFieldRef = useRef<FieldHandle>(null);

  useEffect(() => {
    if (failureCount > 0) invalidFieldRef.current?.focus();
  }, [failureCount]);

  return {
    hasFailed: failureCount > 0,
    invalidFieldRef,
    reportFailure: () => setFailureCount(failureCount + 1),
    clearFailure: () => setFailureCount(0),
  };
}
