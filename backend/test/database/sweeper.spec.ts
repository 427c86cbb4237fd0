import { Logger } from '@nestjs/common';
import { Sweeper } from '../../src/database/sweeper';

jest.useFakeTimers();
Logger.overrideLogger(false);

const taking = (ms: number) =>
  jest.fn(() => new Promise((resolve) => setTimeout(resolve, ms)));

function started(work: () => Promise<unknown>) {
  const sweeper = new Sweeper();
  sweeper.every('sample', 1_000, work);
  sweeper.onApplicationBootstrap();
  return sweeper;
}

it('never overlaps a slow job, even when asked to run it now', async () => {
  const work = taking(5_000);
  const asked = started(work).runNow();
  await jest.advanceTimersByTimeAsync(4_999);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(work).toHaveBeenCalledTimes(2);
  await jest.advanceTimersByTimeAsync(1);
  await asked;
});

it('carries on after a failure', async () => {
  const work = jest.fn().mockRejectedValue(new Error('The database is away'));
  started(work);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(work).toHaveBeenCalledTimes(3);
});

it('lets a run finish when it stops, and starts no other', async () => {
  const work = taking(500);
  const stopped = jest.fn();
  void started(work).onModuleDestroy().then(stopped);
  await jest.advanceTimersByTimeAsync(499);
  expect(stopped).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(stopped).toHaveBeenCalled();
  expect(work).toHaveBeenCalledTimes(1);
});
