import type { WorldEvent } from '@dev/calendar';
import { addDays, dateAt, isLive } from '@skykept/core';
import { PLACES } from '@test/support/backend';

import type { OutsideStep } from './history';
import { wordsIn } from './ledger';
import type { Stage } from './stage';

const MARKER = /\[wx:([\d-]+)\]/;

export function markerDateOf(event: WorldEvent) {
  return MARKER.exec(event.notes)?.[1];
}

function alterEvent(
  stage: Stage,
  event: WorldEvent,
  { how, shift }: Extract<OutsideStep, { kind: 'alterEvent' }>,
) {
  const { world, ledger, phones, time } = stage;
  const { key, title, notes } = event;
  const word = `w${time.step}x`;
  const type = (change: Partial<WorldEvent>) => {
    ledger.typedOutside.push({ date: markerDateOf(event)!, word });
    ledger.textsEditedOutside.push({ title, notes, ...change });
    world.editEvent(key, change);
  };

  switch (how) {
    case 'delete': {
      // Words typed outside that no phone has taken in go with their event.
      const kept = wordsIn(
        phones
          .flatMap((phone) => phone.versions().filter(isLive))
          .map((day) => day.userNote)
          .join(),
      );
      const typedOutside = ledger.typedOutside.map((typed) => typed.word);
      wordsIn(title + notes)
        .filter((each) => typedOutside.includes(each) && !kept.includes(each))
        .forEach((each) => ledger.erased.add(each));
      return world.deleteEvent(key);
    }
    case 'stripMarker':
      world.editEvent(key, { notes: notes.replace(MARKER, '') });
      return stage.noteBystander(key);
    case 'copy':
      return world.copyEvent(key, { firstDay: addDays(event.firstDay, shift) });
    case 'move':
      return world.moveEvent(key, addDays(event.firstDay, shift));
    case 'addToNotes':
      return type({ notes: shift > 0 ? `Dentist ${word}\n${notes}` : `${notes}\nDentist ${word}` });
    case 'addToTitle':
      return type({ title: shift > 0 ? `${word} ${title}` : `${title} ${word}` });
    case 'html':
      return notes.includes('<br') || world.returnNotesAsHtml(key);
  }
}

export function takeOutsideStep(stage: Stage, step: OutsideStep) {
  const { world } = stage;
  if (step.kind === 'personalEvent') {
    const firstDay = addDays(dateAt(stage.time.nowMs), step.daysAhead);
    const location = PLACES[step.town].name;
    return stage.noteBystander(
      world.addEvent({ calendar: 'holidays', firstDay, title: 'Away', location }),
    );
  }
  const phone = stage.phoneAt(step.phone);
  if (step.kind === 'renumber') return phone.calendar.renumberIds();
  if (step.kind === 'hide')
    return phone.calendar.hideCalendar(stage.calendarOf(phone), step.hidden);

  const ours = world.events(stage.calendarOf(phone)).filter(markerDateOf).reverse();
  const event = ours[step.pick % ours.length];
  return event && alterEvent(stage, event, step);
}
