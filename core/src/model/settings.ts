import { z } from 'zod';

export const LOCALES = ['ko', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
export const localeSchema = z.enum(LOCALES);

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const MAX_PROMPTS_PER_DAY = 6;

/** What follows the account to every phone. */
export const settingsSchema = z.object({
  locale: localeSchema.nullable().default(null),
  theme: z.enum(THEME_CHOICES).nullable().default(null),
  onboarded: z.boolean().default(false),
  promptsPerDay: z.int().min(1).max(MAX_PROMPTS_PER_DAY).default(3),
  aiConsent: z.boolean().default(false),
  notesConsent: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Each setting is a row named after it, so changes to different settings never collide. */
export const settingSchema = z.object({
  id: z.string().max(64),
  value: z.union([z.string().max(200), z.number(), z.boolean()]),
});
export type Setting = z.infer<typeof settingSchema>;

/** A value that only a newer version of the app understands reads as the default. */
export function settingsFrom(rows: { id: string; value: unknown }[]): Settings {
  const understood = rows.filter(
    ({ id, value }) => settingsSchema.safeParse({ [id]: value }).success,
  );
  return settingsSchema.parse(Object.fromEntries(understood.map(({ id, value }) => [id, value])));
}
