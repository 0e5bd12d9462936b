import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { entitlementService } from '../billing';
import type { EntitlementState } from '../billing/local-entitlement';
import { controls } from '../browser/controls';
import { Choice } from './choice';
import { useRedraw } from './use-redraw';

export function StoreSwitches(): ReactNode {
  const changes = useRedraw(entitlementService.subscribe);
  const today = controls.today();
  const [state, setState] = useState<EntitlementState>('none');

  useEffect(() => {
    void entitlementService.getState().then(setState);
  }, [changes, today]);

  return (
    <>
      <Choice
        label="Subscription"
        value={state}
        options={{
          none: 'None',
          trial: 'On trial',
          active: 'Active',
          lapsed: 'Lapsed',
          restorable: 'To restore',
        }}
        onChange={controls.setEntitlement}
      />
      <Choice
        label="Next purchase"
        value={entitlementService.nextPurchase()}
        options={{ succeeds: 'Succeeds', cancelled: 'Is cancelled', refused: 'Is refused' }}
        onChange={controls.setNextPurchase}
      />
    </>
  );
}
