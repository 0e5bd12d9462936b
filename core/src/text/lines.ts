export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A line without what calendars change unasked: spacing, invisible marks and Unicode form. */
export function comparable(line: string): string {
  return oneLine(line.replace(/\u200b|\u200e|\u200f|\ufe0e|\ufe0f/g, '')).normalize('NFC');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
