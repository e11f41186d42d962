import { useEffect, useState } from 'react';
import { Screen } from '../../components/Screen';
import { useStores } from '../AppContext';
import type { ScreenProps } from '../navigation';
import { RedirectsTab } from './redirects/RedirectsTab';
import { ResultActions } from './ResultActions';
import { SummaryTab } from './summary/SummaryTab';
import { TabBar, type TabName } from './TabBar';
import { useOutcomeAnnouncement } from './useOutcomeAnnouncement';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const store = useStores().analyses.getStore(route.params.analysisId);
  const [selectedTab, setSelectedTab] = useState<TabName>('Summary');
  useOutcomeAnnouncement(store);

  // Once the screen is closed nobody can answer a pause, and the run must still end and be saved.
  useEffect(() => () => store.getState().declinePauses(), [store]);

  return (
    <Screen title="Result" onBack={navigation.goBack} actions={<ResultActions store={store} />}>
      <TabBar selectedTab={selectedTab} onSelect={setSelectedTab} />
      {selectedTab === 'Summary' && <SummaryTab store={store} />}
      {selectedTab === 'Redirects' && <RedirectsTab store={store} />}
    </Screen>
  );
}
