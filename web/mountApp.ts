import './page.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { watchDocumentMetadata } from './documentMetadata';
import { pressControlOnSpace } from './spaceKey';

export function mountApp(app: ReactElement): void {
  const root = document.getElementById('root')!;
  document.addEventListener('keydown', pressControlOnSpace);
  watchDocumentMetadata(root);
  createRoot(root).render(app);
}
