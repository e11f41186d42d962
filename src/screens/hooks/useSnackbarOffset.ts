import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStores } from '../AppContext';

/** Returns a footer's `onLayout`, which keeps snackbars above it while its screen is focused. */
export function useSnackbarOffset() {
  const { snackbar } = useStores();
  const [footerHeight, setFooterHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      snackbar.setState({ footerHeight });
      return () => snackbar.setState({ footerHeight: 0 });
    }, [snackbar, footerHeight]),
  );

  return ({ nativeEvent }: LayoutChangeEvent) => setFooterHeight(nativeEvent.layout.height);
}
