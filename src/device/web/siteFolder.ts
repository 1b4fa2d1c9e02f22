/** Where the browser build is hosted: empty at a site's root, or such as `/photos`. */
export const siteFolder = process.env.EXPO_BASE_URL ?? '';
