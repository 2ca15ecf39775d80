import { runWithEmulators } from './runWithEmulators.js';

const command = process.argv.slice(2).join(' ');
if (command) {
  process.exitCode = await runWithEmulators(command);
} else {
  console.error('Usage: npm run emulators:exec -- "<command>"');
  process.exitCode = 2;
}
