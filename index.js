/* global __DEV__, process */
// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {version as appVersion} from './package.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native/createNativeServices';

// Babel inlines both environment variables.
const services = createNativeServices({
  apiUrl: process.env.API_URL || (__DEV__ ? 'http://localhost:8000' : null),
  appVersion,
  sentryDsn: process.env.SENTRY_DSN,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
