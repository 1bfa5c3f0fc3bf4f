/** `npm run dev`: starts the server, the phone bundler and the browser preview. Arguments go to the server. */
import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT } from '@/scripts/expoEnvironment';

const serverArguments = process.argv.slice(2);
const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_LIVE_UPSTREAMS: serverArguments.includes('--live') ? '1' : '' };

console.log(`
  API and worker   http://localhost:8000
  Phone bundler    http://localhost:8081
  Browser preview  http://localhost:8082
`);

const { result } = concurrently(
  [
    // A phone reaches the server over the local network.
    { name: 'server', command: 'poetry -P server run python -m dev --host 0.0.0.0 {@}', env: { PYTHONPATH: 'server' } },
    { name: 'phone', command: 'expo start dev/phone --dev-client --port 8081', env },
    { name: 'preview', command: 'expo start dev/preview --port 8082', env },
  ],
  { additionalArguments: serverArguments, killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
