import { keySet } from './word-list';

/** Words that come before a person: "chez Nancy", "lunch with Florence". */
export const PERSON_OPENINGS = keySet(`
  with chez bei bij hos avec mit con com met med casa_de casa_da casa_do casa_di maison_de call ring
  phone text ask meet for dr doctor prof professor mr mrs ms miss mme herr frau sr sra aunt auntie uncle
  grandma grandpa granny nana cousin oma opa tante onkel tia tio zia zio coach
  vs
`);

/** Given names. Many are towns too, and a town straight after one is a surname. */
export const GIVEN_NAMES = keySet(`
  ada adam adelaide adrian alba albert alex alexander alexandra alfred alice alicia allen alma alvin
  amanda amelia amy ana andrea andrew angela anita ann anna anne anthony antonio arthur augusta aurora
  austin ava barbara barry bella ben benjamin beverly bill bob bradley brandon brent brian bruce bruno
  bryan cameron carl carla carlos carmen carol carolina caroline cary catherine charles charlie
  charlotte chelsea chloe chris claire clara clare claude claudia cody craig dale dan dana daniel dave
  david dean dennis diana diego douglas duncan dylan edgar edward elena elisa elizabeth ella emily emma
  eric erin eugene eva evan felix fernando fiona flora florence francis frank fred frederick gabriel
  gary george gilbert glen gloria gordon grace graham greg hanna hannah hans harry harvey hazel heather
  helen helena henry holly howard hugo ian ida irene iris irving isabel isabella ivan jack jackie jacob
  james jan jane jason jasper jay jean jeff jennifer jenny jerome jessica jim joe john jordan jorge jose
  joseph juan julia julian julie justin karen karl kate katie katy keith kelly ken kevin kim kyle lara
  laura lauren lee lena leo leslie lewis liam lily linda lisa logan lola lorena louis louise lucas lucia
  lucy luis luke madison marco margaret maria mariana marie marina mario marion mark marta martha martin
  mary mason matt matthew max maya megan melissa mia michael michelle miguel mike milton molly monica
  morgan nancy natalia neil nick nicole nina noah nora norman olga oliver olivia oscar otto owen pablo
  patricia patrick paul paula pedro peter philip pierre rachel rafael ray raymond rebecca regina richard
  rita robert robin rosa rose ross roy ruby russell ruth ryan sam samuel sandra sandy sara sarah
  savannah scott sean selma sharon shirley sidney simon sofia sophia sophie stanley stella stephen steve
  stuart susan tara teresa theo thomas tim tina tom tony tracy troy tyler vera veronica victor victoria
  vincent virginia walter warren wayne whitney william zoe
`);

/** Family names, after which schools, halls and hospitals are called far from any such town. */
export const FAMILY_NAMES = keySet(`
  adams anderson baker bell brown campbell carnegie carter churchill clark clinton columbia columbus
  cook cooper cornell davis duke edison evans franklin fulton garcia grant hamilton harrison harvard
  hayes hopkins hudson jackson jefferson johnson jones kennedy king lafayette lawrence lincoln lopez
  marshall martinez mayo miller mitchell monroe montgomery moore morris murphy murray nelson newton
  parker pasteur perry rice roberts robinson rogers roosevelt smith stewart sullivan taylor thompson
  turner walker washington webster wellington williams wilson wright yale young bolivar colon hidalgo
  juarez sucre
`);
