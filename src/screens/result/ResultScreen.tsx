import { useEffect, useState } from 'react';
import { Screen } from '../../components/Screen';
import { useStores } from '../AppContext';
import type { ScreenProps } from '../navigation';
import { FavouriteAction } from './FavouriteAction';
import { ParametersTab } from './parameters/ParametersTab';
import { RedirectsTab } from './redirects/RedirectsTab';
import { SecurityTab } from './security/SecurityTab';
import { SummaryTab } from './summary/SummaryTab';
import { TabBar, type TabName } from './TabBar';
import { useOutcomeAnnouncement } from './useOutcomeAnnouncement';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const store = useStores().analyses.getStore(route.params.analysisId);
  const [selectedTab, setSelectedTab] = useState<TabName>('Summary');
  const [securityUrl, setSecurityUrl] = useState<string | null>(null);
  useOutcomeAnnouncement(store);
  useEffect(() => store.getState().registerPausePrompt(), [store]);

  function selectTab(tabName: TabName) {
    setSelectedTab(tabName);
    setSecurityUrl(null);
  }

  function openCheck(url: string) {
    setSelectedTab('Security');
    setSecurityUrl(url);
  }

  return (
    <Screen title="Result" onBack={navigation.goBack} actions={<FavouriteAction store={store} />}>
      <TabBar selectedTab={selectedTab} onSelect={selectTab} />
      {selectedTab === 'Summary' && <SummaryTab store={store} />}
      {selectedTab === 'Redirects' && <RedirectsTab store={store} onOpenCheck={openCheck} />}
      {selectedTab === 'Security' && (
        <SecurityTab store={store} selectedUrl={securityUrl} onSelectUrl={setSecurityUrl} />
      )}
      {selectedTab === 'Parameters' && <ParametersTab store={store} />}
    </Screen>
  );
}
