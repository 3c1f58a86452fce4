import { TaskQueue } from './TaskQueue';

async function runTasks(tasks, handleError = jest.fn()) {
  const queue = new TaskQueue(handleError);
  tasks.forEach(([key, task]) => queue.addTask(key, task));
  await new Promise(resolve => queue.addTask('last', async () => resolve(undefined)));
}

test('addTask replaces a waiting task that has the same key', async () => {
  const names = [];
  await runTasks(
    ['running', 'replaced', 'newest'].map(name => ['key', async () => names.push(name)]),
  );
  expect(names).toEqual(['running', 'newest']);
});

test('addTask reports a failure and runs the next task', async () => {
  const handleError = jest.fn();
  await runTasks([['key', () => Promise.reject('failure')]], handleError);
  expect(handleError).toHaveBeenCalledWith('failure');
});
