import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from '~/createRootComponent';
import { createDeviceServices, defineBackgroundTask } from '~/device';
import { runBackgroundTask } from '~/runBackgroundTask';
import type { BuildConfig } from '~/shared/services';

// app.config.ts validates these values at build time.
const services = createDeviceServices(Constants.expoConfig?.extra as BuildConfig);

defineBackgroundTask(() => runBackgroundTask(services));
registerRootComponent(createRootComponent(services));
