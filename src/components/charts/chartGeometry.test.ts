import { findNearestPoint, plotPoints } from './chartGeometry';

function plotValues(valueByDay) {
  const points = Object.entries(valueByDay).map(([day, value]) => ({
    date: `2026-06-${day}`,
    value,
  }));
  return plotPoints(points, 200, 100);
}

test('points are spaced by date', () => {
  expect(plotValues({ 10: 1, 15: 2, 30: 3 }).map(({ x }) => x)).toEqual([0, 50, 200]);
});

test('negative values fill the height', () => {
  expect(plotValues({ 10: -900, 11: -100 }).map(({ y }) => y)).toEqual([15, 100]);
});

test('a flat series runs through the middle', () => {
  expect(plotValues({ 10: 7, 11: 7 }).map(({ y }) => y)).toEqual([50, 50]);
});

test('a single point spans the width', () => {
  expect(plotValues({ 10: 7 })).toMatchObject([
    { x: 0, y: 50 },
    { x: 200, y: 50 },
  ]);
});

test('a touch past the edge selects the last point', () => {
  expect(findNearestPoint(plotValues({ 10: 1, 11: 2 }), 260)?.value).toBe(2);
});
