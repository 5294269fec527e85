import { connect } from 'node:net';

export function isPortInUse(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ host, port });
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortsAreFree(host: string, ports: Record<string, number>) {
  for (const [serviceName, port] of Object.entries(ports)) {
    if (await isPortInUse(host, port)) {
      throw new Error(
        `Port ${port} (${serviceName}) is in use. Stop the program that uses it, or shift all ports with CUELIGHT_PORT_OFFSET.`,
      );
    }
  }
}
