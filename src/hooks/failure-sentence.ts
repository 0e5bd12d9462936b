import { isFailure } from '@skykept/core';

import { text } from '@/localization';

/** Only a Failure's message is written for the user; any other error is a fault to log. */
export function failureSentence(error: unknown): string {
  if (isFailure(error)) return error.message;
  console.error(error);
  return text.common.unexpected;
}
