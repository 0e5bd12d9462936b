import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/rows/action-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { dateOf, longDate, text } from '@/localization';
import type { Entitlement } from '@/logbook';

const words = text.subscription;

function statusOf({ active, plan, expiresAt }: Entitlement): string {
  if (!active) return plan === 'none' ? words.plans.none : words.inactive[plan];
  return expiresAt
    ? words.until(words.plans[plan], longDate(dateOf(expiresAt)))
    : words.plans[plan];
}

export function SubscriptionSection(): ReactElement {
  const { subscription } = useLogbook();
  const entitlement = useStore('subscription', (state) => state.entitlement);
  const { run } = useAction();
  const paying = entitlement?.active && entitlement.plan !== 'trial';

  return (
    <Section label={words.title}>
      <RowGroup>
        <ActionRow
          title={words.manage}
          detail={entitlement ? statusOf(entitlement) : undefined}
          endIcon="external"
          onPress={() => run(() => subscription.openManage())}
        />
        {!paying && (
          <ActionRow title={words.seePlans} onPress={() => router.navigate('/paywall')} />
        )}
      </RowGroup>
    </Section>
  );
}
