import { z } from 'zod';
import { privacyLevels } from '../privacyLevels';

export type { PrivacyLevel } from '../privacyLevels';

export const privacyLevelSchema = z.enum(privacyLevels);

/** What an output tells beside its picture. */
export const carriedKindSchema = z.enum([
  'location',
  'date',
  'camera',
  'author',
  'caption',
  'other',
]);

export type CarriedKind = z.infer<typeof carriedKindSchema>;
