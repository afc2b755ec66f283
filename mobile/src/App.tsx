import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';
import { startTokenRevocation } from './api/signOut';
import { CrashBoundary } from './components/CrashBoundary';
import { useStoredSession } from './hooks/useStoredSession';
import { describeValidationIssue } from './locales/validationMessages';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type AppServices } from './services/services';
import { subscribeToInviteLinks } from './store/inviteStore';
import { colors } from './theme';

const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

z.config({ customError: describeValidationIssue });

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = useStoredSession(services) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => subscribeToInviteLinks(), []);
  useEffect(() => startTokenRevocation(services), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <CrashBoundary>{isReady && <RootNavigator />}</CrashBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
