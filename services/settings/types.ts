import { z } from 'zod/v3';

import { TEXT_SIZES } from '@/constants/theme';
import { LANGUAGES } from '@/lib/i18n';

/** Each field falls back to its default, so stored settings stay readable when fields are added. */
export const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  textSize: z.enum(TEXT_SIZES).catch('normal'),
  isDisclaimerDismissed: z.boolean().catch(false),
  activeProfileId: z.string().nullable().catch(null),
  lastUpdateCheckAt: z.string().datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
