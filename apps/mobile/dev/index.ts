import '../global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from '~/createRootComponent';
import { createDeviceServices } from '~/device';
import { createDevelopmentConfig } from './createDevelopmentConfig';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = createDeviceServices(createDevelopmentConfig(metroUrl.hostname));

registerRootComponent(createRootComponent(services));
