import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from '~/createRootComponent';
import { createDeviceServices } from '~/device';
import type { BuildConfig } from '~/shared/services';

// app.config.ts validates these values at build time.
const services = createDeviceServices(Constants.expoConfig?.extra as BuildConfig);

registerRootComponent(createRootComponent(services));
