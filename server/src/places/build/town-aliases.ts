import { entriesOf, tableOf } from '../words/word-list';

/** The name to show, where the main name in GeoNames is not the usual one in English. */
export const ENGLISH_NAMES = tableOf(`
  AE:Al_Ain_City=Al_Ain AE:Ajman_City=Ajman AE:Ras_Al_Khaimah_City=Ras_Al_Khaimah
  AF:Mazār-e_Sharīf=Mazar-i-Sharif BE:Gent=Ghent BE:Antwerpen=Antwerp BE:Brugge=Bruges
  BY:Homyel'=Gomel BY:Hrodna=Grodno BY:Mahilyow=Mogilev CA:Montréal=Montreal CA:Québec=Quebec_City
  CH:Genève=Geneva CH:Luzern=Lucerne CH:Zürich=Zurich CH:Sankt_Gallen=St._Gallen CH:Sitten=Sion
  DE:Köln=Cologne DE:Nürnberg=Nuremberg DE:Hannover=Hanover DE:Frankfurt_am_Main=Frankfurt
  DK:Århus=Aarhus EG:Al_Manşūrah=Mansoura EG:Al_Fayyūm=Faiyum EG:Al_Minyā=Minya
  ES:Sevilla=Seville ES:Donostia_/_San_Sebastián=San_Sebastián ES:Gasteiz_/_Vitoria=Vitoria-Gasteiz
  FM:Palikir_-_National_Government_Center=Palikir FR:Dunkerque=Dunkirk
  GR:Irákleion=Heraklion GR:Pátra=Patras GR:Ródos=Rhodes GR:Lárisa=Larissa GR:Kórinthos=Corinth
  IL:Rishon_LeTsiyyon=Rishon_LeZion IL:Petaẖ_Tiqva=Petah_Tikva
  IN:Cochin=Kochi IN:Hāora=Howrah IN:Dehra_Dūn=Dehradun IN:Tanjore=Thanjavur
  IQ:Basrah=Basra IQ:As_Sulaymānīyah=Sulaymaniyah IR:Orūmīyeh=Urmia
  IT:Padova=Padua IT:Mantova=Mantua MA:Fès=Fez MN:Ulan_Bator=Ulaanbaatar MV:Male=Malé
  MX:León_de_los_Aldama=León MX:Acapulco_de_Juárez=Acapulco MX:Santiago_de_Querétaro=Querétaro
  MX:Victoria_de_Durango=Durango MX:Xalapa_de_Enríquez=Xalapa MX:Heroica_Matamoros=Matamoros
  PA:Panamá=Panama_City RU:Nizhniy_Novgorod=Nizhny_Novgorod RU:Rostov-na-Donu=Rostov-on-Don
  RU:Groznyy=Grozny RU:Orël=Oryol SE:Göteborg=Gothenburg UA:Zaporizhzhya=Zaporizhzhia
  UA:Kryvyy_Rih=Kryvyi_Rih UA:Mykolayiv=Mykolaiv UA:Vinnytsya=Vinnytsia UA:Uzhgorod=Uzhhorod
  IE:Gaillimh=Galway IE:Cill_Airne=Killarney IE:Cluain_Meala=Clonmel IE:Trá_Mhór=Tramore
  IE:An_Muileann_gCearr=Mullingar IE:An_Ros=Rush LB:Jbaïl=Byblos MA:El_Jadid=El_Jadida
  IS:Norðurþing=Húsavík GB:Hay=Hay-on-Wye FR:Argeles=Argelès-sur-Mer
`);

/** Names that count as much as the main one: everyday short forms, and home forms with rivals. */
export const OTHER_MAIN_NAMES = tableOf(`
  US:New_York_City=New_York,NYC US:Philadelphia=Philly US:Las_Vegas=Vegas US:New_Orleans=NOLA
  MX:Mexico_City=CDMX VN:Ho_Chi_Minh_City=HCMC,Saigon ZA:Johannesburg=Joburg
  ZA:Port_Elizabeth=Gqeberha IN:Allahābād=Prayagraj IN:Gurgaon=Gurugram GB:Kingston_upon_Hull=Hull
  IT:Rome=Roma IT:Milan=Milano IT:Genoa=Genova PT:Lisbon=Lisboa ES:Palma=Palma_de_Mallorca
  GB:Newcastle_upon_Tyne=Newcastle
  AR:Buenos_Aires=CABA,Capital_Federal,Cdad._Autónoma_de_Buenos_Aires
  JO:Amman=عمان MA:Marrakesh=مراكش
  UA:Odesa=Odessa
`);

/** Islands that people search for, under the town to offer. */
export const ISLAND_NAMES = tableOf(`
  ES:Palma=Mallorca,Majorca ES:Maó=Menorca ES:Santa_Cruz_de_Tenerife=Tenerife ES:Arrecife=Lanzarote
  ES:Puerto_del_Rosario=Fuerteventura GR:Firá=Santorini GR:Argostólion=Kefalonia GB:Portree=Skye
  US:Kahului=Maui US:Honolulu=Oahu US:Lihue=Kauai NO:Svolvær=Lofoten DE:Westerland=Sylt
`);

/** Countries whose main names carry a scholar's accents (Hyderābād) that English leaves off. */
export const ROMANISED_COUNTRIES = new Set(
  entriesOf('AE AF BD BH CY EG GR IL IN IQ IR JO JP KP KR KW LY NP OM PK PS QA RU SA SD SY YE'),
);
