import { App } from '../src/App';
import { browserAdapters } from './adapters/browserAdapters';
import { browserConfig } from './config';
import { mountApp } from './mountApp';

mountApp(<App adapters={browserAdapters} config={browserConfig} />);
