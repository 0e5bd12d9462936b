import assert from 'node:assert/strict';
import { inspect } from 'node:util';

import { HOUR_MS, MINUTE_MS } from '@skykept/core';

import { takeFaultStep } from './fault-steps';
import type { History } from './history';
import { takeOutsideStep } from './outside-steps';
import { checkAlways, checkAtRest, countWrites } from './promises';
import { createStage } from './stage';
import type { Stage } from './stage';
import { takeUserStep } from './user-steps';

// One for each phone to speak, one to hear the other, and one to hear what it answered.
const ROUNDS_TO_CATCH_UP = 3;

async function refreshAll(stage: Stage) {
  for (const phone of stage.phones) {
    await stage.attempt(phone, async () => {
      await phone.logbook.refresh();
      while (phone.stores.dayList.get().hasEarlier) await phone.logbook.list.loadEarlier();
    });
  }
}

async function stopFaults(stage: Stage) {
  stage.network.mishaps.clear();
  for (const phone of stage.phones) {
    Object.assign(stage.armed.get(phone)!, { writesUntilDeath: Infinity, badCall: null });
    phone.clockErrorMs = 0;
    phone.online = true;
    phone.calendar.setPermission('granted');
    stage.calendars.forEach((calendar) => phone.calendar.hideCalendar(calendar, false));
  }
  stage.network.release();
  await stage.run();
  stage.time.nowMs += HOUR_MS / 2;
  await stage.link(stage.phones.at(-1)!);
}

/** The promise that the history broke, or null. `watch` sees the stage after each step. */
export async function play(
  history: History,
  watch?: (stage: Stage) => void,
): Promise<string | null> {
  const stage = await createStage(history);
  try {
    for (const step of history.steps) {
      stage.time.step += 1;
      stage.time.nowMs += MINUTE_MS;
      if ('user' in step) await takeUserStep(stage, step.user);
      else if ('fault' in step) await takeFaultStep(stage, step.fault);
      else takeOutsideStep(stage, step.outside);
      watch?.(stage);
      checkAlways(stage);
    }
    stage.time.step += 1;
    await stopFaults(stage);
    for (let round = 0; round < ROUNDS_TO_CATCH_UP; round++) await refreshAll(stage);
    watch?.(stage);
    checkAtRest(stage);

    const before = JSON.stringify(countWrites(stage));
    await refreshAll(stage);
    const after = JSON.stringify(countWrites(stage));
    assert(after === before, `one more refresh wrote something: ${before} became ${after}`);
    return null;
  } catch (error) {
    return error instanceof assert.AssertionError ? error.message : inspect(error);
  } finally {
    await stage.close();
  }
}

/** Takes out steps, in ever smaller runs, for as long as some promise still breaks. */
export async function shorten(history: History): Promise<History> {
  let { steps } = history;
  for (const size of [16, 8, 4, 2, 1, 1]) {
    for (let end = steps.length; end > 0; end -= size) {
      const fewer = [...steps.slice(0, Math.max(end - size, 0)), ...steps.slice(end)];
      if (await play({ ...history, steps: fewer })) steps = fewer;
    }
  }
  return { ...history, steps };
}
