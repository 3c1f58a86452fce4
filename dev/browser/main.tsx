import '../../web/page.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { browserAdapters } from '../../web/adapters/browserAdapters';
import { browserConfig } from '../../web/config';
import { addStandIns } from '../standIns';
import { TestLogins } from '../TestLogins';

const adapters = addStandIns(browserAdapters, browserConfig);

createRoot(document.getElementById('root')!).render(
  <App adapters={adapters} config={browserConfig}>
    <TestLogins />
  </App>,
);
