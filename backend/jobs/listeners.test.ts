import { expect, test } from 'vitest';
import { jobsFor, listeners } from '../services/events';
import { jobs } from './index';

test('every listener has a job to run it', () => {
  expect(jobs.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(listeners)));
});

test('a batch of punches queues one job for each listener that it concerns, under its stored name', () => {
  const bare = { punchId: 'a', hasEmail: false, delayed: false };
  expect(jobsFor('punchRecorded', [bare])).toEqual([]);
  expect(
    jobsFor('punchRecorded', [
      bare,
      { punchId: 'b', hasEmail: true, delayed: false },
      { punchId: 'c', hasEmail: true, delayed: true },
    ]),
  ).toMatchObject([
    { identifier: 'mail-receipts', priority: 10, payload: { punchIds: ['b', 'c'] } },
    { identifier: 'report-closed-period-punches', payload: { punchIds: ['c'] } },
  ]);
});
