import { usePreventRemove } from 'expo-router/react-navigation';

export type UseBackGuard = (active: boolean, onBack: () => void) => void;

/** While `active`, every way back calls `onBack` and the screen stays. */
export const useBackGuard: UseBackGuard = usePreventRemove;
