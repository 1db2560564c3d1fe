/** Resolves once the next frame has been painted, so that what follows cannot delay it. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
