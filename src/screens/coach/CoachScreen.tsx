import { useTranslation } from 'react-i18next';

import { ClearThreadButton } from './ClearThreadButton';
import { CoachChat } from './CoachChat';
import { EnablePrompt } from './EnablePrompt';
import { SignInPrompt } from './SignInPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { selectCoachAccess } from '../../store/coach/selectors';
import { useAppSelector } from '../../store/hooks';

export function CoachScreen() {
  const { t } = useTranslation();
  const access = useAppSelector(selectCoachAccess);
  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.coach')}
        action={access !== 'guest' && <ClearThreadButton />}
      />
      <Sheet>
        {access === 'guest' && <SignInPrompt />}
        {access === 'off' && <EnablePrompt />}
        {access === 'on' && <CoachChat />}
      </Sheet>
    </Screen>
  );
}
