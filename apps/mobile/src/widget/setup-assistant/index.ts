export { SetupAssistant } from './ui/SetupAssistant';
