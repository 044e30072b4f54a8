import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  hasRequestedPermission: false,
  /** `null` until the permission has been read. */
  isPermissionGranted: null as boolean | null,
};

function setPermission(state: typeof initialState, action: PayloadAction<{ isGranted: boolean }>) {
  state.isPermissionGranted = action.payload.isGranted;
}

/** Persisted, so that the app asks for the permission unprompted only once on a device. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    permissionAnswered: setPermission,
    permissionRead: setPermission,
  },
});

export const { permissionAnswered, permissionRead, permissionRequested } = remindersSlice.actions;
