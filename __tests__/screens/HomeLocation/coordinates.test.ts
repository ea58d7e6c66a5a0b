import {
  parseCoordinate,
  splitCoordinatePair,
} from '../../../src/screens/main/HomeLocation/coordinates';

test.each([
  ['52,52', 'lat', 52.52],
  ['0', 'lat', 0],
  ['\u22126,26', 'lon', -6.26],
  [' 33.87° s ', 'lat', -33.87],
  ['151.2E', 'lon', 151.2],
  ['-0.12 W', 'lon', -0.12],
] as const)('parseCoordinate reads %p as %s %p', (text, axis, expected) => {
  expect(parseCoordinate(text, axis)).toBe(expected);
});

test.each([
  ['', 'lat'],
  ['90.1', 'lat'],
  ['-181', 'lon'],
  ['13.4 E', 'lat'],
  ['London', 'lon'],
] as const)('parseCoordinate rejects %p as %s', (text, axis) => {
  expect(parseCoordinate(text, axis)).toBeNull();
});

test.each([
  ['52.52, 13.41', '52.52', '13.41'],
  ['(52.52,-13.41)', '52.52', '-13.41'],
  ['52,52, 13,41', '52,52', '13,41'],
  ['51.5° N, 0.12° W', '51.5° N', '0.12° W'],
])('splitCoordinatePair splits %p', (text, lat, lon) => {
  expect(splitCoordinatePair(text)).toEqual({ lat, lon });
});

test('splitCoordinatePair keeps a number with a decimal comma whole', () => {
  expect(splitCoordinatePair('52,52')).toBeNull();
});
