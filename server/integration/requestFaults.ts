import { vi } from "vitest";
import type { Fault } from "../dev/createFaultInjector";
import type { PendingRequest } from "./createSimulatedPhone";
import type { Simulation } from "./Simulation";

/** Longer than every timeout of the app. */
const HANG_DURATION_MS = 200_000;

/** Delivers `request` badly, and resolves with whether the fault took effect. */
type RequestFault = (simulation: Simulation, request: PendingRequest) => Promise<boolean>;

/** Like Android's HTTP client, it returns the part of a body that arrived before the connection broke. */
async function fetchResponse({ server }: Simulation, { url, options }: PendingRequest): Promise<Response> {
  const response = await server.fetch(url, options);
  const chunks: Uint8Array[] = [];
  await response.body?.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) })).catch(() => undefined);
  return new Response(response.body && Buffer.concat(chunks), response);
}

/** Resolves with the status that the phone received, or with undefined if the connection broke before it. */
export async function deliverRequest(simulation: Simulation, request: PendingRequest): Promise<number | undefined> {
  try {
    const response = await fetchResponse(simulation, request);
    request.resolve(response);
    return response.status;
  } catch (error) {
    request.reject(error);
    return undefined;
  }
}

function createInjectedFault(kind: Fault["kind"], expectedStatus: number | undefined): RequestFault {
  return async (simulation, request) => {
    simulation.server.failNextRequest(kind, kind === "status" ? expectedStatus : undefined);
    return (await deliverRequest(simulation, request)) === expectedStatus;
  };
}

const loseReply = createInjectedFault("lost_reply", undefined);

export const REQUEST_FAULTS: Record<string, RequestFault> = {
  lostReply: loseReply,
  droppedConnection: createInjectedFault("drop", undefined),
  truncatedReply: createInjectedFault("truncate", 200),
  captivePortal: createInjectedFault("captive_portal", 200),
  status500: createInjectedFault("status", 500),
  status503: createInjectedFault("status", 503),
  timeout: async (simulation, request) => {
    await fetchResponse(simulation, request);
    await vi.advanceTimersByTimeAsync(HANG_DURATION_MS);
    return true;
  },
  appKilledBeforeReply: async (simulation, request) => {
    await fetchResponse(simulation, request);
    await simulation.phone.launch();
    return true;
  },
  serverRestartBeforeReply: async (simulation, request) => {
    const isReplyLost = await loseReply(simulation, request);
    await simulation.server.restart();
    return isReplyLost;
  },
};

/** Fills the disk at the request's first or second write. A request that writes less is not affected. */
export const fillServerDisk: RequestFault = async (simulation, request) => {
  const { disk } = simulation.server;
  Object.assign(disk, { remainingWriteCount: simulation.random.getInt(2), failedWriteCount: 0 });
  await deliverRequest(simulation, request);
  disk.remainingWriteCount = Infinity;
  return disk.failedWriteCount > 0;
};
