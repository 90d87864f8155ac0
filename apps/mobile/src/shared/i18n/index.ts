export { useTranslation } from 'react-i18next';
export * from './formatters';
export * from './getErrorMessage';
export * from './i18n';
