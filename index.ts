import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './App';
import { readAppConfig } from './config/readAppConfig';
import type { AppServices } from './services/AppServices';
import { createBackendServices } from './services/createBackendServices';
import { createDeviceServices } from './services/createDeviceServices';
import { createStoreBilling } from './services/createStoreBilling';

const config = readAppConfig();
const firebaseApp = initializeApp(config.firebase);
initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) });

const deviceServices = createDeviceServices();
const services: AppServices = {
  ...deviceServices,
  ...createBackendServices(firebaseApp, deviceServices.generateId),
  billing: createStoreBilling(config.legalUrls),
};

registerRootComponent(() => createElement(App, { services }));
