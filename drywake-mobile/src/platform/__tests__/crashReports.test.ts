import { expect, test, vi } from 'vitest';
import { crashReports } from '../crashReports';

test('a report contains only the code, route and status', () => {
  const firebase = { getCrashlytics: () => 'instance', recordError: vi.fn() };
  crashReports(firebase)({
    code: 'upload-failed',
    route: 'POST /sessions',
    status: 413,
    token: 'secret',
  });
  expect(firebase.recordError).toHaveBeenCalledWith(
    'instance',
    new Error('upload-failed POST /sessions 413'),
    'upload-failed',
  );
});
