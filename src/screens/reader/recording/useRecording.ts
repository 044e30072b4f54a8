import { useEffect } from 'react';

import { showStopToast } from './showStopToast';
import { useAppDispatch } from '../../../store/hooks';
import { checkMicrophonePermission } from '../../../store/recorder/startThunks';
import { closeRecorder, stopAndSaveRecording } from '../../../store/recorder/stopThunks';

/** Ties the recorder to one visit of `page`: leaving saves a running recording. */
export function useRecording(page: number) {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(checkMicrophonePermission()).catch(console.warn);
    return () => void dispatch(closeRecorder()).then(showStopToast);
  }, [dispatch, page]);

  return {
    /** Returns the ID of this visit's latest recording, if there is one. */
    stopAndSave: async () => (await dispatch(stopAndSaveRecording())).latestRecordingId,
  };
}
