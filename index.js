import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { apiUrl, name, supportEmail, webUrl } from './app.json';
import { nativeAdapters } from './src/adapters/native/nativeAdapters';
import { App } from './src/App';

const config = { apiUrl, webUrl, supportEmail };

AppRegistry.registerComponent(name, () => () => <App adapters={nativeAdapters} config={config} />);
