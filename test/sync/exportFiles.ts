import { exportData, importData } from '../../src/store/dataTransfer/thunks';
import type { TestDevice } from '../createTestStore';

export async function exportText({ store, services }: TestDevice) {
  await store.dispatch(exportData());
  return services.fileStore.readUri(services.sharing.shareFile.mock.lastCall[0]);
}

export function importText({ store, services }: TestDevice, text: string) {
  services.fileStore.pickedFile = { sizeBytes: text.length, readText: async () => text };
  return store.dispatch(importData());
}
