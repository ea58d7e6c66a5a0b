import { formatCount, formatList } from '../../src/utils/formatText';
import {
  formatNumber,
  formatPercent,
  parseGroupedNumber,
  parseTypedNumber,
} from '../../src/utils/numbers';

describe('parseTypedNumber', () => {
  test.each([
    ['0,6', 0.6],
    [' 75 ', 75],
    ['\u221210', -10],
    ['\u2013 0,12', -0.12],
    ['+.5', 0.5],
    ['20.', 20],
    ['52,520', 52.52],
  ])('reads %p as %p', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  test.each(['', ' ', '-', 'abc', '12abc', '1,2,3', '1e3', '0x10', 'Infinity'])(
    'rejects %p',
    text => {
      expect(parseTypedNumber(text)).toBeNull();
    },
  );
});

test.each([
  ['1,500', 1500],
  ['1.500', 1500],
  ['1\u202F500', 1500],
  ['1500,5', 1500.5],
])('parseGroupedNumber reads %p as %p', (text, expected) => {
  expect(parseGroupedNumber(text)).toBe(expected);
});

test('formatNumber shows no minus for a value that rounds to zero', () => {
  expect(formatNumber(-0.2)).toBe(formatNumber(0));
});

test('formatPercent shows a dash for an unknown value', () => {
  expect(formatPercent(null)).toBe('–');
});

test.each([
  [0, '0 devices'],
  [1, '1 device'],
  [2, '2 devices'],
])('formatCount gives %p its plural form', (count, expected) => {
  expect(formatCount(count, 'device')).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formatList joins %p', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
