import { startRelay, urlOf } from './server';
import { readSettings } from './settings';

const DRAIN_CHECK_MS = 100;

async function main(): Promise<void> {
  const server = await startRelay(readSettings(process.env), console.log);
  console.log(`The relay is listening on ${urlOf(server)}`);

  process.once('SIGTERM', () => {
    server.close(() => process.exit());
    // A connection that was answering stays open afterwards unless closed.
    setInterval(() => server.closeIdleConnections(), DRAIN_CHECK_MS);
  });
}

main().catch((error: Error) => {
  console.error('The relay cannot start.');
  console.error(error.message);
  console.error('Its settings are listed in docs/relay.md.');
  process.exitCode = 1;
});
