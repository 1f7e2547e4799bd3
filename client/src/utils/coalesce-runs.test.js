import { coalesceRuns } from './coalesce-runs';

test('calls during a run share one further run', async () => {
  const task = jest.fn().mockResolvedValue();
  const runTask = coalesceRuns(task);
  await Promise.all([runTask(), runTask(), runTask()]);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next one', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed'));
  const runTask = coalesceRuns(task);
  await expect(runTask()).rejects.toThrow('failed');
  await runTask();
  expect(task).toHaveBeenCalledTimes(2);
});
