import './src/platform/native/defineExpoPlatform';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { createServices } from './src/services/createServices';
import { createSocketPushGateway } from './src/services/notifications/socketPushGateway';

const adapters = createNativeAdapters();

// Created outside React, so that a trip is tracked with no screen mounted.
const services = createServices({
  ...adapters,
  createPushGateway: source => createSocketPushGateway(source, adapters),
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
