import { keySet } from './word-list';

/** Words that end a street's name: "Oxford Street". */
export const STREET_ENDINGS = keySet(`
  street st road rd avenue ave av boulevard blvd lane ln drive dr way place pl square sq court ct
  terrace crescent close circle circus row walk parade parkway pkwy highway hwy freeway expressway
  turnpike pike trail mews grove quay wharf embankment broadway alley yard bridge gate gardens
  strasse str platz weg allee ring damm gasse ufer tor straat laan plein gata gatan vagen vei veien
  vej gade katu tie utca u ut ter korut caddesi cad cd sokak sokagi sk bulvari blv mahallesi mah
  marg salai lu dori iela 路 街 道 通 大道 大街 东路 西路 南路 北路 中路 東路 로 길
`);

/** Words that begin one: "Rue de Lyon". */
export const STREET_OPENINGS = keySet(`
  rue avenue av ave avda boulevard bd blvd place pl quai chemin impasse allee cours route rte porte
  via viale corso piazza piazzale largo vicolo strada lungomare calle c cl carrera cra carrer avenida
  avinguda paseo passeig plaza placa camino carretera ctra ronda glorieta calzada jiron puerta colonia
  col rua r praca travessa alameda estrada rodovia ul ulica aleja plac namesti trg bulevar bulevardul
  calea jalan jl soi thanon duong ул улица проспект пр площадь переулок шоссе вул вулиця площа бул
  οδος λεωφ شارع רחוב ถนน ซอย
`);

/** Streets that are written as one word: "Bahnhofstraße". */
export const ONE_WORD_STREET =
  /.{3}(?:strasse|str|gasse|platz|allee|weg|straat|laan|gracht|plein|gatan?|gade|vagen|veien|vej|katu)$/;

export const HOUSE_NUMBER = /^\d{1,4}$/;
