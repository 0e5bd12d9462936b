import { localDate } from '@/services/clock';
import { addDays, datesIn, isLive, onlyDate } from '@skykept/core';
import type { DayRecord, DayVersion } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { typedWeather } from '@test/support/phone-scene';

import type { UserStep } from './history';
import { wordsIn } from './ledger';
import type { Deed } from './ledger';
import type { Stage } from './stage';

const CHOICES = {
  tempUnit: ['C', 'F'],
  precipUnit: ['mm', 'in'],
  includePrecip: [true, false],
  newDayRule: ['previousDay', 'allDayEvent'],
};

export async function takeUserStep(stage: Stage, step: UserStep) {
  const { ledger, time } = stage;
  const phone = stage.phoneAt(step.phone);
  const { days, settings } = phone.logbook;
  const today = localDate(phone.clock);
  const word = `w${time.step}x`;
  const versionOn = (date: string) => phone.versions().find((version) => version.date === date);

  /** A deed counts as stored if the app said so, or if it shows in the database after a death. */
  async function deed(
    kind: Deed['kind'],
    dates: string[],
    work: () => Promise<unknown>,
    shows?: (version?: DayVersion) => boolean,
  ) {
    const deeds = dates.map((date) => ({
      kind,
      date,
      word,
      phone: stage.phones.indexOf(phone),
      began: time.step,
      ended: Infinity,
    }));
    ledger.tried.push(...deeds);
    let succeeded = false;
    await stage.attempt(phone, () =>
      work()
        .then(() => (succeeded = true))
        .finally(() => deeds.forEach((each) => (each.ended = time.step))),
    );
    if (shows && (succeeded || shows(versionOn(dates[0]!)))) ledger.stored.push(...deeds);
  }
  const showsWord = (version?: DayVersion) => JSON.stringify(version ?? null).includes(word);

  function editDay(opened: DayRecord, edit: Extract<UserStep, { pick: number }>) {
    const dates = [opened.date];
    switch (edit.kind) {
      case 'note': {
        if (edit.how !== 'append')
          wordsIn(opened.userNote).forEach((old) => ledger.erased.add(old));
        if (edit.how === 'clear')
          return deed('other', dates, () => days.save(opened, { userNote: '' }));
        const userNote = `${edit.how === 'append' ? opened.userNote : ''}\nTea & cake <3 ${word}`;
        return deed('note', dates, () => days.save(opened, { userNote }), showsWord);
      }
      case 'custom': {
        const values = typedWeather({ description: `Hail ${word}`, highC: 14 + (time.step % 40) });
        return deed('custom', dates, () => days.save(opened, { values }), showsWord);
      }
      case 'forecast':
        return deed('forecast', dates, () => days.save(opened, { values: 'forecast' }));
      case 'move':
        return deed('other', dates, () =>
          days.save(opened, { place: PLACES[edit.town], showLocation: edit.show }),
        );
      case 'delete':
        return deed(
          'delete',
          dates,
          () => days.remove(opened.date),
          (version) => !isLive(version),
        );
    }
  }

  if ('pick' in step) {
    const { records } = phone.stores.dayList.get();
    const opened = records[step.pick % records.length];
    return opened && editDay(opened, step);
  }
  switch (step.kind) {
    case 'refresh':
      return stage.attempt(phone, phone.logbook.refresh);
    case 'trip': {
      const to = addDays(today, -step.endedDaysAgo);
      const range = { from: addDays(to, -step.days), to };
      return deed('other', datesIn(range), () => days.applyTrip(range, PLACES[step.town], true));
    }
    case 'comeHome': {
      const from = addDays(today, -step.daysAgo);
      return deed('other', datesIn({ from, to: today }), () => days.endTrip(from));
    }
    case 'add': {
      const date = addDays(today, -step.daysAgo);
      return deed('other', [date], () => days.add(onlyDate(date)));
    }
    case 'setting': {
      const current = phone.stores.settings.get().settings[step.name];
      const other = CHOICES[step.name].find((choice) => choice !== current);
      return stage.attempt(phone, () => settings.change({ [step.name]: other }));
    }
    case 'home':
      return stage.attempt(phone, () => settings.setDefaultLocation(PLACES[step.town]));
    case 'changeCalendar':
      return stage.attempt(phone, () => phone.chooseCalendar(stage.calendars[step.calendar]!));
  }
}
