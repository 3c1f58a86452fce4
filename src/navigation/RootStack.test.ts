import { RootStack } from './RootStack';
import { Tabs } from './Tabs';

test('every screen has a URL', () => {
  const screens = Object.entries({ ...RootStack.config.screens, ...Tabs.config.screens });
  const namesWithoutUrl = screens
    .filter(([, screen]) => screen !== Tabs && screen.linking === undefined)
    .map(([name]) => name);
  expect(namesWithoutUrl).toEqual([]);
});
