import { addDays, daysBetween, isIsoDate } from '@skykept/core';
import { useState } from 'react';
import type { InputHTMLAttributes, ReactNode } from 'react';

import { world } from '../../browser/calendar';
import type { WorldCalendar } from '../../calendar';
import { Choice } from '../choice';
import { saveDraft } from './event-draft';
import type { EventDraft } from './event-draft';

interface EventEditorProps {
  opened: EventDraft;
  calendars: WorldCalendar[];
  onClose(): void;
}

type TextField = Exclude<keyof EventDraft, 'key' | 'allDay'>;

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function EventEditor({ opened, calendars, onClose }: EventEditorProps): ReactNode {
  const [draft, setDraft] = useState(opened);
  const { key, allDay, firstDay, lastDay, startTime } = draft;
  const heading = key ? 'Edit event' : 'New event';
  const change = (fields: Partial<EventDraft>): void => setDraft({ ...draft, ...fields });

  const moveTo = (day: string): void => {
    const keepsLength = [day, firstDay, lastDay].every(isIsoDate);
    change({
      firstDay: day,
      lastDay: keepsLength ? addDays(day, daysBetween(firstDay, lastDay)) : day,
    });
  };
  const field = (
    label: string,
    name: TextField,
    extra?: InputHTMLAttributes<HTMLInputElement>,
  ): ReactNode => (
    <label>
      <span>{label}</span>
      <input
        value={draft[name]}
        onChange={({ target }) => change({ [name]: target.value })}
        {...extra}
      />
    </label>
  );
  const thenClose = (action: () => unknown) => (): void => {
    action();
    onClose();
  };

  return (
    <dialog ref={showModal} onClose={onClose} aria-label={heading}>
      <form action={thenClose(() => saveDraft(world, draft))}>
        <h2>{heading}</h2>
        {field('Title', 'title')}
        <div className="pair">
          {field('Location', 'location')}
          <Choice
            label="Calendar"
            value={draft.calendar}
            options={Object.fromEntries(calendars.map((each) => [each.key, each.title ?? '']))}
            onChange={(calendar) => change({ calendar })}
          />
          {field('First day', 'firstDay', {
            type: 'date',
            required: true,
            onChange: ({ target }) => moveTo(target.value),
          })}
          {field('Last day', 'lastDay', {
            type: 'date',
            required: true,
            min: firstDay,
            max: '2099-12-31',
          })}
          {!allDay && field('Starts', 'startTime', { type: 'time', required: true })}
          {!allDay &&
            field('Ends', 'endTime', {
              type: 'time',
              required: true,
              min: firstDay === lastDay ? startTime : undefined,
            })}
        </div>
        <label className="tick">
          <input type="checkbox" checked={allDay} onChange={() => change({ allDay: !allDay })} />
          All-day
        </label>
        <label>
          <span>Notes</span>
          <textarea
            rows={7}
            value={draft.notes}
            onChange={({ target }) => change({ notes: target.value })}
          />
        </label>
        <div className="bar">
          {key && (
            <>
              <button
                type="button"
                className="danger"
                onClick={thenClose(() => world.deleteEvent(key))}
              >
                Delete
              </button>
              <button
                type="button"
                onClick={thenClose(() => saveDraft(world, { ...draft, key: null }))}
              >
                Duplicate
              </button>
            </>
          )}
          <button type="button" className="push" onClick={onClose}>
            Cancel
          </button>
          <button className="primary">Save event</button>
        </div>
      </form>
    </dialog>
  );
}
