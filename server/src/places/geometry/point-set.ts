import type { Coordinates } from '@skykept/core';
import { toVector } from './sphere';

/** Runs of x, y, z and a label, from south to north. Flat, so that it is stored as it is. */
export type PointSet = Float32Array;

export interface LabelledPoint extends Coordinates {
  /** A whole number below 2²⁴, which a 32-bit float holds exactly. */
  label: number;
}

const STRIDE = 4;

export function packPoints(points: LabelledPoint[]): PointSet {
  const packed = new Float32Array(points.length * STRIDE);
  [...points]
    .sort((a, b) => a.latitude - b.latitude)
    .forEach((point, index) => {
      packed.set(toVector(point), index * STRIDE);
      packed[index * STRIDE + 3] = point.label;
    });
  return packed;
}

function firstAtOrAbove(points: PointSet, z: number): number {
  let low = 0;
  let high = points.length / STRIDE;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (points[middle * STRIDE + 2]! < z) low = middle + 1;
    else high = middle;
  }
  return low * STRIDE;
}

/** Walks north, then south, until the difference in height alone rules the rest out. */
export function nearestLabel(points: PointSet, target: Coordinates): number | undefined {
  const [x, y, z] = toVector(target);
  const start = firstAtOrAbove(points, z);
  let least = Infinity;
  let label: number | undefined;
  for (const step of [STRIDE, -STRIDE]) {
    for (let at = step > 0 ? start : start + step; at >= 0 && at < points.length; at += step) {
      const height = (points[at + 2]! - z) ** 2;
      if (height >= least) break;
      const squared = height + (points[at]! - x) ** 2 + (points[at + 1]! - y) ** 2;
      if (squared < least) {
        least = squared;
        label = points[at + 3];
      }
    }
  }
  return label;
}
