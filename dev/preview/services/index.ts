import type { Services } from '../../../src/services';
import { FakeBackgroundConnection } from '../../standIns/fakeServices';
import { createPlainTokenStorage } from '../../standIns/storage';
import {
  fileSharer,
  locationProvider,
  networkMonitor,
} from './browserAdapters';
import {
  BrowserGradient,
  BrowserTimePicker,
  BrowserWebView,
} from './browserComponents';
import { BrowserPushGateway } from './BrowserPushGateway';

export function createBrowserServices() {
  return {
    tokenStorage: createPlainTokenStorage(localStorage),
    keyValueStorage: localStorage,
    networkMonitor,
    pushGateway: new BrowserPushGateway(),
    backgroundConnection: new FakeBackgroundConnection(),
    locationProvider,
    fileSharer,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    serverConfiguration: {
      defaultUrl: `${location.origin}/api`,
      isHttpAllowed: true,
    },
    Gradient: BrowserGradient,
    WebView: BrowserWebView,
    TimePicker: BrowserTimePicker,
  } satisfies Services;
}
