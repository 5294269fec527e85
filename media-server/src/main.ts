import { parseConfiguration } from './configuration';
import { startMediaServer } from './startMediaServer';

const SHUTDOWN_TIMEOUT_MS = 5_000;

async function main(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const server = await startMediaServer(configuration);
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : configuration.port;
  console.log(`Media server listening on ${configuration.host}:${port}`);

  process.once('SIGTERM', () => {
    server.close();
    // Interrupted uploads resume from the bytes on disk.
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  });
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
