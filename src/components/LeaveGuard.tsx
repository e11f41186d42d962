import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

type Props = { isActive: boolean; title: string; message?: string; confirmLabel: string };

/** While `isActive`, asks before any navigation that would close the screen. */
export function LeaveGuard({ isActive, ...dialogProps }: Props) {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A deep link also closes a screen from under other screens, which would hide the question.
  function closeScreensAbove() {
    const routeKeys = navigation.getState()?.routes.map(({ key }) => key) ?? [];
    const screenCount = routeKeys.length - 1 - routeKeys.indexOf(route.key);
    if (screenCount > 0) {
      navigation.dispatch(StackActions.pop(screenCount));
    }
  }

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    closeScreensAbove();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
