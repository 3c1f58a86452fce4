import { existsSync } from 'node:fs';
import path from 'node:path';

// Offset from the dev ports, so that the tests run beside `npm run dev`.
const PORT_OFFSET = 100;

export const API_PORT = String(Number(process.env.API_PORT ?? 8000) + PORT_OFFSET);
export const WEB_PORT = String(Number(process.env.WEB_PORT ?? 5173) + PORT_OFFSET);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

/** A database beside the dev one, which tests never touch. */
export function getDatabaseUrl(suffix) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///koleya_dev');
  url.pathname += `_${suffix}`;
  return url.href;
}

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  // The headless shell opens a context in about half the time of the full browser.
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser'].flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
