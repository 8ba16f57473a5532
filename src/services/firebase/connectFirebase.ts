import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirestoreCloud } from './firestoreCloud';
import type { CloudServices } from './types';

export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  return { app, auth, firestore: getFirestore(app), functions: getFunctions(app) };
}

export type FirebaseClients = ReturnType<typeof connectFirebase>;

export function cloudServicesOf(clients: FirebaseClients): CloudServices {
  return {
    auth: createFirebaseAuth(clients),
    cloudFor: (uid) => createFirestoreCloud(clients, uid),
  };
}
