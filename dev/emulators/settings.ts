/** A `demo-` project exists only in the emulators, and can reach no real service. */
export const PROJECT_ID = 'demo-rokor';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo', appId: 'demo' };
export const LOOPBACK = '127.0.0.1';

/** Each emulator's port follows from the app's, so a page finds them from its own address. */
export function portsFrom(app: number) {
  return {
    app,
    auth: app + 1,
    firestore: app + 2,
    functions: app + 3,
    hub: app + 4,
    logging: app + 5,
    firestoreSocket: app + 6,
    eventarc: app + 7,
    tasks: app + 8,
  };
}

export type Ports = ReturnType<typeof portsFrom>;
