import { z } from 'zod';

import type { SecureStore } from './platform';
import { reportError } from './reportError';

/** Reads a JSON value. A damaged one is reported and treated as absent, so it cannot block a launch. */
export async function readJson<Value>(
  store: SecureStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await store.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    // A syntax error quotes its input, which may be a token.
    reportError(`reading ${key}`, error instanceof z.ZodError ? error : 'invalid JSON');
    return null;
  }
}
