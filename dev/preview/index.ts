import '@expo/metro-runtime';
import { App } from '@league/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPreviewDevice } from './src/preview-device';

void createPreviewDevice().then((device) =>
  registerRootComponent(() => createElement(App, { device })),
);
