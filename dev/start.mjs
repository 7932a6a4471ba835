// Starts the development stack. Ports and DATABASE_URL come from the environment.
import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';

const {values: flags} = parseArgs({
  options: {
    // Drops the database and its media first.
    reset: {type: 'boolean'},
    'no-seed': {type: 'boolean'},
    'no-metro': {type: 'boolean'},
    // Serves an optimized build of the web app instead of Vite's dev server.
    'web-build': {type: 'string'},
  },
});
const {API_PORT = 8000, WEB_PORT = 5173, INBOX_PORT = 8025} = process.env;
const apiUrl = `http://localhost:${API_PORT}`;
const webUrl = `http://localhost:${WEB_PORT}`;
const inboxUrl = `http://localhost:${INBOX_PORT}`;
const STARTUP_POLL_INTERVAL_MS = 300;

const runPython = (args, stdio) =>
  spawnSync('poetry', ['run', 'python', ...args], {cwd: 'server', stdio});

const prepareServer = () => {
  const importCheck = runPython(['-c', 'import fastapi, aiosmtpd'], 'ignore');
  if (importCheck.status !== 0) {
    console.error(
      importCheck.error
        ? 'Poetry is missing: install it, then run `poetry -C server install`.'
        : "The server's Python packages are missing: run `poetry -C server install`.",
    );
    process.exit(1);
  }
  const options = ['reset', 'no-seed']
    .filter(name => flags[name])
    .map(name => `--${name}`);
  if (runPython(['-m', 'dev.prepare', ...options], 'inherit').status !== 0) {
    process.exit(1);
  }
};

const getWebCommand = () => {
  const options = 'dev/web --config vite.config.mts --logLevel warn';
  const address = `--port ${WEB_PORT} --strictPort`;
  const output = `--outDir "${flags['web-build']}"`;
  return flags['web-build']
    ? `vite build ${options} ${output} && vite preview ${options} ${output} ${address}`
    : `vite ${options} ${address}`;
};

const waitUntilReachable = async url => {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await new Promise(resolve => setTimeout(resolve, STARTUP_POLL_INTERVAL_MS));
  }
};

prepareServer();
const {result} = concurrently(
  [
    ...['api', 'worker', 'inbox'].map(name => ({
      name,
      command: `poetry run python -m dev.${name}`,
      cwd: 'server',
    })),
    {name: 'web', command: getWebCommand(), env: {CLASP_API_URL: apiUrl}},
    ...(flags['no-metro']
      ? []
      : [
          {
            name: 'metro',
            command: 'react-native start --no-interactive',
            env: {CLASP_API_URL: apiUrl, CLASP_WEB_URL: webUrl, ...process.env},
          },
        ]),
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true},
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await Promise.all(
  [`${apiUrl}/health`, webUrl, inboxUrl].map(waitUntilReachable),
);
console.log(`
Clasp is running. Ctrl-C stops everything.

  Web app     ${webUrl}
  API         ${apiUrl}
  Mail inbox  ${inboxUrl}  (sign-in codes also print here)
  Phone       npm run ios, or npm run android

  Test logins: free@example.com, paid@example.com, organiser@example.com, moderator@example.com
  Any other address registers; fail-age@example.com fails the age check.
`);
