import { withProcesses } from '../dev/tools/Processes';
import { captureScreens } from './e2e/support/captureScreens';
import { startServers } from './support/servers';

void withProcesses(async (processes) => {
  await startServers(processes, { withApp: true });
  await captureScreens(process.argv.slice(2));
});
