import { EventEmitter, once } from "node:events";
import { expect, it } from "vitest";
import { startHttpServer } from "./startHttpServer";

async function startServerWithPendingRequest() {
  const requests = new EventEmitter();
  const address = { host: "127.0.0.1", port: 0 };
  const server = await startHttpServer((_request, response) => requests.emit("request", response), address);
  const pendingBody = fetch(`http://127.0.0.1:${server.port}`).then(
    (response) => response.text(),
    () => "connection closed",
  );
  const [response] = await once(requests, "request");
  return { server, response, pendingBody };
}

it("lets a running request finish while it closes", async () => {
  const { server, response, pendingBody } = await startServerWithPendingRequest();

  const closing = server.close(600_000);
  response.end("finished");
  await closing;

  expect(await pendingBody).toBe("finished");
});

it("closes a connection that outlasts the grace period", async () => {
  const { server, pendingBody } = await startServerWithPendingRequest();
  await server.close(10);
  expect(await pendingBody).toBe("connection closed");
});

it("names the settings when it cannot listen on host", async () => {
  // A link-local address without an interface name cannot be bound.
  const starting = startHttpServer(() => undefined, { host: "fe80::dead", port: 0 });
  await expect(starting).rejects.toThrow("Cannot listen on HOST fe80::dead and PORT 0");
});
