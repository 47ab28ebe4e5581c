import { z } from 'zod';

import { photoKeySchema } from './media';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const LANGUAGES = ['nl', 'de', 'fr', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export const FALLBACK_LANGUAGE: Language = 'en';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
const themePreferenceSchema = z.enum(THEME_PREFERENCES);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

/** The switches in Settings. `reminders` and `zoneAlerts` are local to the phone. */
export const NOTIFICATION_CATEGORIES = [
  'comments',
  'likes',
  'reviews',
  'projectActivity',
  'reminders',
  'zoneAlerts',
] as const;
const notificationCategorySchema = z.enum(NOTIFICATION_CATEGORIES);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

export const DISPLAY_NAME_MAX_LENGTH = 40;
export const displayNameSchema = createTextSchema(2, DISPLAY_NAME_MAX_LENGTH);

/** What other users see of an account. It is replaced by null for a former member. */
export const personSchema = z.object({
  id: idSchema,
  /** Empty until the user completes Profile setup. */
  displayName: z.string(),
  /** Relative to the API's address. */
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  email: z.email(),
  language: languageSchema,
  theme: themePreferenceSchema,
  /** "Let neighbours find me". */
  isDiscoverable: z.boolean(),
  mutedNotificationCategories: z.array(notificationCategorySchema),
  canCreateProjects: z.boolean(),
  termsAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    avatarKey: photoKeySchema.nullable(),
    language: languageSchema,
    theme: themePreferenceSchema,
    isDiscoverable: z.boolean(),
    mutedNotificationCategories: z
      .array(notificationCategorySchema)
      .max(NOTIFICATION_CATEGORIES.length),
    hasAcceptedTerms: z.literal(true),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export function hasCompletedProfile(user: User): boolean {
  return user.displayName !== '';
}
