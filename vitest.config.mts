import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [
    {
      name: 'sql-as-text',
      transform: (source, path) =>
        path.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : null,
    },
  ],
  test: {
    // Jest runs the app's `.test.tsx` files, which render React Native.
    include: ['{src,dev,modules,plugins}/**/*.test.ts', 'verifier/**/*.test.{ts,tsx}'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
