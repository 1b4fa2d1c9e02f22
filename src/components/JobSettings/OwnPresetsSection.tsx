import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { prefsAtom } from '@/atoms/prefs';
import type { Preset } from '@/engine/model/prefs';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Row } from '../Row';
import { Section } from '../Section';
import { Hint } from './formParts';
import { addPreset, deletePreset, renamePreset } from './ownPresets';
import { PresetName } from './PresetName';
import { summaryOf } from './settingsWords';
import { useJobSettings } from './useSettingsForm';

export const OwnPresetsSection = (): ReactNode => {
  const { presets } = useAtomValue(prefsAtom);
  const { submit } = useJobSettings();
  const [naming, setNaming] = useState<Preset | 'new' | null>(null);
  const stopNaming = (): void => setNaming(null);

  return (
    <Section title="Your presets">
      {presets.map((preset) =>
        preset === naming ? (
          <PresetName
            key={preset.id}
            name={preset.name}
            others={presets.filter((other) => other !== preset)}
            onCancel={stopNaming}
            onSave={(name) => {
              renamePreset(preset, name);
              stopNaming();
            }}
          />
        ) : (
          <Row key={preset.id}>
            <View style={styles.words}>
              <Label strong>{preset.name}</Label>
              <Hint>{summaryOf(preset.settings)}</Hint>
            </View>
            <IconButton
              icon="pencil-outline"
              label={`Rename ${preset.name}`}
              onPress={() => setNaming(preset)}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${preset.name}`}
              onPress={() => deletePreset(preset)}
            />
          </Row>
        ),
      )}
      {naming === 'new' ? (
        <PresetName
          name=""
          others={presets}
          onCancel={stopNaming}
          onSave={(name) =>
            submit((settings) => {
              addPreset(name, settings);
              stopNaming();
            })
          }
        />
      ) : (
        <Button
          icon="bookmark-outline"
          label="Save as preset"
          onPress={() => submit(() => setNaming('new'))}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });
