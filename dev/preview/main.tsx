import { AppRegistry } from 'react-native';

import { App } from '../../App';
import { browserPlatform } from './browserPlatform';
import { registerFonts } from './fonts';

function PreviewApp(): React.ReactElement {
  return <App platform={browserPlatform} />;
}

registerFonts();
AppRegistry.registerComponent('Preview', () => PreviewApp);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
