import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { changeView, settingsViewAtom } from '@/atoms/settingsForm';
import type { SheetName } from '@/atoms/settingsForm';
import { store } from '@/atoms/store';
import { outputOf } from '@/engine/model/outputs';
import type { ChosenSettings } from '@/engine/model/settings';
import { Sheet } from '../../Sheet';
import { PresetList } from '../presets/PresetList';
import { useSettingsForm } from '../useSettingsForm';
import { FormatChoices } from './FormatChoices';
import { OutputChoices } from './OutputChoices';
import { PrivacyChoices } from './PrivacyChoices';
import { ResizeChoices } from './ResizeChoices';

const sheets = {
  presets: { title: 'Presets', Choices: PresetList },
  resize: { title: 'Resize', Choices: ResizeChoices },
  format: { title: 'Format and paper', Choices: FormatChoices },
  output: { title: 'Output', Choices: OutputChoices },
  privacy: { title: 'Privacy', Choices: PrivacyChoices },
};

export const sheetTitle = (
  sheet: SheetName,
  settings: ChosenSettings,
): string =>
  sheet === 'format' && outputOf(settings).paged
    ? 'Paper'
    : sheets[sheet].title;

export const openSheet = (sheet: SheetName): void => {
  // A sheet rises above the keyboard only for a field of its own.
  Keyboard.dismiss();
  const forJob = sheet === 'output' || sheet === 'privacy';
  changeView({ sheet, typing: false, ...(forJob && { reach: 'job' }) });
};

// A sheet also reports that it has closed when another has taken its place.
const noteClosed = (sheet: SheetName): void => {
  if (store.get(settingsViewAtom).sheet !== sheet) return;
  changeView({ sheet: null, typing: false, refused: null });
};

export const OpenSheet = (): ReactNode => {
  const { sheet } = useAtomValue(settingsViewAtom);
  const { settings } = useSettingsForm();
  if (!sheet) return null;
  const { Choices } = sheets[sheet];
  return (
    <Sheet
      key={sheet}
      low={sheet !== 'presets'}
      title={sheetTitle(sheet, settings)}
      onClose={() => noteClosed(sheet)}
    >
      <Choices />
    </Sheet>
  );
};
