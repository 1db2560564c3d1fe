/** Moves the keyboard's and the screen reader's focus to `element`, which is not a control. */
export function moveFocusTo(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
