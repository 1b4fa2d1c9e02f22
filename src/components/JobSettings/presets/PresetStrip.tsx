import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollView } from 'react-native';
import { radius, space } from '@/constants';
import { useChoiceLook } from '@/hooks/useChoiceLook';
import { usePalette } from '@/hooks/usePalette';
import { Button } from '../../Button';
import { Icon } from '../../Icon';
import { Label } from '../../Label';
import { Row } from '../../Row';
import { openSheet } from '../sheets/OpenSheet';
import { SideScroll } from '../SideScroll';
import { PresetChoiceButton } from './PresetChoiceButton';
import { usePresets } from './usePresets';

export const PresetStrip = (): ReactNode => {
  const palette = usePalette();
  const lookOf = useChoiceLook();
  const presets = usePresets();
  const plain = { backgroundColor: palette.surface, borderColor: palette.line };
  const scroller = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const chosenAt = places[presets.find(({ chosen }) => chosen)?.id ?? ''];
  // The chosen one may lie off the screen, as after a tap in the full list.
  useEffect(() => {
    if (chosenAt === undefined) return;
    scroller.current?.scrollTo({ x: Math.max(0, chosenAt - space.xl) });
  }, [chosenAt]);
  return (
    <Row style={styles.strip}>
      <SideScroll ref={scroller} style={styles.scroll}>
        <Row
          key={presets.map(({ id, name }) => id + name).join()}
          role="radiogroup"
          aria-label="Presets"
        >
          {presets.map((preset) => (
            <PresetChoiceButton
              key={preset.id}
              preset={preset}
              onLayout={({ nativeEvent: { layout } }) =>
                setPlaces((all) => ({ ...all, [preset.id]: layout.x }))
              }
              style={[styles.chip, preset.chosen ? lookOf(true) : plain]}
            >
              <Icon name={preset.icon} size={18} />
              <Label strong small tone={preset.chosen ? 'accent' : 'text'}>
                {preset.name}
              </Label>
            </PresetChoiceButton>
          ))}
        </Row>
      </SideScroll>
      <Button
        kind="quiet"
        label="More"
        aria-label="More presets"
        style={[styles.more, { borderColor: palette.line }]}
        onPress={() => openSheet('presets')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { gap: 0, marginRight: -space.md },
  scroll: { flex: 1, flexGrow: 1, marginRight: 0 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  more: { paddingHorizontal: 12, borderLeftWidth: 1, borderRadius: 0 },
});
