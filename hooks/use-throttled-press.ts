import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface ThrottledPress {
  isThrottled: boolean;
  handlePress: () => void;
}

/** Ignores the second tap of a double tap. */
export function useThrottledPress(onPress: () => void): ThrottledPress {
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isThrottled]);

  function handlePress(): void {
    if (isThrottled) return;
    setIsThrottled(true);
    onPress();
  }

  return { isThrottled, handlePress };
}
