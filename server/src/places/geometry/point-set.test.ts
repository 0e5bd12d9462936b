import fc from 'fast-check';
import { nearestLabel, packPoints } from './point-set';
import { distanceKm } from './sphere';

const degrees = (most) => fc.integer({ min: -most * 100, max: most * 100 }).map((n) => n / 100);
const anyPoint = fc.record({ latitude: degrees(90), longitude: degrees(180) });

test('finds the point that measuring to every one would find', () => {
  fc.assert(
    fc.property(fc.array(anyPoint, { minLength: 1, maxLength: 60 }), anyPoint, (points, target) => {
      const packed = packPoints(points.map((point, label) => ({ ...point, label })));
      const distances = points.map((point) => distanceKm(point, target));
      expect(distances[nearestLabel(packed, target)] - Math.min(...distances)).toBeLessThan(5);
    }),
  );
});

test('measures across the date line', () => {
  const km = distanceKm({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 });
  expect(km).toBeCloseTo(111.2, 1);
});
