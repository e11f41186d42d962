import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseDeepLink } from '../../api/url/parseDeepLink';
import { useServices, useStores } from '../AppContext';
import type { RouteParams } from '../navigation';

/** Routes shares and deep links. `navigation` is null until the navigator is ready. */
export function useIncomingText(navigation: NavigationContainerRef<RouteParams> | null): void {
  const { incomingTextSource } = useServices();
  const { linkInput } = useStores();

  useEffect(() => {
    if (navigation === null) {
      return;
    }
    return incomingTextSource.subscribe(({ source, text }) => {
      const linkText = source === 'deep_link' ? parseDeepLink(text) : text;
      if (linkText === null) {
        return;
      }
      const analysisId = linkInput.getState().receiveText(linkText, source);
      navigation.dispatch(
        analysisId === null
          ? StackActions.popTo('Home')
          : StackActions.push('Result', { analysisId }),
      );
    });
  }, [navigation, incomingTextSource, linkInput]);
}
