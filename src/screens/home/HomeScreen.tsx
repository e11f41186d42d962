import { Keyboard } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../navigation';
import { LinkChoiceDialog } from './LinkChoiceDialog';
import { LinkForm } from './LinkForm';
import { RecentLinks } from './RecentLinks';
import { ToolRow } from './ToolRow';
import { VisitNotice } from './VisitNotice';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  function showResult(analysisId: string | null) {
    if (analysisId !== null) {
      Keyboard.dismiss();
      navigation.navigate('Result', { analysisId });
    }
  }

  return (
    <Screen
      title="Linkloupe"
      actions={
        <>
          <IconButton
            icon="history"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScreenScrollView>
        <VisitNotice />
        <LinkForm onSubmit={showResult} />
        <ToolRow />
        <RecentLinks />
      </ScreenScrollView>
      <LinkChoiceDialog onChoose={showResult} />
    </Screen>
  );
}
