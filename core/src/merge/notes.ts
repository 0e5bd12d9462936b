/** Both texts, with no line twice. */
export function joinNotes(earlier: string, later: string): string {
  const goesOn = later.startsWith(earlier) && !/^[\p{L}\p{N}]/u.test(later.slice(earlier.length));
  if (earlier === '' || goesOn) return later;
  const earlierLines = new Set(earlier.split('\n').map((line) => line.trim()));
  const added = later
    .split('\n')
    .filter((line) => line.trim() === '' || !earlierLines.has(line.trim()))
    .join('\n')
    .trim();
  return added === '' ? earlier : `${earlier.trimEnd()}\n${added}`;
}

/** What a phone knows of a note's past, which tells a replaced note from a rival one. */
export interface NoteHistory {
  /** The note that the server last had, as far as this phone knows. */
  synced: string | null;
  /** Notes replaced here since. The server may hold one of them if its reply was lost. */
  replaced: string[];
}

export const NO_NOTE_HISTORY: NoteHistory = { synced: null, replaced: [] };

// Forgetting an old one can only bring its text back, never lose any.
const REPLACED_NOTES_KEPT = 8;

export function withReplacedNote(history: NoteHistory, note: string): NoteHistory {
  return { ...history, replaced: [...history.replaced, note].slice(-REPLACED_NOTES_KEPT) };
}
