import { keySet } from './word-list';

/** Rooms, which offices like to name after towns. */
export const ROOM_WORDS = keySet(`
  room rooms rm boardroom ballroom classroom meetingroom conf huddle breakout suite pod booth
  raum saal zimmer besprechungsraum konferenzraum meetingraum seminarraum tagungsraum schulungsraum
  sitzungszimmer besprechungszimmer sitzungssaal salle sala salon saletta aula zaal kamer ruimte
  vergaderzaal vergaderruimte vergaderkamer rum motesrum konferensrum moterom modelokale lokale
  neuvotteluhuone kokoushuone huone salka zasedacka mistnost targyalo terem odasi salonu ruang
  переговорная переговорка комната зал кабинет аудитория кімната αιθουσα 会議室 会议室 會議室 회의실
  cr mtg
  conference_room conference_hall salle_de_conference sala_de_conferencias sala_conferenze
`);

/** What is written beside a room's name: where it is in the building, and what it holds. */
export const INDOOR_WORDS = keySet(`
  floor fl flr level lvl upstairs downstairs desk table og eg stock etage piso planta piano andar
  verdieping seats seat seater people persons person ppl pax capacity cap platze personen places
  personnes personas posti vc tv projector whiteboard этаж 階 楼 층
`);

/** Ways to meet that have no place. */
export const ONLINE_WORDS = keySet(`
  zoom teams webex skype facetime whatsapp signal slack discord hangout hangouts google_meet jitsi
  telegram chime gotomeeting whereby online virtual remote webinar livestream video videocall visio
  dial_in teleconference videokonferenz en_ligne en_linea
`);
