// Each of these thunks rejects if it fails, and then has changed nothing.
export * from './entryThunks';
export * from './loadThunks';
export * from './memorizationThunks';
export * from './routineThunks';
