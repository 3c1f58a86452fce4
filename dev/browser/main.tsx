import { App } from '../../src/App';
import { browserAdapters } from '../../web/adapters/browserAdapters';
import { browserConfig } from '../../web/config';
import { forwardConnectivityEvents } from '../../web/connectivityEvents';
import { mountApp } from '../../web/mountApp';
import { addStandIns } from '../standIns';
import { TestLogins } from '../TestLogins';

const adapters = addStandIns(browserAdapters, browserConfig);

forwardConnectivityEvents();
mountApp(
  <App adapters={adapters} config={browserConfig}>
    <TestLogins />
  </App>,
);
