/** The address at which Android opens the app when photos are shared into it. */
export const isShareLink = (url: string): boolean =>
  url.endsWith('://expo-sharing');
