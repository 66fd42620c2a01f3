import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { useServices } from '../../contexts/services';
import { ThemeContext } from '../../contexts/theme';
import { useSettings } from '../../stores/settings';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeColorScheme } = useServices();
  const preference = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setNativeColorScheme]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
        <PaperThemeProvider theme={isDark ? MD3DarkTheme : MD3LightTheme}>
          {children}
        </PaperThemeProvider>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
