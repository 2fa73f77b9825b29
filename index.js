import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native';

const nativePlatform = createNativePlatform();

function NativeApp() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
