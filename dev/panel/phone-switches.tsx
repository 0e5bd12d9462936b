import { addDays } from '@skykept/core';
import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';

import { controls } from '../browser/controls';
import { switches } from '../browser/switches';
import { Choice } from './choice';
import { StoreSwitches } from './store-switches';

const PERMISSIONS = {
  undetermined: 'Not asked',
  granted: 'Full',
  writeOnly: 'Write-only (iOS)',
  denied: 'Denied',
  blocked: 'Denied for good',
};

function ifConfirmed(question: string, action: () => void): () => void {
  return () => {
    if (window.confirm(question)) action();
  };
}

export function PhoneSwitches(): ReactNode {
  const state = useSyncExternalStore(switches.subscribe, switches.get);
  const permission = useSyncExternalStore(controls.world.subscribe, controls.phone.permission);
  const today = controls.today();

  return (
    <section aria-label="Simulated phone">
      <div className="bar">
        <h2 className="eyebrow">Simulated phone</h2>
        {state.daysAhead !== 0 && (
          <button onClick={() => controls.setToday(null)}>Real date</button>
        )}
        <button onClick={() => controls.setToday(addDays(today, 1))}>Next day</button>
        <button onClick={controls.returnToApp}>Reopen app</button>
        <button onClick={ifConfirmed('Empty the app and keep the calendar?', controls.reinstall)}>
          Reinstall
        </button>
        <button
          className="danger"
          onClick={ifConfirmed(
            'Empty the app and the simulated calendar?',
            controls.eraseEverything,
          )}
        >
          Erase all
        </button>
      </div>
      <div className="switches">
        <Choice
          label="Profile"
          value={state.profile}
          options={{ ios: 'iOS', android: 'Android' }}
          onChange={controls.setProfile}
        />
        <Choice
          label="Permission"
          value={permission}
          options={PERMISSIONS}
          onChange={controls.setPermission}
        />
        <StoreSwitches />
        <Choice
          label="Network"
          value={state.online ? 'on' : 'off'}
          options={{ on: 'Connected', off: 'Airplane mode' }}
          onChange={(value) => controls.setOnline(value === 'on')}
        />
        <Choice
          label="Backend"
          value={state.backend}
          options={{
            working: 'Working',
            slow: 'Slow',
            failing: 'Failing',
            unreachable: 'Unreachable',
          }}
          onChange={controls.setBackend}
        />
        <Choice
          label="Mail app"
          value={state.hasMailApp ? 'yes' : 'no'}
          options={{ yes: 'Installed', no: 'Missing' }}
          onChange={(value) => controls.setMailApp(value === 'yes')}
        />
        {/* Set on request, since the app would log every half-typed date. */}
        <form
          key={today}
          className="date"
          action={(form) => controls.setToday(String(form.get('date')))}
        >
          <label>
            <span>Date</span>
            <input
              type="date"
              name="date"
              defaultValue={today}
              min="2000-01-01"
              max="2099-12-31"
              required
            />
          </label>
          <button>Set</button>
        </form>
      </div>
    </section>
  );
}
