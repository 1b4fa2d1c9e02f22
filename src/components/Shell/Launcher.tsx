import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Signika_600SemiBold } from '@expo-google-fonts/signika/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { launch } from '@/atoms/launch';
import { changePrefs } from '@/atoms/prefs';
import { reasonOf } from '@/engine/failure';
import { services } from '@/services';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

type State = 'launching' | 'ready' | { problem: string };

/** Keeps the splash up until the fonts and the stored jobs are in. */
export const Launcher = ({ children }: { children: ReactNode }): ReactNode => {
  const [state, setState] = useState<State>('launching');
  const [fontsLoaded, fontError] = useFonts({
    Roboto_400Regular,
    Roboto_500Medium,
    Signika_600SemiBold,
    ...Ionicons.font,
  });
  const waiting = state === 'launching' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (state === 'ready') {
      return services.billing.onEntitlementChange((adFree) =>
        changePrefs({ adFree }),
      );
    }
    if (state !== 'launching') return;
    launch().then(
      () => setState('ready'),
      (error: unknown) => setState({ problem: reasonOf(error) }),
    );
  }, [state]);

  useEffect(() => {
    if (!waiting) hide();
  }, [waiting]);

  if (waiting) return null;
  if (state === 'ready') return children;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="The app cannot start"
      message={state.problem}
    >
      <Button label="Try again" onPress={() => setState('launching')} />
    </EmptyState>
  );
};
