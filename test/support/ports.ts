import { LOOPBACK, portsFrom } from '../../dev/emulators/settings';

/** Apart from the dev command's, so that both can run at once. */
export const TEST_PORTS = portsFrom(Number(process.env.ROKOR_TEST_PORT ?? 18_081));
export const APP_URL = `http://${LOOPBACK}:${TEST_PORTS.app}`;
