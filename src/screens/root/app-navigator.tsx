import { router } from 'expo-router';
import { Stack } from 'expo-router/js-stack';
import type { StackNavigationOptions } from 'expo-router/js-stack';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { useApp, useStore } from '@/hooks/use-app';
import { useLifecycle } from '@/hooks/use-lifecycle';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { styles } from './root.styles';

const SHEET: StackNavigationOptions = {
  cardOverlayEnabled: false,
  cardStyle: styles.fill,
  detachPreviousScreen: false,
  gestureEnabled: false,
  headerShown: false,
  presentation: 'transparentModal',
};

function usePaywallAfter(onboarded: boolean): void {
  const { subscription } = useApp().stores;
  const wasOnboarded = useRef(onboarded);

  useEffect(() => {
    const justFinished = onboarded && !wasOnboarded.current;
    wasOnboarded.current = onboarded;
    if (justFinished && !subscription.get().entitlement?.active) router.navigate('/paywall');
  }, [onboarded, subscription]);
}

/** The JavaScript stack keeps every sheet in one view tree. A native modal would cover the notices. */
export function AppNavigator(): ReactElement {
  const onboarded = useStore('settings', (state) => state.defaultLocation !== null);
  const reducedMotion = useReducedMotion();
  useLifecycle();
  usePaywallAfter(onboarded);

  return (
    <Stack
      screenOptions={{ ...SHEET, animation: reducedMotion ? 'none' : 'fade' }}
      screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
    >
      <Stack.Screen name="index" />
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="day/[date]" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="paywall" />
      </Stack.Protected>
    </Stack>
  );
}
