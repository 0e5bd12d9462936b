/** One thing that a user did to a day. Steps are numbered, and happen a minute apart. */
export interface Deed {
  kind: 'note' | 'custom' | 'forecast' | 'delete' | 'other';
  date: string;
  phone: number;
  began: number;
  /** Infinity while it waits for a reply. */
  ended: number;
  /** The unique word that it typed. */
  word?: string;
}

/** What users did, and so what the log owes them. It knows nothing of how the log merges. */
export function createLedger() {
  const tried: Deed[] = [];
  const stored: Deed[] = [];
  const erased = new Set<string>();
  const typedOutside: { date: string; word: string }[] = [];
  const state = { clocksWereWrong: false };

  /** Between phones with wrong clocks, either deed may count as the later. */
  const mayFollow = (other: Deed, deed: Deed) =>
    other !== deed &&
    other.date === deed.date &&
    (other.ended >= deed.began || (state.clocksWereWrong && other.phone !== deed.phone));

  const unchallenged = (kind: Deed['kind'], challengers: Deed['kind'][]) =>
    stored.filter(
      (deed) =>
        deed.kind === kind &&
        !tried.some((other) => challengers.includes(other.kind) && mayFollow(other, deed)),
    );

  return {
    state,
    tried,
    stored,
    erased,
    typedOutside,
    textsEditedOutside: [] as { title: string; notes: string }[],
    owedNotes: () => unchallenged('note', ['delete']).filter(({ word }) => !erased.has(word!)),
    owedValues: () => unchallenged('custom', ['custom', 'forecast', 'delete']),
    owedDeletions: () => unchallenged('delete', ['note', 'custom', 'forecast', 'other']),
    owedOutsideWords: () =>
      typedOutside.filter(
        ({ date, word }) =>
          !erased.has(word) && !tried.some((deed) => deed.kind === 'delete' && deed.date === date),
      ),
  };
}

export function wordsIn(text: string): string[] {
  return text.match(/w\d+x/g) ?? [];
}
