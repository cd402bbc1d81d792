import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CameraCaptureScreen } from '@/screens/capture/CameraCaptureScreen';
import { DrawDetailScreen } from '@/screens/draws/DrawDetailScreen';
import { EditDrawScreen } from '@/screens/draws/EditDrawScreen';
import { SavedDrawsScreen } from '@/screens/draws/SavedDrawsScreen';
import { HelpScreen } from '@/screens/help/HelpScreen';
import { MeterScreen } from '@/screens/meter/MeterScreen';
import { EnterReadingScreen } from '@/screens/reading/EnterReadingScreen';
import { SiteReportScreen } from '@/screens/report/SiteReportScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';
import { colors } from '@/theme';

import type { RootStackParamList } from './types';
import { useTimerNavigation } from './useTimerNavigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen, card: colors.card },
};

/** A constant element, so that a timer transition does not re-render the navigator. */
const ROOT_STACK = (
  <Stack.Navigator screenOptions={{ headerShown: false, title: 'DrawRate' }}>
    <Stack.Screen name="Meter" component={MeterScreen} />
    <Stack.Screen name="CameraCapture" component={CameraCaptureScreen} />
    <Stack.Screen name="EnterReading" component={EnterReadingScreen} />
    <Stack.Screen name="SavedDraws" component={SavedDrawsScreen} />
    <Stack.Screen name="DrawDetail" component={DrawDetailScreen} />
    <Stack.Screen name="EditDraw" component={EditDrawScreen} />
    <Stack.Screen name="Sites" component={SitesScreen} />
    <Stack.Screen name="SiteReport" component={SiteReportScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
  </Stack.Navigator>
);

type Props = { onReady: () => void };

export function RootNavigator({ onReady }: Props) {
  const timerNavigationProps = useTimerNavigation();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={onReady} {...timerNavigationProps}>
      {ROOT_STACK}
    </NavigationContainer>
  );
}
