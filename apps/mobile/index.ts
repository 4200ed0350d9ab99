import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { registerBackgroundTask } from './src/device/native/native-background-task';
import { createNativeDevice } from './src/device/native/native-device';
import { createServices } from './src/services/create-services';

const device = createNativeDevice();
// One instance: two would each rotate the refresh token and each number the outbox items.
const sharedServices = createServices(device);

registerBackgroundTask('send-outbox', async () => {
  const { session, getOutbox } = await sharedServices;
  await getOutbox(session.store.getState()).sendAllItems();
});

registerRootComponent(() => createElement(App, { device, sharedServices }));
