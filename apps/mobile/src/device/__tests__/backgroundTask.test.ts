import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask, defineBackgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it.each([
  ['resolve', 1],
  ['reject', 2],
])('reports a task that ends with %s as result %i', async (settlement, expectedResult) => {
  defineBackgroundTask(() => Promise[settlement]());

  expect(await jest.mocked(defineTask).mock.lastCall[1]()).toBe(expectedResult);
});

it.each([
  [true, 'registerTaskAsync'],
  [false, 'unregisterTaskAsync'],
])('setEnabled(%s) calls %s with the defined task', async (isEnabled, functionName) => {
  defineBackgroundTask(jest.fn());

  await backgroundTask.setEnabled(isEnabled);

  expect(jest.mocked(BackgroundTask)[functionName].mock.lastCall[0]).toBe(
    jest.mocked(defineTask).mock.lastCall[0]
  );
});
