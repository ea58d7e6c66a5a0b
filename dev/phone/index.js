// The entry of debug builds: the native services, pointed at `npm run dev`.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import App from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/services/native';

const services = {
  ...createNativeServices(),
  serverConfiguration: {
    defaultUrl: 'http://localhost:8000',
    isHttpAllowed: true,
  },
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
