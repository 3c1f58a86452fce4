import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

function createList(items) {
  return <VirtualList data={items} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a layout event of a removed row is ignored', () => {
  render(createList(['first', 'second', 'third']));
  let cell = screen.getByText('third');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const { onLayout } = cell.props;
  screen.rerender(createList(['first']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 50 } } })).not.toThrow();
});
