import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './core/api/generated',
  logs: { file: false, level: 'warn' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', dates: { offset: true } },
    // Without a default client, every call takes the one that the entry point built.
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
  ],
});
