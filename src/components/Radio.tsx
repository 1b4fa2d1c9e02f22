import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';

interface Props extends TappableProps {
  chosen: boolean;
  onPress: () => void;
}

/** One of several choices, in any look. */
export const Radio = ({ chosen, onPress, ...props }: Props): ReactNode => (
  <Tappable
    role="radio"
    aria-checked={chosen}
    onPress={() => {
      void selectionAsync();
      onPress();
    }}
    {...props}
  />
);
