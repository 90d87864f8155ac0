import { withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the URL scheme and the local-network permission of expo-dev-client. Expo applies that
 * package's plugin whenever it is installed, although the production project does not link it.
 */
export const withoutDevClient: ConfigPlugin = (config) =>
  withPlugins(
    withInfoPlist(config, (plistConfig) => {
      delete plistConfig.modResults.NSBonjourServices;
      delete plistConfig.modResults.NSLocalNetworkUsageDescription;
      return plistConfig;
    }),
    [['expo-dev-client', { addGeneratedScheme: false }]]
  );
