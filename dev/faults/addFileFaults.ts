import type { FileStore } from '../../src/services/fileStore';
import { getDevSettings } from '../devSettings';

const FAULT_MESSAGES = {
  isOffline: 'Network request failed',
  isDiskFull: 'No space left on device',
};

function addFault<Args extends unknown[], Result>(
  setting: keyof typeof FAULT_MESSAGES,
  operation: (...args: Args) => Promise<Result>,
) {
  return async (...args: Args) => {
    if (getDevSettings()[setting]) throw new Error(FAULT_MESSAGES[setting]);
    return operation(...args);
  };
}

/** Returns a file store that obeys the dev menu's "Offline" and "Disk full" switches. */
export function addFileFaults(fileStore: FileStore): FileStore {
  return {
    ...fileStore,
    writeText: addFault('isDiskFull', fileStore.writeText),
    copyFile: addFault('isDiskFull', fileStore.copyFile),
    download: addFault('isOffline', addFault('isDiskFull', fileStore.download)),
    upload: addFault('isOffline', fileStore.upload),
    getFreeBytes: () => (getDevSettings().isDiskFull ? 0 : fileStore.getFreeBytes()),
  };
}
