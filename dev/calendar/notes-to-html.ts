const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '<br>',
};

/** Plain notes as a mail server's calendar hands them back. HTML stays as it is. */
export function notesToHtml(notes: string): string {
  if (notes.startsWith('<html>')) return notes;
  const body = notes.replace(/[&<>"'\n]/g, (character) => ENTITIES[character] ?? character);
  return `<html><body><div>${body}</div></body></html>`;
}
