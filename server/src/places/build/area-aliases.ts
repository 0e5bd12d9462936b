import { entriesOf, tableOf } from '../words/word-list';

/** The languages in which countries are recognised. */
export const LANGUAGES = entriesOf(`
  en af am ar az be bg bn bs ca cs cy da de el es et eu fa fi fil fr ga gl he hi hr hu hy id is it ja
  ka kk km ko lo lt lv mk mn ms mt my nb ne nl nn pl pt pt-PT ro ru si sk sl sq sr sr-Latn sv sw ta
  th tr uk ur uz vi zh zh-Hant
`);

/** The name to show, where the data's is not the usual one in English. */
export const SHOWN_NAMES = tableOf(`
  CD=DR_Congo CG=Republic_of_the_Congo HK=Hong_Kong MO=Macau MM=Myanmar DE.16=Berlin
  DE.08=Rhineland-Palatinate DE.01=Baden-Württemberg ES.55=Castile_and_León
`);

/** Names that the data lacks. A subject is a country, or a country and one of its regions. */
export const AREA_NAMES = tableOf(`
  US=USA,United_States_of_America,America,EEUU GB=UK,Great_Britain,Britain NL=Holland,The_Netherlands
  CZ=Czech_Republic,Česká_republika TR=Turkey AE=UAE KR=Korea,Republic_of_Korea,한국 CI=Ivory_Coast
  RU=Russian_Federation CN=PRC,PR_China,People's_Republic_of_China,Mainland_China IE=Republic_of_Ireland
  MM=Burma SZ=Swaziland MK=Macedonia CD=DRC,Congo,Democratic_Republic_of_the_Congo
  CG=Congo BA=Bosnia TL=East_Timor NZ=Aotearoa BS=The_Bahamas GM=The_Gambia MO=Macao VA=Vatican
  GB:England=Angleterre,Inglaterra,Inghilterra,Engeland GB:Wales=Cymru
  GB:Scotland=Schottland,Écosse,Escocia,Scozia ES:Catalonia=Cataluña ES:Basque_Country=Euskadi
  IT:Tuscany=Toskana,Toscane IT:Sicily=Sizilien,Sicile IT:Sardinia=Sardinien,Sardaigne
  JP:Hokkaido=北海道
`);

/** Abbreviations, which count only straight after a town. */
export const AREA_CODES = tableOf(`
  US:Alabama=Ala US:Arizona=Ariz US:Arkansas=Ark US:California=Calif,Cal US:Colorado=Colo
  US:Connecticut=Conn US:Florida=Fla US:Illinois=Ill US:Indiana=Ind US:Kansas=Kan
  US:Massachusetts=Mass US:Michigan=Mich US:Minnesota=Minn US:Mississippi=Miss US:Montana=Mont
  US:Nebraska=Neb US:Nevada=Nev US:Oklahoma=Okla US:Oregon=Ore US:Pennsylvania=Penn
  US:Tennessee=Tenn US:Texas=Tex US:Washington=Wash US:Wisconsin=Wis,Wisc US:West_Virginia=WVa
  CA:Ontario=Ont CA:Quebec=Que,PQ CA:Alberta=Alta CA:Saskatchewan=Sask CA:Prince_Edward_Island=PEI
  MX:Aguascalientes=Ags MX:Baja_California=BC MX:Campeche=Camp MX:Chiapas=Chis MX:Chihuahua=Chih
  MX:Coahuila=Coah MX:Durango=Dgo MX:Guanajuato=Gto MX:Hidalgo=Hgo MX:Michoacán=Mich
  MX:Nuevo_León=NL MX:Querétaro=Qro MX:Quintana_Roo=QR,QRoo MX:Tamaulipas=Tamps MX:Tlaxcala=Tlax
  MX:Mexico_City=CDMX,DF DE:North_Rhine-Westphalia=NRW ZA=SA,RSA
`);

/** Islands, old counties and holiday regions, each under the area that holds it. */
export const ROUGH_NAMES = tableOf(`
  GB:England=Yorkshire,West_Yorkshire,South_Yorkshire,East_Yorkshire,Sussex,Middlesex,Berkshire,Cheshire,Bedfordshire,Merseyside,Cumbria,Midlands,West_Midlands,Tyne_and_Wear,Cotswolds,Lake_District,Peak_District
  GB=Berks,Bucks,Cambs,Glos,Hants,Herts,Lancs,Leics,Lincs,Northants,Notts,Oxon,Staffs,Wilts,Worcs,Yorks
  GB:Scotland=Highlands,Skye,Isle_of_Skye,Isle_of_Mull,Isle_of_Lewis,Argyll,Perthshire,Ayrshire,Lanarkshire,Orkney,Shetland
  GB:Wales=North_Wales,South_Wales,Snowdonia US:Hawaii=Maui,Oahu,Kauai,Big_Island
  US=New_England,Long_Island,Cape_Cod,Bay_Area,Yosemite,Yellowstone CA=Newfoundland,Vancouver_Island
  ES:Balearic_Islands=Mallorca,Majorca,Menorca,Illes_Balears,Islas_Baleares,Baleares
  ES:Canary_Islands=Tenerife,Gran_Canaria,Lanzarote,Fuerteventura ES=Costa_Brava,Costa_del_Sol
  PT:Faro=Algarve PT=Alentejo FR=Provence,Alsace,Côte_d'Azur,Burgundy,Champagne,Alps
  IT=South_Tyrol,Südtirol,Alto_Adige,Dolomites,Cinque_Terre GR=Santorini,Cyclades,Kefalonia
  DE=Black_Forest,Schwarzwald,Allgäu,Harz,Rügen NO=Lofoten SJ=Svalbard AR=Patagonia MY=Borneo ID=Java
  IT:Lombardy=Lake_Como CH=Lake_Geneva
  GB:Northern_Ireland=County_Down,Co_Down,Antrim,Armagh,Fermanagh,Tyrone,Londonderry
`);
