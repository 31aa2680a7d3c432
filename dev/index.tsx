import '@expo/metro-runtime';
import './polyfillIdleCallback';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { preserveCoveredScreenLayout } from './preserveCoveredScreenLayout';
import { createBrowserServices } from './standIns/createBrowserServices';
import { suppressChartClicks } from './suppressChartClicks';

const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

if (Platform.OS === 'web') {
  preserveCoveredScreenLayout();
  suppressChartClicks();
}

registerRootComponent(() => <App services={services} />);
