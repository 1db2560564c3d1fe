import { router } from 'expo-router';

import { TOOLS, type ToolName } from '@/constants/tools';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it, and goes to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A null `profileId` creates a profile. Save then opens the result, or goes back to the caller. */
export function openProfileEditor(profileId: string | null, afterSave: 'result' | 'back'): void {
  router.navigate({
    pathname: '/households/edit',
    params: profileId ? { profileId, afterSave } : { afterSave },
  });
}

/** The overview leads to every other tool, so opening it unwinds the stack instead of growing it. */
export function openTool(name: ToolName): void {
  if (name === 'overview') router.dismissTo(TOOLS[name].route);
  else router.navigate(TOOLS[name].route);
}

export function openOverview(): void {
  router.navigate(TOOLS.overview.route);
}
