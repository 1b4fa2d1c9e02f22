import {
  DefaultTheme,
  Stack,
  ThemeProvider,
  router,
  type Theme,
} from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { fonts, palettes, typeScale, type Palette } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { HeaderButton } from '../HeaderButton';

const titles = {
  scanner: 'Scan',
  selection: 'Selection',
  'job-settings': 'Settings',
  job: 'Results',
  compare: 'Compare',
  text: 'Text',
  settings: 'App settings',
};

const SettingsButton = (): ReactNode => (
  <HeaderButton
    icon="settings-outline"
    label="App settings"
    onPress={() => router.navigate('/settings')}
  />
);

// The browser header's own back button is too small for a thumb.
const WebBackButton = ({ canGoBack }: { canGoBack?: boolean }): ReactNode =>
  canGoBack && (
    <HeaderButton
      icon="arrow-back-outline"
      label="Back"
      onPress={() => router.back()}
    />
  );

// iOS styles the header's own buttons by the theme, not by the system's setting.
const themeOf = (palette: Palette): Theme => ({
  ...DefaultTheme,
  dark: palette === palettes.dark,
  colors: {
    ...DefaultTheme.colors,
    background: palette.ground,
    card: palette.ground,
    primary: palette.accent,
    text: palette.text,
  },
});

export const Navigator = (): ReactNode => {
  const palette = usePalette();
  return (
    <ThemeProvider value={themeOf(palette)}>
      <Stack
        screenOptions={{
          headerShadowVisible: false,
          headerTintColor: palette.accent,
          headerTitleStyle: {
            color: palette.text,
            fontFamily: fonts.heading,
            fontSize: typeScale.subhead,
          },
          headerBackButtonDisplayMode: 'minimal',
          headerLeft: Platform.select({ web: WebBackButton }),
          // From iOS 26 any drag to the right goes back, also on a slider or a corner.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="index"
          options={{ title: 'Compressor', headerRight: SettingsButton }}
        />
        {Object.entries(titles).map(([name, title]) => (
          <Stack.Screen key={name} name={name} options={{ title }} />
        ))}
      </Stack>
    </ThemeProvider>
  );
};
