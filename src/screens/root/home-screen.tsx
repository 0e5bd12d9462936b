import type { ReactElement } from 'react';

import { useStore } from '@/hooks/use-app';
import { DayListScreen } from '@/screens/day-list/day-list-screen';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';

export function HomeScreen(): ReactElement {
  const onboarded = useStore('settings', (state) => state.defaultLocation !== null);
  return onboarded ? <DayListScreen /> : <OnboardingScreen />;
}
