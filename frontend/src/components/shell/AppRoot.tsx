import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { LoadingState } from '@/components/ui/States';
import { ToastHost } from '@/components/ui/Toast';
import { useProfile } from '@/hooks/useAccount';
import { useLanguageChoice } from '@/hooks/useText';
import { declareLanguage } from '@/services/pageLanguage';
import { persistor, store } from '@/store';
import { colors, fonts } from '@/styles/tokens';
import { CrashBoundary } from './CrashBoundary';

/** Navigators paint their own ground, which shows between two screens. */
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function AppRoot() {
  // A font that fails to load is no reason to keep orders off the screen.
  const [loaded, failed] = useFonts({
    [fonts.regular]: Manrope_400Regular,
    [fonts.bold]: Manrope_700Bold,
  });

  return (
    <View style={styles.root}>
      <StatusBar style="dark" />
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          {loaded || failed ? <Pages /> : <LoadingState />}
        </PersistGate>
      </Provider>
    </View>
  );
}

function Pages() {
  const profile = useProfile();
  const language = useLanguageChoice();
  useEffect(() => declareLanguage(language), [language]);
  return (
    <CrashBoundary>
      <ThemeProvider value={NAVIGATION_THEME}>
        <Slot />
      </ThemeProvider>
      {/* One account's toast does not outlast its sign-in. */}
      <ToastHost key={profile?.id} />
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
