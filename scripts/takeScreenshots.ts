// `npm run screenshots -- [area]`: captures the scenes of test/screenshots/ to screenshots/.
import { getLocalStack } from '../dev/stack/localStack';
import { findChromium } from '../dev/stack/prerequisites';
import { startTestStack } from '../dev/stack/startTestStack';
import { runSupervised } from '../dev/stack/Supervisor';
import { runCommand } from './runCommand';

void runSupervised(async (supervisor) => {
  findChromium();
  console.log('Starting the test stack…');
  await startTestStack(getLocalStack('test'), supervisor);
  const args = ['test', '--project=screenshots', ...process.argv.slice(2)];
  const hasPassed = await runCommand('playwright', args, supervisor.signal);
  console.log('The images are in screenshots/.');
  process.exitCode = hasPassed ? 0 : 1;
});
