import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/sheet';
import { useSheetRoute } from '@/hooks/use-sheet-route';
import { text } from '@/localization';

import { AboutSections } from './about-sections';
import { DevicesSection } from './devices-section';
import { LogSection } from './log-section';
import { PreferenceSections } from './preference-sections';
import { SubscriptionSection } from './subscription-section';

export function SettingsScreen(): ReactElement {
  const { close } = useSheetRoute();
  return (
    <Sheet tall title={text.settings.title} onClose={close}>
      <LogSection />
      <PreferenceSections />
      <DevicesSection />
      <SubscriptionSection />
      <AboutSections />
    </Sheet>
  );
}
