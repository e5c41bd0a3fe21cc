import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 900 },
  server: {
    proxy: { '/office/graphql': { target: process.env.API_URL ?? 'http://127.0.0.1:4000' } },
  },
});
