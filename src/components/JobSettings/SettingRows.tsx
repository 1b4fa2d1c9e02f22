import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { settingsViewAtom } from '@/atoms/settingsForm';
import type { SheetName } from '@/atoms/settingsForm';
import { space } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { sheetOf } from './checkNumbers';
import {
  formatWords,
  outputWords,
  privacyWords,
  resizeWords,
} from './settingsWords';
import { openSheet, sheetTitle } from './sheets/OpenSheet';
import { useSettingsForm } from './useSettingsForm';

interface Props {
  sheet: SheetName;
  value: string;
  warns?: boolean;
}

const SettingRow = ({ sheet, value, warns }: Props): ReactNode => {
  const palette = usePalette();
  const { settings, problems } = useSettingsForm();
  const isOpen = useAtomValue(settingsViewAtom).sheet === sheet;
  const isWrong =
    !isOpen && [...problems.keys()].some((name) => sheetOf[name] === sheet);
  const title = sheetTitle(sheet, settings);
  const shown = isWrong ? 'Check the numbers' : value;
  const tone = warns ? 'warning' : 'muted';
  return (
    <Tappable
      testID={`row-${sheet}`}
      aria-label={`${title}: ${shown}`}
      onPress={() => openSheet(sheet)}
      style={[styles.row, { borderColor: palette.line }]}
    >
      <View style={styles.words}>
        <Label strong>{title}</Label>
        <Label tone={isWrong ? 'danger' : tone} style={styles.value}>
          {shown}
        </Label>
      </View>
      <Icon name="chevron-forward-outline" size={18} tone="outline" />
    </Tappable>
  );
};

/** Every other choice, as a row that shows its value and opens a sheet. */
export const SettingRows = (): ReactNode => {
  const { job, settings } = useSettingsForm();
  const output = (
    <SettingRow sheet="output" value={outputWords(job.settings)} />
  );
  if (job.action === 'clean') return output;
  return (
    <View>
      <SettingRow sheet="resize" value={resizeWords(settings)} />
      <SettingRow sheet="format" value={formatWords(settings)} />
      {output}
      <SettingRow
        sheet="privacy"
        value={privacyWords[settings.privacy]}
        warns={settings.privacy === 'off'}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  // A value that does not fit beside its title goes under it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { maxWidth: '100%' },
});
