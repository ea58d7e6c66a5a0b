import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { locationProvider } from '../../src/services/native/locationProvider';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const geolocationMock = Geolocation as unknown as Record<string, jest.Mock>;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  geolocationMock.requestAuthorization.mockResolvedValue('granted');
  geolocationMock.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 52.52, longitude: 13.4 } }),
  );
});

test('returns the coordinates of the position', async () => {
  expect(await locationProvider.getCurrentLocation()).toEqual({
    status: 'available',
    latitude: 52.52,
    longitude: 13.4,
  });
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('iOS authorization %s gives %s', async (authorization, expectedStatus) => {
  geolocationMock.requestAuthorization.mockResolvedValue(authorization);

  const { status } = await locationProvider.getCurrentLocation();

  expect(status).toBe(expectedStatus);
});

test.each([
  ['granted', 'available'],
  ['denied', 'denied'],
  ['never_ask_again', 'denied'],
] as const)(
  'Android permission %s gives %s',
  async (result, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

    const { status } = await locationProvider.getCurrentLocation();

    expect(status).toBe(expectedStatus);
  },
);

test('a position timeout gives unavailable', async () => {
  geolocationMock.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code: 3, message: 'Location request timed out.' }),
  );

  const { status } = await locationProvider.getCurrentLocation();

  expect(status).toBe('unavailable');
});
