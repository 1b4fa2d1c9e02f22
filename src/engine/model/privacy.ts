import { z } from 'zod';

/**
 * `full` leaves only the picture, `keepDate` adds the date taken, and `off`
 * carries the source's metadata over.
 */
export const privacyLevelSchema = z.enum(['full', 'keepDate', 'off']);

export type PrivacyLevel = z.infer<typeof privacyLevelSchema>;

/** What an output tells beside its picture. */
export const carriedKindSchema = z.enum([
  'location',
  'date',
  'camera',
  'author',
  'other',
]);

export type CarriedKind = z.infer<typeof carriedKindSchema>;
