import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type RouteParams = {
  Home: undefined;
  Result: { analysisId: string };
  History: undefined;
  Settings: undefined;
  /** With no params the editor starts empty. `originalUrl` is offered as an alternative to `url`. */
  Editor: { url: string; originalUrl?: string } | undefined;
  Scan: undefined;
  /** `text` is a paste or share that holds several links. */
  Batch: { text: string } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
