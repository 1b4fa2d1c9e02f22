// Unix, Apple, Windows and .NET count from these years.
const origins = [1970, 2001, 1601, 1].map(
  (year) => new Date(0).setUTCFullYear(year) / 1000,
);
// A count is in UTC, and the file's clock may be in any zone.
const widestZone = 15 * 3600;

/** What may be a count of seconds, in decimal or hexadecimal. */
export const counts = /\d{9,}(?:\.\d+)?|(?<![a-z\d])[a-f\d]{8}(?![a-z\d])/gi;

export const countsTo = (takenAt: string, count: string): boolean =>
  origins.some((origin) => {
    const since = Date.parse(`${takenAt}Z`) / 1000 - origin;
    // What follows the whole seconds is their fraction.
    const decimal = Number(count.slice(0, `${since}`.length));
    return [decimal, parseInt(count, 16)].some(
      (seconds) => Math.abs(seconds - since) <= widestZone,
    );
  });
