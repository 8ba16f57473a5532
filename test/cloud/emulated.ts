import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { connectEmulators } from '../../dev/emulators/connectEmulators';
import { FIREBASE_OPTIONS, LOOPBACK } from '../../dev/emulators/settings';
import { connectFirebase } from '../../src/services/firebase/connectFirebase';
import { createFirebaseAuth } from '../../src/services/firebase/firebaseAuth';
import { createFirestoreCloud } from '../../src/services/firebase/firestoreCloud';
import { Phone } from '../doubles/Phone';
import { TEST_PORTS } from '../support/ports';

setLogLevel('silent');

export const newLogin = () => ({ email: `${randomUUID()}@rokor.test`, password: 'test-password' });

/** Stands between a phone and an emulator. `intercept` decides when, and whether, to `forward`. */
async function startProxy(targetPort) {
  const proxy = { intercept: (_request, forward) => forward() };
  const server = createServer(async (request, response) => {
    const { url, method, headers } = request;
    const body = await buffer(request);
    const forward = async () => {
      const answer = await fetch(`http://${LOOPBACK}:${targetPort}${url}`, {
        method,
        headers,
        body,
      });
      return { status: answer.status, text: await answer.text() };
    };
    const answer = await proxy.intercept({ url, body: body.toString() }, forward);
    if (answer)
      response.writeHead(answer.status, { 'content-type': 'application/json' }).end(answer.text);
    else response.destroy();
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return Object.assign(proxy, {
    port: server.address().port,
    close: () => server.close().closeAllConnections(),
  });
}

/** A phone whose real Firebase adapters reach the emulators through proxies. */
export async function emulatedPhone(login, { deadlineMs, ...settings } = {}) {
  const [firestoreProxy, authProxy] = await Promise.all(
    [TEST_PORTS.firestore, TEST_PORTS.auth].map(startProxy),
  );
  const ports = { ...TEST_PORTS, firestore: firestoreProxy.port, auth: authProxy.port };
  const clients = connectEmulators(
    connectFirebase(FIREBASE_OPTIONS, inMemoryPersistence, randomUUID()),
    LOOPBACK,
    ports,
  );
  const auth = createFirebaseAuth(clients);
  const { uid } = await auth.signIn(login.email, login.password);

  async function hangUp() {
    firestoreProxy.close();
    authProxy.close();
    await deleteApp(clients.app);
  }
  const cloud = createFirestoreCloud(clients, uid, deadlineMs);
  return Phone.start({ ...settings, uid, cloud, auth, clients, firestoreProxy, authProxy, hangUp });
}
