import { keySet } from './word-list';

/** Words that make a name a region's: "County Kerry", "Provincia di Siena", "广东省". */
export const REGION_WORDS = keySet(`
  county co province provincia provincie prov region regione regiao prefecture state estado district
  distrito department departement departamento canton kanton governorate voivodeship oblast krai kraj
  lan fylke sheng ken territory emirate область обл край 省 県 县 縣 府
`);

/** Words that make a name a town's: "City of Leeds", "г. Казань", "京都市". */
export const TOWN_WORDS = keySet(`
  city town village municipality municipio borough ciudad cdad citta ville stadt gemeinde gemeente
  kommune kommun kota kabupaten kab regency shi si thanh_pho tp chang_wat amphoe mueang
  г город м місто гр град 市 町 村 都 시 군 특별시 광역시 특별자치시 จังหวัด อำเภอ เมือง
`);

/** The rest of an area's official title. */
export const TITLE_WORDS = keySet('greater royal metropolitan metropolitana autonomous autonoma');

/** Words that tie the parts of a name together. */
export const LINKING_WORDS = keySet(`
  of the de del della delle dei degli dell di du des da do dos das d l la le les el los las der van
`);
