import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { emulateIdleCallbacks } from './emulateIdleCallbacks';
import { preserveCoveredScreenLayout } from './preserveCoveredScreenLayout';
import { reportFontScale } from './reportFontScale';
import { createBrowserServices } from './standIns/createBrowserServices';
import { suppressChartClicks } from './suppressChartClicks';

const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

if (Platform.OS === 'web') {
  emulateIdleCallbacks();
  preserveCoveredScreenLayout();
  reportFontScale();
  suppressChartClicks();
}

registerRootComponent(() => <App services={services} />);
