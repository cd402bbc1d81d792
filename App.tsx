import './global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ToastHost } from '@/components/ToastHost';
import { AppProviders } from '@/contexts/AppProviders';
import { FONT_SOURCES } from '@/fonts';
import { useLaunchState } from '@/hooks/useLaunchState';
import { RootNavigator } from '@/routes/RootNavigator';
import { LoadErrorScreen } from '@/screens/error/LoadErrorScreen';
import type { Services } from '@/services/types';
import { colors } from '@/theme';

void SplashScreen.preventAutoHideAsync();
SplashScreen.setOptions({ fade: true });

type Props = { createServices: () => Promise<Services> };

function AppContent({ createServices }: Props) {
  const launchState = useLaunchState(createServices);
  if (!launchState) return null;

  return (
    <AppProviders {...launchState}>
      <RootNavigator onReady={SplashScreen.hide} />
    </AppProviders>
  );
}

export function App({ createServices }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error, the system font keeps the app usable.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.screen }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <DoubleTapGuard>
          <ErrorBoundary FallbackComponent={LoadErrorScreen} onError={SplashScreen.hide}>
            <AppContent createServices={createServices} />
          </ErrorBoundary>
        </DoubleTapGuard>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
