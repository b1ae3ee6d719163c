import { execSync } from 'node:child_process';

/** Global set-up: the drills run the server as it ships. */
export default function buildServer() {
  execSync('npm run build -w backend');
}
