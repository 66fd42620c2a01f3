import { Platform } from 'react-native';

import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/services';
import { addDemoData } from './demo';
import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/deviceServices';

const deviceServices = createDeviceServices(getDevApiUrl());
const services = Platform.OS === 'web' ? createBrowserServices(deviceServices) : deviceServices;
const demoParameter =
  Platform.OS === 'web' ? new URLSearchParams(location.search).get('demo') : null;
const isDemo = process.env.EXPO_PUBLIC_DEMO === 'true' || demoParameter !== null;

registerApp(isDemo ? addDemoData(services, demoParameter) : services);
