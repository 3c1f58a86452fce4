import 'react-native-get-random-values';
import { AppRegistry, LogBox } from 'react-native';

import { name, supportEmail } from '../app.json';
import { nativeAdapters } from '../src/adapters/native/nativeAdapters';
import { App } from '../src/App';
import { addStandIns } from './standIns';
import { TestLogins } from './TestLogins';

// bottom-sheet passes Reanimated a dependency array, which is ignored on a phone.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

// Android reaches these addresses through `adb reverse`.
const config = { apiUrl: 'http://localhost:8000', webUrl: 'http://localhost:5173', supportEmail };
const adapters = addStandIns(nativeAdapters, config);

AppRegistry.registerComponent(name, () => () => (
  <App adapters={adapters} config={config}>
    <TestLogins />
  </App>
));
