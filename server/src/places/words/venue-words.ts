import { keySet } from './word-list';

/** Things that take the name of the town they are in: "Leeds Station", "Gare de Dijon". */
export const CIVIC_WORDS = keySet(`
  station railway centraal centrale hbf hb hauptbahnhof bahnhof bf gare stazione estacion estacao
  dworzec glowny glowna centralna nadrazi centralstation sentralstasjon st_pancras ferry harbour harbor
  hafen port cruise university universitat universite universidad universidade universita universiteit
  universitet uniwersytet uni tu convention conference_centre conference_center congress exhibition
  expo messe fiera feria fira congres congresos town_hall city_hall rathaus mairie hotel_de_ville
  ayuntamiento stadhuis stadthalle cathedral cathedrale catedral duomo dom minster abbey castle schloss
  chateau castello castillo castelo zoo aquarium opera oper racecourse marathon festival old_town
  altstadt city_centre city_center town_centre downtown cbd centrum zentrum office offices hq
  headquarters buro oficina bureau kantoor kontor campus infirmary general_hospital klinikum chu
  public_library leisure_centre botanic botanical
  вокзал университет офис 駅 站 大学 大學 城 港 역 대학교 시청
`);

/** Hotel and shop chains, whose branches end in their town. */
export const CHAIN_WORDS = keySet(`
  hilton marriott hyatt sheraton westin radisson novotel ibis mercure sofitel pullman scandic thon
  clarion intercontinental doubletree hampton_inn holiday_inn premier_inn travelodge crowne_plaza
  best_western four_seasons ritz_carlton fairmont kempinski shangri_la melia nh motel_one moxy aloft
  ramada wyndham comfort_inn days_inn residence_inn courtyard mandarin_oriental steigenberger parador
  movenpick sokos citizenm yha jugendherberge ikea costco wework regus
`);

/** Things that are named for their town, or as often for something else. */
export const VENUE_WORDS = keySet(`
  hotel hostel resort museum museo musee museu gallery theatre theater teatro arena stadium stadion
  stade estadio centre center centro hospital library bibliothek biblioteca bibliotheque college
  institute marina beach pier tower palace dome market markt fairgrounds speedway circuit golf camping
  campsite factory plant werk site branch store warehouse depot trip holiday vacation weekend offsite
  conference summit wedding urlaub
  oval showground showgrounds auditorium concert philharmonie kongresshaus kurhaus velodrome
  observatory lighthouse waterfront inn motel lodge spa therme
`);

/** Venues that are written as one word: "Stadtbibliothek". */
export const ONE_WORD_VENUE =
  /.{4}(?:bibliothek|bibliotek|museum|museet|klinik|klinikum|krankenhaus|spital|ziekenhuis|sjukhus|sykehus|theater|teater|stadion|zentrum|centrum|hotel|hochschule|konzerthaus|konserthus|halle|hallen)$/;

/** Businesses that are named after faraway towns: "Hotel Bristol", "Café de Paris". */
export const NAMED_AFTER_OPENINGS = keySet(`
  hotel hostal pension albergo cafe caffe bar pub restaurant restaurante ristorante pizzeria pizza
  trattoria osteria bistro brasserie taverna eiscafe gelateria bakery club cinema kino cine salon villa
  casa haus residence residencia edificio torre project projekt projet proyecto team operation sprint
  little banco bank_of duke_of prince_of earl_of hms uss ms taste_of air radio fc real
  iglesia parroquia igreja chiesa eglise colegio escuela escola ecole lycee lake lago lac mount upstate
`);

/** The same, with the town first: "Boston Pizza", "York House". */
export const NAMED_AFTER_ENDINGS = keySet(`
  pizza pizzeria bakery baguette grill kitchen cafe coffee restaurant bistro diner deli bar pub arms
  tavern steakhouse roadhouse chicken fried kebab sushi noodle noodles express bagel bagels burger bbq
  tandoori curry spice garden nails fitness sports_club drugs consulting group inc ltd llc gmbh corp
  company bank insurance scientific dynamics times press house building bldg wing project team call
  time timezone sync standup elementary middle_school high_school style united
  church hall service dealership
`);
