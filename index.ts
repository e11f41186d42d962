import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useState } from 'react';
import { createNativeServices } from './src/api/native/createNativeServices';
import { App } from './src/App';

function Root() {
  // Android can start a new activity, with a new launch URL, in a running JavaScript runtime.
  const [services] = useState(createNativeServices);
  return createElement(App, { services });
}

registerRootComponent(Root);

// App hides the launch screen once the stored theme is applied.
void preventAutoHideAsync();
