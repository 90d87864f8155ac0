import { afterAll, beforeEach } from 'vitest';
import { createTestContext } from './createTestContext';

/** Gives a test file its own database, which is emptied before each test. */
export async function setUpTestContext() {
  const context = await createTestContext();
  beforeEach(() => context.reset());
  afterAll(() => context.close());
  return context;
}
