import { keySet } from './word-list';

export const AIRPORT_WORDS = keySet(`
  airport airfield aeroport aeropuerto aeroporto aeroportul flughafen luchthaven vliegveld lufthavn
  flyplass flygplats lentoasema lentokentta flugvollur lotnisko letiste letisko repuloter aerodrom
  zracna_luka havalimani havaalani bandara bandar_udara lapangan_terbang san_bay intl
  аэропорт аеропорт летище аеродром αεροδρομιο مطار فرودگاه 空港 机场 機場 공항 สนามบิน ท่าอากาศยาน
`);

/** Words in an airport's name that do not say which airport it is. */
export const AIRPORT_TITLE_WORDS = keySet(`
  international internacional internazionale internationaler regional municipal national domestic
  field 国際 国际 國際 국제
`);

/** Words that show a text to be about flying, without naming an airport. */
export const FLIGHT_WORDS = keySet(`
  terminal term t1 t2 t3 t4 t5 gate concourse arrivals departures arrival departure baggage check_in
  lounge flight flights fly flying layover stopover landing flug vol vuelo volo voo vlucht рейс
`);

export const FLIGHT_NUMBER = /\b(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]) ?\d{1,4}\b/;

export const FROM_WORDS = keySet('from von ab desde depuis vanaf fra fran departing leaving из');
export const TO_WORDS = keySet('to nach naar till til vers para hacia a');

/** Words that announce a place: "weekend in Bath". */
export const AT_PLACE_WORDS = keySet(`
  in to near around visit visiting downtown central nach naar en em a i w v till til vers в у
`);

/** Capitals that are an airport's code, but in a calendar nearly always something else. */
export const ABBREVIATIONS = keySet(`
  wfh ooo pto eod eta ceo cfo cto coo cio crm erp api aws gcp ibm sap bbc cnn nbc abc cbs mit usc ucl
  lse nyu eth dmv irs nhs icu mri ent atm kfc cvs ups dhl bmw gmt utc est pst cet cst mst bst edt
  pdt usa uae vip pub bbq dev ops eng doc mum mom dad agm pta rec sun spa ave apt ste
`);
