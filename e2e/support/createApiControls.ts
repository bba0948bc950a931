export interface Fault {
  method?: string;
  pathPrefix: string;
  kind: "delay" | "status" | "drop" | "lost_reply" | "hang" | "truncate" | "captive_portal";
  delayMs?: number;
  status?: number;
  code?: string;
  /** The number of requests to fail; unlimited when omitted. */
  count?: number;
}

export type ApiControls = ReturnType<typeof createApiControls>;

/** Calls the in-memory server's `/dev` routes. */
export function createApiControls(url: string) {
  async function send(method: string, path: string, body?: unknown) {
    const response = await fetch(`${url}/dev${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} /dev${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    url,
    send,
    addFault: (fault: Fault) => send("POST", "/faults", fault),
    clearFaults: () => send("DELETE", "/faults"),
    setClockOffset: (offsetMs: number) => send("POST", "/clock", { offsetMs }),
    listRequests: async (): Promise<{ method: string; path: string }[]> => (await send("GET", "/requests")).requests,
    clearRequests: () => send("DELETE", "/requests"),
    listEmails: async (to: string): Promise<{ subject: string; text: string }[]> =>
      (await send("GET", `/emails?to=${encodeURIComponent(to)}`)).emails,
  };
}
