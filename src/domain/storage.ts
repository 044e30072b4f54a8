/** Below this much free storage, a failed write is attributed to a full disk. */
export const LOW_STORAGE_BYTES = 10_000_000;
