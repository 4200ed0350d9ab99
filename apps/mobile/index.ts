import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { registerBackgroundTask } from './src/device/native/native-background-task';
import { createNativeDevice } from './src/device/native/native-device';
import { createServicesLoader } from './src/services/create-services';

const device = createNativeDevice();
const loadServices = createServicesLoader(device);

registerBackgroundTask('send-outbox', async () => {
  const { session, getOutbox } = await loadServices();
  await getOutbox(session.store.getState()).sendAllItems();
  await session.sendPendingSignOuts();
});

registerRootComponent(() => createElement(App, { device, loadServices }));
