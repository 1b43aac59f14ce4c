// `npm start`, `npm test` and `npm run build` begin here. It is plain JavaScript with no imports
// beyond Node's, because on a fresh clone nothing is installed yet.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const [task, ...args] = process.argv.slice(2);
const startedBy = process.ppid;
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

function requireNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
  console.error(`This needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
  process.exit(1);
}

function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(record)) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { optional, version }]) => !path || optional || installed[path]?.version === version,
  );
}

function install() {
  console.log('▸ Installing dependencies, which takes about a minute');
  const command = existsSync('node_modules') ? 'install' : 'ci';
  const line = `npm ${command} --include=dev --no-audit --no-fund`;
  const { status, stdout, stderr } = spawnSync(line, { shell: true, encoding: 'utf8' });
  if (status === 0) return;
  console.error(`${stdout}${stderr}\nFailed: ${line}`);
  process.exit(1);
}

/** npm also runs `prepare` after each install in a checkout, where nothing is being packed. */
function isInstallInCheckout() {
  const { npm_command: command, npm_config_local_prefix: project = '' } = process.env;
  return !['pack', 'publish'].includes(command) && resolve(project) === process.cwd();
}

/** npm passes SIGTERM only to its shell, which on Debian dies and leaves this process behind. */
function stopWithParent() {
  const check = () => process.ppid === startedBy || process.kill(process.pid, 'SIGTERM');
  setInterval(check, 250).unref();
}

if (task === 'prepare' && isInstallInCheckout()) process.exit(0);
requireNode();
if (!isInstalled()) install();

const { tsImport } = await import('tsx/esm/api');
if (task === 'test') await tsImport('./testAll.ts', import.meta.url);
else await (await tsImport('./build.ts', import.meta.url)).build();

if (task === 'start') {
  // In this same process, so that signals reach the server.
  stopWithParent();
  console.log('▸ Starting the demo');
  process.argv.splice(2, Infinity, 'demo', ...args);
  await import('../dist/cli.js');
}
