export const PROJECT_ID = 'demo-farline';

export const firebaseConfig = {
  projectId: PROJECT_ID,
  apiKey: 'demo-key',
  authDomain: 'localhost',
};

/** An offset moves every port, so that tests can run beside `npm run dev`. */
export function portsAt(offset: number) {
  return {
    web: 5100 + offset,
    preview: 5101 + offset,
    standIns: 5102 + offset,
    auth: 5103 + offset,
    firestore: 5104 + offset,
    functions: 5105 + offset,
    firestoreSocket: 5106 + offset,
    hub: 5107 + offset,
    logging: 5108 + offset,
    tasks: 5109 + offset,
    eventarc: 5110 + offset,
    inspector: 5111 + offset,
  };
}

export type Ports = ReturnType<typeof portsAt>;

export const originOf = (port: number) => `http://localhost:${port}`;

export function functionUrl(ports: Ports, name: string): string {
  return `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
}

/** All the ports, given one of them. */
export function portsWith(name: keyof Ports, port: string | undefined): Ports {
  return portsAt(Number(port) - portsAt(0)[name]);
}
