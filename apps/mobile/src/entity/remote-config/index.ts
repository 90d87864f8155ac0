export { useRemoteConfig } from './model/useRemoteConfig';
