import { describeRunResult, formatSkippedDevices } from '../../src/utils/runs';
import { buildRun, buildRunResult } from '../support/householdBuilders';

test('counts a device with several actions once', () => {
  const result = buildRunResult('Bedroom', 'done');

  expect(describeRunResult(buildRun({ results: [result, result] }))).toEqual({
    tone: 'good',
    title: 'Sleep: done',
    message: '1 device set.',
  });
});

test('names each skipped device with its reason', () => {
  const results = [
    buildRunResult('Bedroom', 'done'),
    buildRunResult('Nursery', 'offline'),
    buildRunResult('Study', 'failed'),
  ];

  expect(describeRunResult(buildRun({ results }))).toEqual({
    tone: 'moderate',
    title: 'Sleep: partly done',
    message: 'Skipped Nursery (offline) and Study (did not respond).',
  });
});

test('reports a failure when every device was skipped', () => {
  const results = [buildRunResult('Nursery', 'offline')];

  expect(describeRunResult(buildRun({ results })).tone).toBe('poor');
});

test('names a device once although several of its actions were skipped', () => {
  const result = buildRunResult('Nursery', 'offline');

  expect(formatSkippedDevices(buildRun({ results: [result, result] }))).toBe(
    'Nursery (offline)',
  );
});

test('counts the skipped devices after the first five', () => {
  const results = [...'ABCDEFG'].map(name => buildRunResult(name, 'offline'));

  expect(formatSkippedDevices(buildRun({ results }))).toMatch(
    /E \(offline\) and 2 other devices$/,
  );
});
