import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/native/createNativePlatform';

const platform = createNativePlatform();

function NativeApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
