import { expect, it } from 'vitest';

import { formatClipNumbers } from './findings';

it('numbers clips from 1 and joins consecutive ones into ranges', () => {
  expect(formatClipNumbers([1, 3, 4, 5, 9].map((index) => ({ index })))).toBe('2, 4–6, 10');
});
