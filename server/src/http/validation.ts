import { isIsoDate, toInstant } from '@skykept/core';
import { z } from 'zod';
import { Refusal } from './refusal';

const MOST_ISSUES_SHOWN = 10;

export const isoDate = z.string('must be a real date, written YYYY-MM-DD').refine(isIsoDate);

/** Any offset is accepted. The result is in the one form that sorts as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'must be a time such as 2027-01-07T06:00:00Z' })
  .transform((text) => toInstant(Date.parse(text)))
  .refine((text) => /^\d/.test(text), 'must lie in the years 0 to 9999');

function explain(issue: z.core.$ZodIssue): string {
  const missing = 'input' in issue && issue.input === undefined ? ' It is missing.' : '';
  return `${issue.path.join('.') || 'The body'} ${issue.message}.${missing}`;
}

/** A sentence for each bad field, starting with its name. */
export function explainIssues({ issues }: z.ZodError): string {
  return issues.slice(0, MOST_ISSUES_SHOWN).map(explain).join(' ');
}

export function validate<Valid>(schema: z.ZodType<Valid>, input: unknown): Valid {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw new Refusal(400, explainIssues(result.error));
  return result.data;
}
