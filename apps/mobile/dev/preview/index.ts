import '../../global.css';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '~/createRootComponent';
import { GridMap } from '~/shared/map';
import { createFakeLocation } from '../../test/fakes/createFakeLocation';
import { createFakePush } from '../../test/fakes/createFakePush';
import { createDevelopmentConfig } from '../createDevelopmentConfig';
import { createFakeBilling } from '../createFakeBilling';
import { browserTokenStorage } from './browserTokenStorage';
import { fakeScanner } from './fakeScanner';
import { fakeSharing } from './fakeSharing';
import { readLocationParameters } from './readLocationParameters';
import { withBrowserTheme } from './withBrowserTheme';

const Root = createRootComponent({
  config: createDevelopmentConfig(window.location.hostname),
  tokenStorage: browserTokenStorage,
  MapView: GridMap,
  scanner: fakeScanner,
  sharing: fakeSharing,
  push: createFakePush(),
  backgroundTask: { setEnabled: async () => undefined },
  billing: createFakeBilling(),
  location: createFakeLocation(readLocationParameters(window.location.search)),
});

registerRootComponent(withBrowserTheme(Root));
