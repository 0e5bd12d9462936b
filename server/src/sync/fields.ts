import { z } from 'zod';

// Each message completes a sentence that starts with the field's name.

export const flag = z.boolean('must be true or false');

export function text(longest: number): z.ZodString {
  // Zod's own `max` counts code points, and the limits shared with the phone count UTF-16 units.
  const error = `must be text of at most ${longest} characters`;
  return z.string(error).refine((value) => value.length <= longest, error);
}

export function filledText(longest: number): z.ZodString {
  return text(longest).min(1, 'must not be empty');
}

export function numberFrom(least: number, most: number): z.ZodNumber {
  return z.number(`must be a number from ${least} to ${most}`).min(least).max(most);
}

export function oneOf<const Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice> {
  return z.literal(choices, `must be one of ${choices.join(', ')}`);
}

export function listOf<Item>(item: z.ZodType<Item>, longest: number): z.ZodType<Item[]> {
  // The length comes first, so that a huge list is refused without reading its items.
  const error = `must be a list of at most ${longest}`;
  return z.array(z.unknown(), error).max(longest).pipe(z.array(item));
}

export function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape, 'must be a JSON object');
}

/** May be absent or null, and is stored as null. */
export function orNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}
