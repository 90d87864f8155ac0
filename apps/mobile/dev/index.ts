import '../global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from '~/createRootComponent';
import { createDeviceServices, defineBackgroundTask } from '~/device';
import { runBackgroundTask } from '~/runBackgroundTask';
import { createDevelopmentConfig } from './createDevelopmentConfig';
import { createFakeBilling } from './createFakeBilling';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = createDeviceServices(createDevelopmentConfig(metroUrl.hostname));

defineBackgroundTask(() => runBackgroundTask(services));
registerRootComponent(createRootComponent({ ...services, billing: createFakeBilling() }));
