/**
 * `full` leaves only the picture, `keepDate` adds the date taken, and `off`
 * carries the source's metadata over.
 */
export const privacyLevels = ['full', 'keepDate', 'off'] as const;

export type PrivacyLevel = (typeof privacyLevels)[number];
