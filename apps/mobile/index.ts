import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices(Constants.expoConfig?.extra?.apiBaseUrl);

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
