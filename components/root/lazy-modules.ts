/* eslint-disable @typescript-eslint/no-require-imports -- These modules are large, and Home needs none of them. */

export function loadToastModule(): typeof import('@/components/root/ToastOverlay') {
  return require('@/components/root/ToastOverlay');
}

/** Listed apart from the screens that import them, so that no single step blocks a tap for long. */
export const LIBRARY_LOADERS: (() => unknown)[] = [
  () => require('react-native-reanimated'),
  () => require('react-native-gesture-handler'),
  () => require('@gorhom/bottom-sheet'),
];
