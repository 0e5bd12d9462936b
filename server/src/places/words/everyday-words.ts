import { keySet } from './word-list';

/** Words and phrases that are a town only when a region, country or postcode says so. */
export const EVERYDAY_WORDS = keySet(`
  home work school church gym park pool lake river forest woods mountain mountains hill hills valley
  island bay coast seaside countryside farm ranch barn cabin cottage lodge camp field fields pitch track
  rink range course ground grounds playground outside outdoors inside indoors garage basement attic
  patio porch deck roof rooftop backyard lobby reception foyer atrium hall auditorium canteen cafeteria
  studio lab workshop chapel temple mosque synagogue cemetery clinic surgery dentist pharmacy vet barber
  spa sauna shop shops mall supermarket nursery daycare kindergarten academy class lecture seminar
  training practice rehearsal lunch dinner breakfast brunch drinks tea party date meeting interview
  review planning retro demo focus break rest retreat travel commute car bus train tram metro plane
  boat bike run swim ski yoga tennis soccer football cricket dance band choir bowling bingo
  here there away out off anywhere everywhere somewhere nowhere unknown none null other various multiple
  tbd tba tbc na pending private public busy free open closed cancelled usual same local global world
  earth internet web link email mail chat cell mobile telephone desktop outlook live onsite
  see description details notes invite below above location address venue map point spot area zone
  main front back side top upper lower north south east west northwest middle corner entrance exit door
  old new big small grand great little long high first second best good general normal standard special
  a an and or at on by my our your his her their this that it is be are not no yes ok all any more one
  two three four five six ten day night morning evening today tomorrow week monday tuesday wednesday
  thursday friday saturday sunday mon tue wed thu fri sat sun january february march april may june july
  august spring summer autumn fall winter christmas easter
  red blue green yellow white black gold golden silver orange amber emerald sapphire diamond crystal
  pearl jade oak elm ash pine cedar maple willow birch magnolia laurel eagle falcon bear lion
  fox swan crown anchor star sunrise sunset sunshine rainbow summit apex horizon panorama vista mercury
  venus mars jupiter saturn neptune pluto apollo atlas orion alpha beta gamma delta sigma omega echo
  liberty freedom independence union unity harmony hope faith trinity friendship paradise oasis eden
  enterprise discovery progress success victory pioneer commerce industry energy research finance sales
  marketing legal security support service services council police post agency client customer hub base
  annex pavilion gateway landmark monument fountain plaza manor mansion mill mission arcade casino
  arsenal empire imperial continental pacific atlantic oriental paramount highland highlands hillside
  riverside lakeside parkside woodland woodlands meadow meadows orchard vineyard reservoir waterfront
  uptown midtown midway chinatown crossroads junction terminus block unit stage box bunker loft nest den
  man male bar deal sale price welcome surprise comfort energy story street battle beer wine
  apple amazon google microsoft oracle meta tesla ford shell target walmart starbucks costa subway
  mcdonalds tesco aldi lidl carrefour coop spar boots zara mango nandos wendys odeon
  town_square market_square main_street high_street west_end east_end north_side south_side the_village
  the_park the_beach the_lake the_office the_valley the_hill the_grove the_oaks the_gap country_club
  community_centre community_center village_hall central_park city_park medical_center civic_center
  st_mary st_marys st_john st_james st_joseph st_josephs st_peter st_peters st_pauls st_michael
  st_michaels st_thomas st_lukes st_marks st_annes st_patricks st_francis st_georges all_saints
  zuhause daheim arbeit schule kirche kita kantine mensa kuche keller garten wald halle bad hof markt
  praxis arzt strand berg burg dorf sporthalle turnhalle schwimmbad freibad homeoffice telefon
  maison travail ecole eglise piscine plage parc jardin cuisine cantine lycee marche domicile accueil
  trabajo escuela colegio iglesia gimnasio playa parque piscina cocina comedor mercado campo pueblo
  puerto granja finca terraza consulta taller tienda mar cancha escola igreja praia trabalho escritorio
  academia quadra fazenda sitio lavoro ufficio scuola chiesa palestra mare lago parco cucina
  thuis werk kerk huis hemma jobbet skolan hjemme hytta skole koti mokki koulu praca szkola biuro doma
  ev okul rumah kantor pasar дом дома работа школа дача центр парк 自宅 会社 学校 本社 公司 家 中央 中心
  病院 医院 食堂 公园 公園 집 회사 학교
  mama papa mum mom dad line europe europa asia africa america oceania
  lido david george mary elizabeth maria tyler norman allen gilbert
`);

/** Real towns when alone, but too ordinary a word to be picked out of a longer name. */
export const DOUBLE_MEANINGS = keySet(`
  bath reading nice split cork phoenix buffalo boulder anchorage providence concord bend bury
  hull rugby derby tours angers essen van wells cologne marathon nokia santander java lima mesa aspen
  salem sandwich barking flint garland sparks auburn meridian homestead waterloo windsor richmond
  kingston chester ontario alhambra olympia corona leon vitoria natal salvador como porto palma
`);
