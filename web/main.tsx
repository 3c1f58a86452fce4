import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { browserAdapters } from './adapters/browserAdapters';
import { browserConfig } from './config';

createRoot(document.getElementById('root')!).render(
  <App adapters={browserAdapters} config={browserConfig} />,
);
