import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/firebase/connectFirebase';
import type { Ports } from './settings';

export function connectEmulators(
  clients: FirebaseClients,
  host: string,
  ports: Ports,
): FirebaseClients {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
