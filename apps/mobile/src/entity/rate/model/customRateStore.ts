import { customRateSchema } from '@morocota/core';
import { createPersistedStore } from '~/shared/storage';

export const customRateStore = createPersistedStore({
  key: 'custom-rates',
  version: 1,
  schema: customRateSchema.array(),
  initialValue: [],
});
