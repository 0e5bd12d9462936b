import assert from 'node:assert/strict';

import {
  composeEventText,
  isDeleted,
  isLive,
  isPlaceholder,
  sameContent,
  sameEventText,
} from '@skykept/core';
import type { TestPhone } from '@test/support/phone';

import { markerDateOf } from './outside-steps';
import type { Stage } from './stage';
import { FINAL_HIGH, townWithLow } from './weather';

/** These hold after every step, in the thick of the faults too. */
export function checkAlways({ phones, world, bystanders }: Stage) {
  for (const phone of phones) {
    if (phone.errors.length > 0) throw phone.errors[0];
    for (const day of phone.versions().filter(isLive)) {
      if (day.source !== 'forecast' || !day.weather) continue;
      const town = townWithLow(day.weather.lowC);
      assert(
        day.locationId === town.id && day.placeName === town.name,
        `${day.date} shows ${town.name}’s weather under ${day.placeName}`,
      );
      assert(
        !day.final || day.weather.highC === FINAL_HIGH,
        `${day.date} keeps a forecast as its final weather`,
      );
    }
  }
  const events = new Map(world.events().map((event) => [event.key, event]));
  for (const [key, before] of bystanders) {
    assert(
      JSON.stringify(events.get(key)) === before,
      `an event without our marker was changed: ${before}`,
    );
  }
}

function checkEvents(stage: Stage, phone: TestPhone) {
  const events = stage.world.events(stage.calendarOf(phone));
  const { settings } = phone.stores.settings.get();
  for (const version of phone.versions()) {
    const { date } = version;
    const marked = events.filter((event) => markerDateOf(event) === date);
    if (isDeleted(version)) assert(marked.length === 0, `${date} is deleted but has an event`);
    if (isDeleted(version) || !version.weather) continue;

    assert(marked.length === 1, `${date} has ${marked.length} events`);
    const event = marked[0]!;
    assert(
      event.allDay && event.firstDay === date && event.lastDay === date,
      `${date}’s event is on ${event.firstDay}`,
    );
    const editedOutside = stage.ledger.textsEditedOutside.some((text) =>
      sameEventText(event, text),
    );
    const wanted = composeEventText({ ...version, weather: version.weather }, settings);
    assert(
      editedOutside || sameEventText(event, wanted),
      `${date}’s event has the wrong text: ${JSON.stringify([event.title, event.notes, wanted])}`,
    );
  }
}

function checkNothingLost({ ledger, world }: Stage, phone: TestPhone) {
  const days = new Map(
    phone
      .versions()
      .filter(isLive)
      .map((day) => [day.date, day]),
  );
  for (const { date, word } of ledger.owedNotes()) {
    assert(days.get(date)?.userNote.includes(word!), `${date} lost its note ${word}`);
  }
  for (const { date, word } of ledger.owedValues()) {
    const day = days.get(date);
    assert(
      day?.source === 'custom' && day.weather?.description.includes(word!),
      `${date} lost its custom values ${word}`,
    );
  }
  for (const { date } of ledger.owedDeletions())
    assert(!days.has(date), `${date} came back after it was deleted`);
  for (const { date, word } of ledger.owedOutsideWords()) {
    assert(
      JSON.stringify([days.get(date), world.events()]).includes(word),
      `${date} lost ${word}, typed into its event`,
    );
  }
}

/** These hold once the faults have stopped and the phones have caught up. */
export function checkAtRest(stage: Stage) {
  const { phones, world } = stage;
  checkAlways(stage);
  const shared = (phone: TestPhone) => ({
    days: phone.versions().filter((version) => !isPlaceholder(version)),
    settings: phone.stores.settings.get().settings,
  });
  for (const phone of phones) {
    const { waiting, refused, devices } = phone.stores.sync.get();
    assert(
      waiting + refused === 0 && devices === phones.length,
      `sync is stuck: ${JSON.stringify({ waiting, refused, devices })}`,
    );
    assert(
      sameContent(shared(phone), shared(phones[0]!)),
      `the phones disagree: ${JSON.stringify(phones.map(shared))}`,
    );
    checkNothingLost(stage, phone);
    checkEvents(stage, phone);
  }
  const inUse = phones.map(stage.calendarOf);
  const leftOver = world
    .events()
    .find((event) => markerDateOf(event) && !inUse.includes(event.calendar));
  assert(!leftOver, `${leftOver?.firstDay}’s event was left in an earlier calendar`);
}

export function countWrites({ phones }: Stage) {
  return phones.map((phone) => ({
    calendar: phone.calendar.counts().writes,
    backend: phone.requests.filter((request) => !request.startsWith('GET')).length,
    database: phone.sqlite.prepare('SELECT total_changes()').pluck().get(),
  }));
}
