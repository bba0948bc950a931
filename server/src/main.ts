import { createServerContext } from "./composition/createServerContext";
import { parseConfiguration } from "./composition/parseConfiguration";
import { runEntryPoint, waitForShutdownSignal } from "./composition/processLifecycle";
import { startVideoWorker } from "./features/uploads/startVideoWorker";
import { createApp } from "./http/createApp";
import { startHttpServer } from "./http/startHttpServer";

/** Below the 10 s after which Docker kills a stopping container. */
const SHUTDOWN_GRACE_PERIOD_MS = 8_000;

await runEntryPoint(async () => {
  const configuration = parseConfiguration(process.env);
  const { host, port } = configuration;
  // A line that cannot be written, as on a full disk, is dropped. Without a listener the error would end the process.
  process.stdout.on("error", () => undefined);
  const context = createServerContext(configuration, process.stdout);
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(createApp(context), { host, port });
  context.logger.info({ host, port: server.port }, "listening");
  const videoWorker = startVideoWorker(context);

  context.logger.info({ signal: await shutdownSignal }, "shutting down");
  await Promise.all([server.close(SHUTDOWN_GRACE_PERIOD_MS), videoWorker.stop()]);
  context.database.close();
  return 0;
});
