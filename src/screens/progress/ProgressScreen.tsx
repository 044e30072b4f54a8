import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarTab } from './calendar/CalendarTab';
import { InsightsTab } from './insights/InsightsTab';
import { TabPanel } from './TabPanel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { SheetTabs } from '../../components/SheetTabs';
import { RecordingsTab } from '../recordings/RecordingsTab';

const TAB_NAMES = ['calendar', 'insights', 'recordings'] as const;

export function ProgressScreen() {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TAB_NAMES)[number]>('calendar');
  return (
    <Screen>
      <ScreenHeader title={t('progress.title')} />
      <SheetTabs
        tabs={TAB_NAMES.map((value) => ({ value, label: t(`progress.tabs.${value}`) }))}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      <Sheet>
        <TabPanel isSelected={selectedTab === 'calendar'} component={CalendarTab} />
        <TabPanel isSelected={selectedTab === 'insights'} component={InsightsTab} />
        {selectedTab === 'recordings' && <RecordingsTab />}
      </Sheet>
    </Screen>
  );
}
