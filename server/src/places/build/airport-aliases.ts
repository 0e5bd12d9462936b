import { tableOf } from '../words/word-list';

/** Names that mean an airport with no word for "airport" beside them, by its IATA code. */
export const AIRPORT_NICKNAMES = tableOf(`
  LHR=Heathrow LGW=Gatwick STN=Stansted AMS=Schiphol CDG=Roissy ORY=Orly BRU=Zaventem ARN=Arlanda
  GOT=Landvetter OSL=Gardermoen BGO=Flesland TRD=Værnes CPH=Kastrup MXP=Malpensa LIN=Linate
  MAD=Barajas OTP=Otopeni SAW=Sabiha_Gökçen ESB=Esenboğa ORD=O'Hare LGA=LaGuardia IAD=Dulles
  SEA=SeaTac ATL=Hartsfield-Jackson PHX=Sky_Harbor GIG=Galeão CGH=Congonhas AEP=Aeroparque
  SIN=Changi BKK=Suvarnabhumi,สุวรรณภูมิ KUL=KLIA,KLIA2 MNL=NAIA CGK=Soekarno-Hatta HND=Haneda,羽田
  JNB=OR_Tambo SVO=Sheremetyevo,Шереметьево VKO=Vnukovo,Внуково LED=Pulkovo,Пулково
  MDW=Midway_Airport
`);

/** Parts of airports' names that the data lacks. */
export const AIRPORT_NAME_PARTS = tableOf(`
  NRT=成田 KIX=関西 ITM=伊丹,Itami CTS=新千歳 NGO=中部 PVG=浦东 SHA=虹桥 PKX=大兴 TPE=桃園 ICN=인천
  GMP=김포 PUS=김해 DME=Домодедово KBP=Бориспіль LIS=Portela WAW=Chopina,Okęcie LAS=McCarran
  MEL=Tullamarine ZRH=Kloten VIE=Schwechat GVA=Cointrin KRK=Balice BUD=Ferihegy
`);

/** The town served, where the data names only the one beside the runway. */
export const TOWNS_SERVED = tableOf('NRT=Tokyo TPE=Taipei');

/** IATA's codes for all the airports of a city, each under one of those airports. */
export const CITY_CODES = tableOf(`
  JFK=NYC LHR=LON CDG=PAR HND=TYO FCO=ROM LIN=MIL ARN=STO DCA=WAS ORD=CHI YYZ=YTO KIX=OSA ICN=SEL
  SVO=MOW GRU=SAO GIG=RIO EZE=BUE PEK=BJS
`);
