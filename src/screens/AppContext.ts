import { createContext, useContext } from 'react';
import type { Services } from '../api/services';
import type { Stores } from '../api/stores/createStores';

type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('AppContext has no provider. Render the screen inside <App>.');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
