import { showSaveFailure } from '../../components/toast';
import { useAppDispatch } from '../../store/hooks';
import { changeSetting } from '../../store/settings/thunks';

export function useCoachToggle(): (isEnabled: boolean) => void {
  const dispatch = useAppDispatch();
  return (isEnabled) => {
    dispatch(changeSetting('coachEnabled', isEnabled)).catch(showSaveFailure);
  };
}
