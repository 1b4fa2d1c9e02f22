import { router, useFocusEffect } from 'expo-router';

// A redirect would put a second Home above the first.
const goHome = (): void => router.dismissTo('/');

export const GoHome = (): null => {
  useFocusEffect(goHome);
  return null;
};
