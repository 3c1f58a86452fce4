import { App } from '../../src/App';
import { browserAdapters } from '../../web/adapters/browserAdapters';
import { browserConfig } from '../../web/config';
import { mountApp } from '../../web/mountApp';
import { addStandIns } from '../standIns';
import { TestLogins } from '../TestLogins';

const adapters = addStandIns(browserAdapters, browserConfig);

mountApp(
  <App adapters={adapters} config={browserConfig}>
    <TestLogins />
  </App>,
);
