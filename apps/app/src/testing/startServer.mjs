import { prepare } from '../../../../scripts/prepare.js';
import { startTemporaryServer } from '../../../../scripts/temporaryServer.js';

export default async function startServer() {
  await prepare({ webApp: false });

  const { stop, ...server } = await startTemporaryServer();
  process.env.TEST_SERVER = JSON.stringify(server);
  globalThis.stopTestServer = stop;
}
