import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isReadable } from '@/engine/model/lookups';
import { FramedPreview } from '../Editor/FramedPreview';
import { Section } from '../Section';
import { FormatSection } from './FormatSection';
import { FormSwitch } from './formParts';
import { OutputSection } from './OutputSection';
import { OwnPresetsSection } from './OwnPresetsSection';
import { PageSection } from './PageSection';
import { PaperSection } from './PaperSection';
import { PresetRow } from './PresetRow';
import { PrivacySection } from './PrivacySection';
import { ResetButton } from './ResetButton';
import { ResizeSection } from './ResizeSection';
import { SizeSection } from './SizeSection';
import { SourceWarnings } from './SourceWarnings';
import { useJobSettings } from './useSettingsForm';

/** For Compress and Images to PDF. The common choices come first. */
export const CompressSections = (): ReactNode => {
  const { draft, settings } = useJobSettings();
  const first = draft.items.find(isReadable);
  const pdfAction = draft.action === 'pdf';
  const forPdf = settings.output === 'pdf';
  return (
    <>
      <ResetButton />
      <View style={styles.top}>
        <PresetRow />
        {first && <FramedPreview item={first} settings={settings} />}
      </View>
      <SizeSection />
      {pdfAction ? <PageSection /> : <ResizeSection />}
      {!forPdf && <FormatSection />}
      <SourceWarnings />
      {!pdfAction && <OutputSection />}
      {!pdfAction && forPdf && <PageSection />}
      <PaperSection />
      {pdfAction && <ResizeSection />}
      <PrivacySection />
      <Section title="Detail">
        <FormSwitch
          name="enhance"
          label="Detail enhancement"
          hint="Lightly sharpens photos saved below quality 50."
        />
      </Section>
      <OwnPresetsSection />
    </>
  );
};

const styles = StyleSheet.create({ top: { gap: 12 } });
