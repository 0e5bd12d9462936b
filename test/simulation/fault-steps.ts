import { DAY_MS, HOUR_MS } from '@skykept/core';

import type { FaultStep } from './history';
import type { Stage } from './stage';

function startFault(stage: Stage, step: FaultStep) {
  if (step.kind === 'midnight') return (stage.time.nowMs += step.days * DAY_MS);
  if (step.kind === 'release') return stage.network.release();

  const phone = stage.phoneAt(step.phone);
  switch (step.kind) {
    case 'zone':
      return (phone.zone = step.zone);
    case 'wrongClock':
      stage.ledger.state.clocksWereWrong ||= step.hours !== 0;
      return (phone.clockErrorMs = step.hours * HOUR_MS);
    case 'network':
      return phone.setOnline(step.online);
    case 'badReply':
      return stage.network.mishaps.set(phone, { ...step });
    case 'revokeToken':
      return phone.token && stage.backend.revokeTokens(phone.token);
    case 'unlink':
      return stage.attempt(phone, phone.logbook.devices.unlink);
    case 'link':
      return stage.link(phone);
    case 'permission':
      return phone.calendar.setPermission(step.permission);
    case 'badCalendarCall':
      return (stage.armed.get(phone)!.badCall = { ...step });
    case 'die':
      return (stage.armed.get(phone)!.writesUntilDeath = step.afterWrites);
  }
}

export async function takeFaultStep(stage: Stage, step: FaultStep) {
  await startFault(stage, step);
  // The first phone's app is open, and notices a new date. The second is in a pocket.
  stage.phoneAt(0).logbook.checkDate();
  await stage.run();
}
