import { Platform } from 'react-native';

import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/services';
import { addDemoData } from './demo';
import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/deviceServices';

const deviceServices = createDeviceServices(getDevApiUrl());
const services = Platform.OS === 'web' ? createBrowserServices(deviceServices) : deviceServices;
const isDemo =
  process.env.EXPO_PUBLIC_DEMO === 'true' ||
  (Platform.OS === 'web' && new URLSearchParams(location.search).has('demo'));

registerApp(isDemo ? addDemoData(services) : services);
