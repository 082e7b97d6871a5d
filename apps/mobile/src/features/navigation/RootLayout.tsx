import { I18nProvider } from '@lingui/react';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useSessionStore, useShopsStore } from '@/account/account-store';
import { i18n } from '@/i18n/setup';
import { useAppUpdates } from '@/platform/use-app-updates';
import { usePreferences } from '@/preferences';
import { getTheme, OverlayHost, ThemeContext, useIsIconFontLoading } from '@/ui';

export function RootLayout() {
  useAppUpdates();
  const isDark = useColorScheme() === 'dark';
  const isLargeType = usePreferences((preferences) => preferences.isLargeType);
  const theme = getTheme(isDark, isLargeType);
  const isSignedIn = useSessionStore((state) => state.session !== undefined);
  const hasShop = useShopsStore((state) => state.currentShopId !== undefined);
  if (useIsIconFontLoading()) return null;
  return (
    <I18nProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn && hasShop}>
              <Stack.Screen name="(shop)" />
            </Stack.Protected>
            <Stack.Protected guard={isSignedIn && !hasShop}>
              <Stack.Screen name="choose-shop" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
        <StatusBar style="auto" />
        <OverlayHost />
      </ThemeContext>
    </I18nProvider>
  );
}
