import { getBackupStatus } from './recordings';

test.each([
  [false, 'uploaded', true, true, 'unmarked'],
  [true, 'local', false, true, 'signedOut'],
  [true, 'failed', true, false, 'backupOff'],
  [true, 'local', true, true, 'waiting'],
  [true, 'uploading', true, true, 'uploading'],
  [true, 'failed', true, true, 'failed'],
  [true, 'uploaded', true, false, 'uploaded'],
] as const)(
  'isMarkedForBackup %s, uploadState %s, isSignedIn %s and isBackupEnabled %s give %s',
  (isMarkedForBackup, uploadState, isSignedIn, isBackupEnabled, expected) => {
    const status = getBackupStatus(
      { isMarkedForBackup, uploadState },
      { isSignedIn, isBackupEnabled },
    );

    expect(status).toBe(expected);
  },
);
