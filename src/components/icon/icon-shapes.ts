import type { ViewStyle } from 'react-native';

export const GRID = 24;
const STROKE = 2;

type Point = [x: number, y: number];

function box(
  left: number,
  top: number,
  width: number,
  height: number,
  borderRadius: number,
): ViewStyle {
  return { position: 'absolute', left, top, width, height, borderRadius, borderWidth: STROKE };
}

function ring(x: number, y: number, radius: number): ViewStyle {
  return {
    ...box(x - radius, y - radius, 2 * radius, 2 * radius, radius),
    borderWidth: Math.min(STROKE, radius),
  };
}

function line([x1, y1]: Point, [x2, y2]: Point): ViewStyle {
  const length = Math.hypot(x2 - x1, y2 - y1) + STROKE;
  return {
    ...box((x1 + x2 - length) / 2, (y1 + y2 - STROKE) / 2, length, STROKE, STROKE / 2),
    borderWidth: STROKE / 2,
    transform: [{ rotate: `${Math.atan2(y2 - y1, x2 - x1)}rad` }],
  };
}

function path(start: Point, ...points: Point[]): ViewStyle[] {
  return points.map((point, index) => line(points[index - 1] ?? start, point));
}

/** Each icon as bordered boxes on the grid, so one border colour paints it. */
// prettier-ignore
export const ICON_SHAPES = {
  alert: [ring(12, 12, 10), line([12, 7.5], [12, 12.5]), line([12, 16], [12, 16.4])],
  calendar: [box(3, 5, 18, 17, 4), line([5, 11], [19, 11]), line([8, 3], [8, 6]), line([16, 3], [16, 6])],
  check: path([5, 13], [10, 18], [19, 7]),
  close: [line([6, 6], [18, 18]), line([18, 6], [6, 18])],
  down: path([6, 9], [12, 15], [18, 9]),
  external: [line([7, 17], [17, 7]), ...path([9, 7], [17, 7], [17, 15])],
  left: path([15, 6], [9, 12], [15, 18]),
  mail: [box(2, 4, 20, 16, 4), ...path([6, 9], [12, 13], [18, 9])],
  menu: [line([5, 7], [19, 7]), line([5, 12], [19, 12]), line([5, 17], [19, 17])],
  note: [box(4, 2, 16, 20, 4), line([9, 9], [15, 9]), line([9, 14], [13, 14])],
  pencil: [{ ...box(9, 2, 8, 18, 2), transform: [{ rotate: '45deg' }] }, ...path([5, 15], [4, 20], [9, 19])],
  pin: [{ ...ring(12, 10, 8), borderBottomRightRadius: 1, transform: [{ rotate: '45deg' }] }, ring(12, 10, 2)],
  plus: [line([12, 5], [12, 19]), line([5, 12], [19, 12])],
  refresh: [{ ...ring(12, 12, 9), borderRightColor: 'transparent' }, ...path([19, 3], [19, 8], [14, 8])],
  right: path([9, 6], [15, 12], [9, 18]),
  search: [ring(10.5, 10.5, 7.5), line([16, 16], [20, 20])],
  sliders: [line([4, 7], [11, 7]), ring(16, 7, 4), ring(8, 17, 4), line([13, 17], [20, 17])],
  up: path([6, 15], [12, 9], [18, 15]),
} satisfies Record<string, ViewStyle[]>;

export type IconName = keyof typeof ICON_SHAPES;
