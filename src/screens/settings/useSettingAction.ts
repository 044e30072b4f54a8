import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { changeSetting } from '../../store/settings/thunks';

/** The action that turns a setting on or off. */
export function useSettingAction(key: 'backupEnabled' | 'coachEnabled') {
  const dispatch = useAppDispatch();
  return useAsyncAction((isEnabled: boolean) => dispatch(changeSetting(key, isEnabled)));
}
