import { captureScreen } from '../support/screenshots';

captureScreen('rules', {
  path: '/rules',
  prepare: page => page.getByRole('button', { name: /^03/ }).click(),
});
