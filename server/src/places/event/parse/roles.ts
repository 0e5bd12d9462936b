import { LINKING_WORDS, REGION_WORDS, TOWN_WORDS } from '../../words/area-words';
import { EVERYDAY_WORDS } from '../../words/everyday-words';
import { INDOOR_WORDS, ONLINE_WORDS, ROOM_WORDS } from '../../words/indoor-words';
import { GIVEN_NAMES, PERSON_OPENINGS } from '../../words/people-words';
import { STREET_ENDINGS, STREET_OPENINGS } from '../../words/street-words';
import * as travel from '../../words/travel-words';
import * as venues from '../../words/venue-words';

const WORDS_BY_ROLE = {
  link: LINKING_WORDS,
  regionMark: REGION_WORDS,
  townMark: TOWN_WORDS,
  everyday: EVERYDAY_WORDS,
  room: ROOM_WORDS,
  indoor: INDOOR_WORDS,
  online: ONLINE_WORDS,
  givenName: GIVEN_NAMES,
  personOpening: PERSON_OPENINGS,
  streetEnding: STREET_ENDINGS,
  streetOpening: STREET_OPENINGS,
  airport: travel.AIRPORT_WORDS,
  airportTitle: travel.AIRPORT_TITLE_WORDS,
  flight: travel.FLIGHT_WORDS,
  from: travel.FROM_WORDS,
  to: travel.TO_WORDS,
  atPlace: travel.AT_PLACE_WORDS,
  civic: venues.CIVIC_WORDS,
  chain: venues.CHAIN_WORDS,
  venue: venues.VENUE_WORDS,
  namedAfterOpening: venues.NAMED_AFTER_OPENINGS,
  namedAfterEnding: venues.NAMED_AFTER_ENDINGS,
};

/** What a word can do in a location text. Many words have several roles. */
export type Role = keyof typeof WORDS_BY_ROLE;

const ROLES = Object.keys(WORDS_BY_ROLE) as Role[];

export function rolesOf(key: string): Role[] {
  return ROLES.filter((role) => WORDS_BY_ROLE[role].has(key));
}
