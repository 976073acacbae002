// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createClient} from '@counterfoil/client/app';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {registerHeadlessTask} from './src/platform/backgroundTask';
import {createPlatformServices} from './src/platform/createPlatformServices';

const platform = createPlatformServices();
const client = createClient(platform);

function Root() {
  return createElement(App, {client, platform});
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => client.syncOnce());
