import { AIRNOOK_SERVER_URL } from '@env';
import Clipboard from '@react-native-clipboard/clipboard';

import { getInstallationId } from '../getInstallationId';
import type { Services } from '../types';
import { createBackgroundConnection } from './backgroundConnection';
import { fileSharer } from './fileSharer';
import { createKeyValueStorage } from './keyValueStorage';
import { locationProvider } from './locationProvider';
import { NativeGradient } from './NativeGradient';
import { NativeTimePicker } from './NativeTimePicker';
import { NativeWebView } from './NativeWebView';
import { createNetworkMonitor } from './networkMonitor';
import { createPushGateway } from './pushGateway';
import { createTokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const keyValueStorage = createKeyValueStorage();
  return {
    tokenStorage: createTokenStorage(getInstallationId(keyValueStorage)),
    keyValueStorage,
    networkMonitor: createNetworkMonitor(),
    pushGateway: createPushGateway(keyValueStorage),
    backgroundConnection: createBackgroundConnection(),
    locationProvider,
    fileSharer,
    clipboard: { copyText: async text => Clipboard.setString(text) },
    serverConfiguration: {
      defaultUrl: AIRNOOK_SERVER_URL || null,
      isHttpAllowed: false,
    },
    Gradient: NativeGradient,
    WebView: NativeWebView,
    TimePicker: NativeTimePicker,
  };
}
