import './frameViewport';
import './inlineSvgFonts';
import {createClient} from '@counterfoil/client/app';
import {AppRegistry} from 'react-native';
import {App} from '../../apps/mobile/src/App';
import {createPreviewPlatform} from './previewPlatform';

const platform = createPreviewPlatform();
const client = createClient(platform);

AppRegistry.registerComponent('Counterfoil', () => () => (
  <App client={client} platform={platform} />
));
AppRegistry.runApplication('Counterfoil', {
  rootTag: document.getElementById('root'),
});
