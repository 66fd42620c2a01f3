import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { I18nProvider } from './I18nProvider';
import { ThemeProvider } from './ThemeProvider';
import { TodayProvider } from './TodayProvider';
import { useSettings } from '../../stores/settings';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Queries read the local database: they run offline, and only a write makes them stale. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Everything that a screen needs, except the database. Renders nothing behind the splash screen. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  useEffect(() => {
    void Promise.resolve(useSettings.persist.rehydrate()).then(() => setAreSettingsLoaded(true));
  }, []);

  if (!areSettingsLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <I18nProvider>
            <TodayProvider>{children}</TodayProvider>
          </I18nProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
