import {
  listSupportedActions,
  moveAction,
} from '../../../src/screens/main/ScenarioEditor/actions';
import {
  createScenarioRequest,
  createScenarioSchema,
  createScenarioValues,
  suggestThreshold,
  type ScenarioValues,
} from '../../../src/screens/main/ScenarioEditor/scenarioValues';
import {
  buildDevice,
  PM25_DEFINITION,
  TEMPERATURE_DEFINITION,
} from '../../support/builders';
import { buildScenario } from '../../support/householdBuilders';

const schema = createScenarioSchema([PM25_DEFINITION], 'celsius');

function buildValues(fields: Partial<ScenarioValues>): ScenarioValues {
  return { ...createScenarioValues(buildScenario(), 'celsius'), ...fields };
}

test('offers only the commands that the device supports', () => {
  const mask = buildDevice({
    supportedCommands: ['fanSpeed'],
    supportedFanSpeeds: [0, 1],
  });

  expect(listSupportedActions(mask)).toMatchObject([
    { command: 'fanSpeed', value: '0' },
    { command: 'fanSpeed', value: '1' },
  ]);
});

test('moves an action without changing the order of the others', () => {
  const [first, second, third] = listSupportedActions(buildDevice());

  expect(moveAction([first, second, third], 0, 1)).toEqual([
    second,
    first,
    third,
  ]);
});

test.each<[Partial<ScenarioValues>, string]>([
  [{ name: '  ' }, 'Enter a name.'],
  [{ actions: [] }, 'Add at least one action.'],
  [{ triggerType: 'time', weekdays: [] }, 'Choose at least one day.'],
  [{ triggerType: 'metric' }, 'Choose the device to watch.'],
  [
    {
      triggerType: 'metric',
      triggerDeviceId: 'device-1',
      triggerMetric: 'pm25',
      triggerThreshold: '501',
    },
    'Enter a number from 1 to 500 µg/m³.',
  ],
])('refuses %j', (fields, expectedMessage) => {
  expect(() => schema.validateSync(buildValues(fields))).toThrow(
    expectedMessage,
  );
});

test('ignores invalid fields of the other trigger types', () => {
  const values = buildValues({
    weekdays: [],
    triggerMetric: 'pm25',
    triggerThreshold: 'high',
  });

  expect(schema.isValidSync(values)).toBe(true);
});

test('keeps a threshold of 20 °C through an edit in °F', () => {
  const values = createScenarioValues(
    { triggerMetric: 'temp', triggerThreshold: 20 },
    'fahrenheit',
  );

  expect(values.triggerThreshold).toBe('68');
  expect(createScenarioRequest('home-1', values, 'fahrenheit')).toMatchObject({
    triggerThreshold: 20,
  });
});

test.each([
  [TEMPERATURE_DEFINITION, 'above', '26'],
  [TEMPERATURE_DEFINITION, 'below', '18'],
  [PM25_DEFINITION, 'below', '35'],
] as const)(
  'suggests the edge of the Good band (case %#)',
  (definition, direction, expectedText) => {
    expect(
      suggestThreshold(definition, buildDevice(), direction, 'celsius'),
    ).toBe(expectedText);
  },
);
