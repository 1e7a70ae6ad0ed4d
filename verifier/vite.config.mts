import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/verify/',
  plugins: [react()],
  build: {
    // The server's content security policy allows no `data:` fonts.
    assetsInlineLimit: 0,
  },
});
