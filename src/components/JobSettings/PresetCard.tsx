import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants';
import { useChoiceLook } from '@/hooks/useChoiceLook';
import { Label } from '../Label';
import { Tappable } from '../Tappable';

interface Props {
  name: string;
  summary: string;
  chosen: boolean;
  onPress: () => void;
}

export const PresetCard = ({
  name,
  summary,
  chosen,
  onPress,
}: Props): ReactNode => {
  const lookOf = useChoiceLook();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={`${name}, ${summary}`}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[styles.card, lookOf(chosen)]}
    >
      <Label strong small numberOfLines={1} tone={chosen ? 'accent' : 'text'}>
        {name}
      </Label>
      <Label small tone="muted">
        {summary}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    maxWidth: 300,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
