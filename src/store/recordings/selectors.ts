import { getBackupStatus, type Recording } from '../../domain/recordings';
import { selectIsSignedIn } from '../session/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectBackupStatus = (state: RootState, recording: Recording) =>
  getBackupStatus(recording, {
    isSignedIn: selectIsSignedIn(state),
    isBackupEnabled: selectSettings(state).backupEnabled,
  });
