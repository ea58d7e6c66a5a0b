import { describeRemainingLife } from '../../../src/screens/main/Consumables/consumablePresentation';
import { getSecureHost } from '../../../src/screens/main/Shop/getSecureHost';
import { buildConsumable } from './builders';

test.each([
  [62, 74, 'About 74 days left'],
  [2, 1, 'About 1 day left'],
  [0.5, 0, 'Less than a day left'],
  [0, 0, 'Time to replace it'],
])(
  '%p percent and %p days read %p',
  (remainingPercent, remainingDays, text) => {
    const consumable = buildConsumable({ remainingPercent, remainingDays });

    expect(describeRemainingLife(consumable)).toBe(text);
  },
);

test.each([
  ['https://shop.example/hepa?size=2', 'shop.example'],
  ['https://maker.example@shop.example/', 'shop.example'],
  ['http://shop.example', null],
  ['about:blank', null],
])('the secure host of %p is %p', (url, expected) => {
  expect(getSecureHost(url)).toBe(expected);
});
