import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Banner } from '@/components/banner/banner';
import { Button } from '@/components/button/button';
import { notify } from '@/components/notices/notify';
import { Points } from '@/components/points/points';
import { ChoiceRow } from '@/components/rows/choice-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { Sheet } from '@/components/sheet/sheet';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { useAction } from '@/hooks/use-action';
import { useLogbook } from '@/hooks/use-app';
import { useLoaded } from '@/hooks/use-loaded';
import { useSheetRoute } from '@/hooks/use-sheet-route';
import { text } from '@/localization';
import type { PaidPlan, Plan } from '@/logbook';

const PLANS: PaidPlan[] = ['yearly', 'monthly'];
const words = text.subscription;

export function PaywallScreen(): ReactElement {
  const { subscription } = useLogbook();
  const { close, finish } = useSheetRoute();
  const loaded = useLoaded(useCallback(() => subscription.getOffer(), [subscription]));
  const [plan, setPlan] = useState<PaidPlan>('yearly');
  const [asked, setAsked] = useState<Plan | 'restore' | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const { run, busy } = useAction(setProblem);

  async function askStore(request: Plan | 'restore'): Promise<void> {
    setAsked(request);
    setProblem(null);
    const restoring = request === 'restore';
    const result = await (restoring ? subscription.restore() : subscription.purchase(request));
    // A cancelled purchase answers with the entitlement there was, which may be an active trial.
    if (result.active && (restoring || result.plan === request)) {
      notify.done(request === 'trial' ? words.trialStarted : words.active);
      finish();
    } else if (restoring) {
      setProblem(words.nothingToRestore);
    }
  }

  function button(
    request: Plan | 'restore',
    label: string,
    kind?: 'secondary' | 'quiet',
  ): ReactElement {
    return (
      <Button
        kind={kind}
        label={label}
        busy={busy && asked === request}
        onPress={() => run(() => askStore(request))}
      />
    );
  }

  const offer = loaded.status === 'ready' ? loaded.value : null;
  const footer = (
    <>
      {problem && <Banner tone="danger" detail={problem} />}
      {offer &&
        (offer.trialAvailable
          ? button('trial', words.startTrial(offer.trialDays))
          : button(plan, words.subscribe(plan)))}
      {button('restore', words.restore, 'quiet')}
    </>
  );

  return (
    <Sheet title={words.paywallTitle} onClose={close} footer={footer}>
      <Points points={words.points} />
      <WhenLoaded loaded={loaded} failureTitle={words.offerFailed}>
        {({ prices, trialAvailable }) => (
          <Section>
            <RowGroup role="radiogroup" aria-label={words.plan}>
              {PLANS.map((option) => (
                <ChoiceRow
                  key={option}
                  title={words.plans[option]}
                  detail={words.price(prices[option], option)}
                  chosen={option === plan}
                  onPress={() => setPlan(option)}
                />
              ))}
            </RowGroup>
            {trialAvailable && button(plan, words.subscribe(plan), 'secondary')}
            <Hint centered>{words.terms}</Hint>
          </Section>
        )}
      </WhenLoaded>
    </Sheet>
  );
}
