import { usePreventRemove } from 'expo-router/react-navigation';
import { Platform } from 'react-native';

/** While `active`, every way back calls `onBack` and the screen stays. */
export const useBackGuard = (active: boolean, onBack: () => void): void =>
  usePreventRemove(active, ({ data }) => {
    // The browser's own button has already left this address.
    if (Platform.OS === 'web' && data.action.type === 'RESET') {
      window.history.forward();
    }
    onBack();
  });
