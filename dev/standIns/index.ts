import type { ServerConfiguration, Services } from '../../src/services';
import { FakeGradient, FakeTimePicker, FakeWebView } from './fakeComponents';
import { FakePushGateway } from './FakePushGateway';
import {
  FakeBackgroundConnection,
  FakeClipboard,
  FakeFileSharer,
  FakeLocationProvider,
  FakeNetworkMonitor,
} from './fakeServices';
import { createMemoryStorage, createPlainTokenStorage } from './storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Builds in-memory services, which need neither a DOM nor a native module. */
export function createFakeServices() {
  const serverConfiguration: ServerConfiguration = {
    defaultUrl: 'https://airnook.test',
    isHttpAllowed: false,
  };
  return {
    tokenStorage: createPlainTokenStorage(createMemoryStorage()),
    keyValueStorage: createMemoryStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    backgroundConnection: new FakeBackgroundConnection(),
    locationProvider: new FakeLocationProvider(),
    fileSharer: new FakeFileSharer(),
    clipboard: new FakeClipboard(),
    serverConfiguration,
    Gradient: FakeGradient,
    WebView: FakeWebView,
    TimePicker: FakeTimePicker,
  } satisfies Services;
}
