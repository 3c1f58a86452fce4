import { buildMessage } from '../../../../test/builders/chats';
import { describeSystemEvent } from '../chatText';
import { createThreadRows } from './threadRows';

test('only the first message of each day has a separator', () => {
  const messages = [
    buildMessage(1, { createdAt: '2027-01-09T08:00:00Z' }),
    buildMessage(2),
    buildMessage(3),
  ];
  expect(createThreadRows(messages, []).map(row => Boolean(row.dayStart))).toEqual([
    true,
    true,
    false,
  ]);
});

test('another sender ends a run', () => {
  const messages = [buildMessage(1), buildMessage(2), buildMessage(3, { senderId: 'user-olga' })];
  expect(createThreadRows(messages, []).map(row => row.isLastOfRun)).toEqual([false, true, true]);
});

test('a queued message that is already stored has one row', () => {
  const message = buildMessage(1);
  expect(createThreadRows([message], [{ id: message.id }])).toHaveLength(1);
});

test.each([
  ['dates_changed', '2027-01-20/2027-01-22', 'New dates: 20–22 Jan'],
  ['price_changed', '0', 'New price: Free'],
  ['trip_completed', null, 'Trip completed'],
])('the event %s with %s reads "%s"', (event, detail, expectedText) => {
  expect(describeSystemEvent(event, detail)).toBe(expectedText);
});
