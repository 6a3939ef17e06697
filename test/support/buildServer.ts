import { execSync } from 'node:child_process';

/** Vitest's global setup. Builds the bundle that `spawnServer` runs, once per test run. */
export default function buildServer() {
  execSync('npm run build --workspace server --silent', { stdio: 'inherit' });
}
