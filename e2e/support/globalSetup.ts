import { prepare } from '../../scripts/prepare.js';
import { startTemporaryServer } from '../../scripts/temporaryServer.js';

export default async function globalSetup() {
  await prepare({ webApp: true });

  const { stop, ...server } = await startTemporaryServer();
  process.env.TEST_SERVER = JSON.stringify(server);

  return stop;
}
