import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { prefsAtom } from '@/atoms/prefs';
import { radius, space } from '@/constants';
import type { Preset } from '@/engine/model/prefs';
import { useChoiceLook } from '@/hooks/useChoiceLook';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { IconLine } from '../../IconLine';
import { Row } from '../../Row';
import { checkNumbers } from '../checkNumbers';
import { Hint } from '../formParts';
import { summaryOf } from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';
import { addPreset, deletePreset, renamePreset } from './ownPresets';
import { PresetChoiceButton } from './PresetChoiceButton';
import { PresetName } from './PresetName';
import { usePresets } from './usePresets';

/** Every preset with all that it sets. The user's own are saved, renamed and deleted here. */
export const PresetList = (): ReactNode => {
  const lookOf = useChoiceLook();
  const own = useAtomValue(prefsAtom).presets;
  const presets = usePresets();
  const { settings } = useSettingsForm();
  const [naming, setNaming] = useState<Preset | 'new' | null>(null);

  // Alone in the sheet, so that the field is never under the keyboard.
  if (naming) {
    const isNew = naming === 'new';
    return (
      <>
        <Hint>{summaryOf(isNew ? settings : naming.settings)}</Hint>
        <PresetName
          name={isNew ? '' : naming.name}
          others={own.filter((other) => other !== naming)}
          onCancel={() => setNaming(null)}
          onSave={(name) => {
            if (isNew) addPreset(name, settings);
            else renamePreset(naming, name);
            setNaming(null);
          }}
        />
      </>
    );
  }
  return (
    <>
      <Button
        icon="bookmark-outline"
        label="Save as preset"
        onPress={() => checkNumbers() && setNaming('new')}
      />
      <View>
        {presets.map((preset) => {
          const { id, icon, name, summary, chosen } = preset;
          const saved = own.find((one) => one.id === id);
          return (
            <Row key={id} style={styles.line}>
              <PresetChoiceButton
                preset={preset}
                style={[styles.choice, chosen && lookOf(true)]}
              >
                <IconLine icon={icon} title={name} detail={summary} />
              </PresetChoiceButton>
              {saved && (
                <>
                  <IconButton
                    icon="create-outline"
                    label={`Rename ${name}`}
                    onPress={() => setNaming(saved)}
                  />
                  <IconButton
                    icon="trash-outline"
                    label={`Delete ${name}`}
                    onPress={() => deletePreset(saved)}
                  />
                </>
              )}
            </Row>
          );
        })}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  line: { gap: 0 },
  choice: { flex: 1, padding: space.sm, borderRadius: radius.md },
});
