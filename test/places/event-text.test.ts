import { withGazetteer } from './real-gazetteer';

const gazetteer = withGazetteer();
const resolve = (text) => gazetteer().resolveEventText(text);

test.each([
  ['a bare town', 'Zermatt', 'Zermatt'],
  ['a three-letter town', 'Ulm', 'Ulm'],
  ['a city state', 'Singapore', 'Singapore'],
  ["a town with a country's name in another language", 'Granada', 'Granada'],
  ['an everyday word that a state confirms', 'Normal, IL', 'Normal'],
  ['a name with brackets', 'Frankfurt (Oder)', 'Frankfurt (Oder)'],
  ['an address on several lines', 'Village Hall\r\nThe Green\r\nLavenham\r\nSuffolk', 'Lavenham'],
  ['an address with no commas', '221 main st stowe vt', 'Stowe'],
  ['a postcode with letters', 'Kerkstraat 1, 1211 AB Hilversum', 'Hilversum'],
  ['a province code that is also a word', 'Via Po 2, 00184 Roma RM', 'Rome'],
  ["a state code that is also a city's initials", '4 Main St, Estelle, LA 70072, USA', 'Estelle'],
  ['a province named for its capital', 'Marbella, Málaga, Spain', 'Marbella'],
  ['a district before its city', 'Retiro, Madrid', 'Madrid'],
  ['a quarter named like a city', 'R. Um, 12 - Boa Vista, Lages - SC, Brazil', 'Lages'],
  ['a Japanese address', '北海道函館市五稜郭町43-9', 'Hakodate'],
  ['a Chinese street named after a city', '上海市黄浦区南京东路300号', 'Shanghai'],
  ['a Korean address', '경기도 수원시 팔달구 효원로 241', 'Suwon'],
  ['a station', "Gare d'Avignon TGV", 'Avignon'],
  ["a chain's branch", 'Premier Inn Harrogate Town Centre', 'Harrogate'],
  ['a town beside a link', 'https://example.com/paris; Tallinn office', 'Tallinn'],
  ['a street named after a town', 'Oxford Street, London', 'London'],
  ['a street with no word for street', 'Córdoba 1452, Rosario', 'Rosario'],
  ['a numbered block', '1-2 Honmachi, Amakusa, Kumamoto, Japan', 'Amakusa'],
  ["a town in another airport's name", 'Aden Airport', 'Aden'],
  ['a venue named after a city', 'Casablanca, 8 Mill Lane, Frome', 'Frome'],
  ['a venue named after a country', 'Santa Lucia, Storgata 3, 4950 Risør, Norway', 'Risør'],
  ['a room in a real town', 'Meeting room Berlin, Leopoldstraße 5, 80802 München', 'Munich'],
  ['an airport code', 'SFO', 'San Francisco'],
  ['an airport in a suburb', 'Dulles International Airport, Dulles, VA 20166', 'Washington'],
  ["an airport's short name", 'Gatwick North Terminal', 'London'],
  ['an airport named after a person', 'Aeroporto Francisco Sá Carneiro', 'Porto'],
  ['a flight in codes', 'UA 901 SFO-LHR', 'London'],
  ["a flight whose airline shares a state's code", 'Flight to Tokyo (NH 212)', 'Tokyo'],
  ['a flight with a stop', 'ZRH to BOS via KEF', 'Boston'],
  ['a flight to an island', 'Athens → Rhodes (RHO)', 'Rhodes'],
  ['a flight in words', 'Flug von Hamburg nach Wien', 'Vienna'],
  ['a flight to a small town', 'Helsinki - Ivalo (AY601)', 'Ivalo'],
])('reads %s', (_, text, name) => {
  expect(resolve(text)?.name).toBe(name);
});

test.each([
  ['nothing, by renown', 'Valencia', { country: 'Spain' }],
  ['a state code', 'Paris, TX', { region: 'Texas' }],
  ['a state that is also a country', 'Athens, Georgia', { country: 'United States' }],
  ['a county', 'Boston, Lincolnshire', { country: 'United Kingdom' }],
  ['the county next door', 'Newport, Shropshire', { region: 'Telford and Wrekin, England' }],
  ['a country', 'Liberia, Costa Rica', { country: 'Costa Rica' }],
  ["a postcode's form", '2 High St, Perth PH1 5PH', { region: 'Scotland' }],
  ['the language', 'Gare de Brest', { country: 'France' }],
  ['the state after an airport', 'Portland Airport, Maine', { region: 'Maine' }],
])('picks a namesake given %s', (_, text, place) => {
  expect(resolve(text)).toMatchObject(place);
});

describe.each(
  Object.entries({
    'an online meeting': ['Zoom', 'Microsoft Teams Meeting', 'Webinar, 3pm London time'],
    'a link or address': ['https://denver.example.edu/204', 'austin@example.com'],
    'a phone number': ['Mobile', '+1 646 555 0100 US (New York)'],
    'a room': ['Room 4B', 'Hall E', 'Sala 2'],
    'a room named after a town': [
      'Meeting room Berlin',
      'The Windsor Suite',
      'Tokyo (8 seats)',
      '3rd floor - Amsterdam',
      'Sala de reuniones Sevilla',
      'NYC-5-Brooklyn (4)',
      'Room New York',
    ],
    'an everyday place': ['Home', 'Church', 'Praia', 'THE PUB', 'Hampton Inn'],
    'a placeholder': ['', '???', 'TBD', 'OOO', 'Europe/Berlin'],
    'a street alone': ['5 York Road', 'Rue de Lille 8', '1200 Madison', '3 Durham Villas'],
    'a person': ["Charlotte's place", 'chez Nancy', 'Lunch with Florence', 'Jack London'],
    'a venue that several namesakes have': [
      'Kingston Hospital',
      'Camden Market',
      'Windsor Library',
    ],
    'a business named after a town': ['Hotel Bristol', 'Café de Paris', 'Boston Pizza'],
    'a country or region': ['Mexico', 'Jamaica', 'Florida, USA', 'Bali', 'Kent'],
    'a town that its country contradicts': ['Berlin, Australia'],
    'an unknown town': [
      'Ballynowhere, Co. Cork',
      '12 Main St, Nowhereville, Washington',
      'Roma, Via Verdi 3, 99999 Nessunposto',
      'Florence, Via Verdi 3, 99999 Nessunposto',
    ],
    'a flight to somewhere unknown': ['Oslo → Nowhereville', 'LHR → ???', 'LHR-QQQ'],
    'a choice of towns': ['Paris or Rome', 'London / New York'],
  }),
)('%s names no town', (_, texts) => {
  test.each(texts)('%j', (text) => {
    expect(resolve(text)).toBeNull();
  });
});
