import { readFileSync } from 'node:fs';
import { z } from 'zod';

const line = z
  .object({
    text: z.string().optional(),
    q: z.string().optional(),
    kind: z.string().default('unnamed'),
    expect: z
      .object({ name: z.string().default('?'), latitude: z.number(), longitude: z.number() })
      .nullable(),
  })
  .refine(({ text, q }) => (text === undefined) !== (q === undefined), 'needs "text" or "q"')
  .transform(({ text, q, kind, expect }) => ({
    mode: text === undefined ? ('search' as const) : ('event' as const),
    input: text ?? q ?? '',
    kind,
    expected: expect,
  }));

export type PlaceCase = z.infer<typeof line>;

export function readCases(file: string): PlaceCase[] {
  const cases = readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((text, index) => {
      try {
        return text.trim() ? [line.parse(JSON.parse(text.trim()))] : [];
      } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not JSON.';
        throw new Error(`${file}, line ${index + 1}, is not a case. ${reason}`);
      }
    });
  if (cases.length === 0) throw new Error(`${file} has no cases.`);
  return cases;
}
