import { IMPERIAL, METRIC, weatherWith } from '@test/support/event-text';

import { formatAmount, formatTemperature, gustLine, precipLine, speakWeather } from '.';

test.each([
  [24.4, 'C', '24°'],
  [24.5, 'C', '25°'],
  [-0.4, 'C', '0°'],
  [-0, 'C', '0°'],
  [-7.6, 'C', '-8°'],
  [24, 'F', '75°'],
  [20.833333333, 'F', '70°'],
  [-17.9, 'F', '0°'],
])('%d °C in %s is %s', (celsius, unit, text) => {
  expect(formatTemperature(celsius, unit)).toBe(text);
});

test.each([
  [0, '0 mm', '0 in'],
  [0.04, '<0.1 mm', '<0.01 in'],
  [0.1, '0.1 mm', '<0.01 in'],
  [4, '4 mm', '0.16 in'],
  [4.35, '4.4 mm', '0.17 in'],
  [9.96, '10 mm', '0.39 in'],
  [12.7, '13 mm', '0.5 in'],
  [50.8, '51 mm', '2 in'],
])('%d mm is %s or %s', (mm, metric, inches) => {
  expect([formatAmount(mm, 'mm'), formatAmount(mm, 'in')]).toEqual([metric, inches]);
});

test.each([
  [70, 5, false, 'Rain 70%, 5 mm'],
  [null, 4, false, 'Rain 4 mm'],
  [30, 0, false, 'Rain 30%'],
  [20, null, false, 'Rain 20%'],
  [0, 0.02, false, 'Rain 0%, <0.1 mm'],
  [19, 0, false, null],
  [null, null, false, null],
  [80, 4, true, 'Snow 80%, 4 mm as water'],
  [40, 0, true, 'Snow 40%'],
])(
  'chance %s, amount %s and all snow %s give the line %s',
  (precipProb, precipMm, allSnow, line) => {
    expect(precipLine({ precipProb, precipMm, allSnow }, METRIC)).toBe(line);
  },
);

test.each([
  [50, 'Gusts 50 km/h', 'Gusts 31 mph'],
  [30, 'Gusts 30 km/h', 'Gusts 19 mph'],
  [29.9, null, null],
  [null, null, null],
])('the gust threshold is tested in metric: %s km/h', (gustKph, metric, imperial) => {
  expect([gustLine({ gustKph }, METRIC), gustLine({ gustKph }, IMPERIAL)]).toEqual([
    metric,
    imperial,
  ]);
});

describe('for screen readers', () => {
  test('signs and units are words', () => {
    const weather = weatherWith({ highC: 1, lowC: -3, precipMm: 0.04, sample: true });
    expect(speakWeather(weather, METRIC)).toBe(
      'Sunny, then rain in the evening. High 1 degree, low minus 3 degrees. ' +
        'Rain 70 percent chance, less than 0.1 millimetres. Gusts 45 kilometres an hour. Sample weather.',
    );
  });

  test.each([
    ['', 'Sunny, then rain.'],
    ['🌈🌈', 'Sunny, then rain.'],
    ['Ice-cold, 5 in town ❄️ brr!', 'Ice-cold, 5 in town brr!'],
  ])('the description "%s" is said as "%s"', (description, spoken) => {
    const prefs = { ...IMPERIAL, includePrecip: false, includeWind: false };
    expect(speakWeather(weatherWith({ description }), prefs)).toBe(
      `${spoken} High 76 degrees, low 60 degrees.`,
    );
  });
});
