import { Failure, isFailure } from '@skykept/core';

const SENTENCES = {
  noAccess: 'Skykept needs full access to your calendar.',
  unreadable: 'Your calendar could not be read.',
  unwritable: 'The event could not be saved to your calendar.',
  unremovable: 'The event could not be removed from your calendar.',
  changed: 'Your calendar changed while Skykept was updating it. Refresh to finish.',
  readOnly: 'Your weather calendar has become read-only. Choose another in Settings.',
  noNewCalendar: 'None of your accounts allows a new calendar. Choose an existing one.',
};

type Trouble = keyof typeof SENTENCES;

export function calendarFailure(trouble: Trouble, cause?: unknown): Failure {
  return new Failure('calendar', SENTENCES[trouble], { cause });
}

/** Gives a native error the sentence for `trouble`. */
export async function failingAs<Result>(
  trouble: Trouble,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw isFailure(error) ? error : calendarFailure(trouble, error);
  }
}
