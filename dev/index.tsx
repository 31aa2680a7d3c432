import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createBrowserServices } from './standIns/createBrowserServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

registerRootComponent(() => <App services={services} />);
