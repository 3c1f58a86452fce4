import { App } from '../src/App';
import { browserAdapters } from './adapters/browserAdapters';
import { browserConfig } from './config';
import { forwardConnectivityEvents } from './connectivityEvents';
import { mountApp } from './mountApp';

forwardConnectivityEvents();
mountApp(<App adapters={browserAdapters} config={browserConfig} />);
