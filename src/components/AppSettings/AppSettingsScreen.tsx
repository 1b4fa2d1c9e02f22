import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { Href } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { changePrefs, prefsAtom } from '@/atoms/prefs';
import { isDevVariant } from '@/constants';
import { qualityRange } from '@/engine/model/settings';
import { useAdFree } from '@/hooks/useAdFree';
import { Button } from '../Button';
import { FormScroll } from '../FormScroll';
import { Label } from '../Label';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';
import { SwitchRow } from '../SwitchRow';
import { AdsSection, StoreProblem } from './AdsSection';
import { StorageSection } from './StorageSection';
import { PatternSection } from './PatternSection';

export const AppSettingsScreen = (): ReactNode => {
  const prefs = useAtomValue(prefsAtom);
  const purchase = useAdFree();
  return (
    <Screen footer={purchase.problem && <StoreProblem {...purchase.problem} />}>
      <FormScroll>
        <Section title="Defaults">
          <SliderRow
            label="Default quality"
            range={qualityRange}
            value={prefs.defaultQuality}
            onChange={(defaultQuality) => changePrefs({ defaultQuality })}
          />
          <SwitchRow
            label="Privacy mode by default"
            hint={
              prefs.defaultStrip
                ? 'New jobs remove location, camera and date.'
                : 'Off: new jobs keep location, camera and date. Clean Metadata always removes them.'
            }
            value={prefs.defaultStrip}
            onChange={(defaultStrip) => changePrefs({ defaultStrip })}
          />
        </Section>
        <PatternSection saved={prefs.namePattern} />
        <StorageSection />
        <AdsSection owned={prefs.adFree} {...purchase} />
        <Button
          kind="quiet"
          label="Privacy policy"
          onPress={() => router.navigate('/privacy')}
        />
        {isDevVariant && (
          <Button
            label="Check this device"
            onPress={() => router.navigate('/device-check' as Href)}
          />
        )}
        <Label small tone="muted">
          Version {Constants.expoConfig?.version}. Your photos are processed on
          this device and never uploaded.
        </Label>
      </FormScroll>
    </Screen>
  );
};
