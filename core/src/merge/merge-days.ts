import { latest, stampAfter } from '../dates/instants';
import type { Instant } from '../dates/instants';
import { isDeleted } from '../model/day';
import type { Day, DayVersion, EditStamps } from '../model/day';
import { compareContent, compareText } from './content';
import { joinNotes } from './notes';
import type { NoteHistory } from './notes';
import { compareDayVersions, compareFetches, compareFoundations } from './order';

function mergeNote(mine: Day, theirs: Day, history: NoteHistory): { text: string; at: Instant } {
  const theirsIsLater = theirs.editedAt.note > mine.editedAt.note;
  const [earlier, later] = theirsIsLater ? [mine, theirs] : [theirs, mine];
  let text = joinNotes(earlier.userNote, later.userNote);
  if (theirs.userNote === history.synced || history.replaced.includes(theirs.userNote)) {
    text = mine.userNote;
  } else if (mine.userNote === history.synced && theirsIsLater) {
    text = theirs.userNote;
  }
  const pastTheirs = text === theirs.userNote ? [] : [stampAfter(theirs.editedAt.note)];
  return { text, at: latest(later.editedAt.note, ...pastTheirs) };
}

function lastToChange(part: keyof EditStamps, mine: Day, theirs: Day, onTie: Day): Day {
  const order = compareText(mine.editedAt[part], theirs.editedAt[part]);
  if (order === 0) return onTie;
  return order > 0 ? mine : theirs;
}

/** Which side gives the place and which the weather. A forecast never leaves its own place. */
function chooseSides(mine: Day, theirs: Day): { place: Day; values: Day } {
  const foundation =
    Number(mine.weather !== null) - Number(theirs.weather !== null) ||
    compareFoundations(mine, theirs) ||
    compareContent(mine, theirs);
  const values = lastToChange('values', mine, theirs, foundation > 0 ? mine : theirs);
  const place = lastToChange('place', mine, theirs, values);
  if (values.source === 'custom') return { place, values };

  const [bestForecast] = [theirs, mine]
    .filter((day) => day.source === 'forecast' && day.locationId === place.locationId)
    .sort((first, second) => compareFetches(second, first));
  if (bestForecast) return { place, values: bestForecast };

  const later = place.editedAt.place > values.editedAt.values ? place : values;
  return { place: later, values: later };
}

/** Joins this phone's unsent version of a day with the server's, part by part. */
export function mergeDays(mine: DayVersion, theirs: DayVersion, history: NoteHistory): DayVersion {
  if (isDeleted(mine) || isDeleted(theirs)) {
    return compareDayVersions(mine, theirs) > 0 ? mine : theirs;
  }
  const { place, values } = chooseSides(mine, theirs);
  const note = mergeNote(mine, theirs, history);
  const lastChange = (part: keyof EditStamps): Instant =>
    latest(mine.editedAt[part], theirs.editedAt[part]);
  return {
    ...values,
    locationId: place.locationId,
    placeName: place.placeName,
    placeReason: place.placeReason,
    placeUnsettled: place.placeUnsettled && values.source === 'forecast',
    showLocation: lastToChange('showLocation', mine, theirs, place).showLocation,
    userNote: note.text,
    editedAt: {
      place: lastChange('place'),
      values: lastChange('values'),
      showLocation: lastChange('showLocation'),
      note: note.at,
    },
    updatedAt: latest(mine.updatedAt, theirs.updatedAt, note.at),
  };
}
