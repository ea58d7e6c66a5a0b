import {
  formatMeasurement,
  formatMetricInput,
  parseMetricInput,
} from '../../src/utils/metrics';

test('a limit typed as 68 °F is stored as 20 °C', () => {
  expect(parseMetricInput('temp', '68', 'fahrenheit')).toBe(20);
});

test('every tenth of a degree Fahrenheit survives saving and reopening', () => {
  const typedValues = Array.from({ length: 1081 }, (_, i) => (140 + i) / 10);

  const reopenedValues = typedValues.map(value => {
    const storedValue = parseMetricInput('temp', String(value), 'fahrenheit');
    const text = formatMetricInput('temp', storedValue!, 'fahrenheit');
    return parseMetricInput('temp', text, 'celsius');
  });

  expect(reopenedValues).toEqual(typedValues);
});

test('a TVOC limit accepts a decimal comma', () => {
  expect(parseMetricInput('tvoc', '0,6', 'celsius')).toBe(0.6);
});

test('a CO2 limit accepts a thousands separator', () => {
  expect(parseMetricInput('co2', '1,500', 'celsius')).toBe(1500);
});

test('the initial text of a CO2 field has no thousands separator', () => {
  expect(formatMetricInput('co2', 1500, 'celsius')).toBe('1500');
});

test('Fahrenheit converts a temperature', () => {
  expect(formatMeasurement('temp', 20, 'fahrenheit')).toBe('68 °F');
});

test('Fahrenheit leaves other metrics as they are', () => {
  expect(formatMeasurement('pm25', 20, 'fahrenheit')).toBe('20 µg/m³');
});

test('the VOC index has no unit', () => {
  expect(formatMeasurement('vocIndex', 100, 'celsius')).toBe('100');
});
