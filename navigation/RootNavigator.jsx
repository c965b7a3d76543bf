import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useEntitlement } from '../hooks/useEntitlement';
import { useReminderSync } from '../hooks/useReminderSync';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTrainingData } from '../hooks/useTrainingData';
import { usePalette } from '../utils/theme';
import { createRouterOverrides } from './createRouterOverrides';
import RouteContainer from './RouteContainer';
import { ROUTES_BY_GATE } from './routes';
import { useReminderTap } from './useReminderTap';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function selectGate({ hasAccess, baseline }) {
  if (!hasAccess) return 'paywall';
  return baseline === null ? 'onboarding' : 'training';
}

function renderScreenLayout({ children }) {
  return <RouteContainer>{children}</RouteContainer>;
}

/** One native stack. The entitlement and the baseline decide which screens exist in it. */
export default function RootNavigator() {
  const { splash } = useServiceContext();
  const { hasAccess } = useEntitlement();
  const { baseline } = useTrainingData();
  const { background } = usePalette();
  const gate = selectGate({ hasAccess, baseline });
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const navigationRef = useNavigationContainerRef();
  const handlePendingTap = useReminderTap(navigationRef);
  useReminderSync();

  function handleReady() {
    handlePendingTap();
    splash.hide();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
      onStateChange={handlePendingTap}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
        UNSTABLE_router={createRouterOverrides}
      >
        {/* The key closes a screen that exists behind two gates when the gate changes. */}
        <Stack.Group navigationKey={gate}>
          {ROUTES_BY_GATE[gate].map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
