import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/native-device';

const device = createNativeDevice();

registerRootComponent(() => createElement(App, { device }));
