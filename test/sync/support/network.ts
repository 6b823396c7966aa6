import type { TestServer } from "../../server/harness";

/** One request on its way. `send` hands it to the server, as often as it is called. */
export type Trip = {
  path: string;
  json: Record<string, never>;
  signal: AbortSignal;
  send: (json?: object) => Promise<Response>;
};

/** What lies between a phone and the server. */
export type Network = (trip: Trip) => Promise<Response>;

export function tripTo(
  { app }: TestServer,
  url: string,
  init: RequestInit
): Trip {
  const { pathname, search } = new URL(url);
  return {
    path: pathname,
    json: typeof init.body === "string" ? JSON.parse(init.body) : {},
    signal: init.signal,
    async send(json) {
      const reply = await app.inject({
        method: init.method,
        url: pathname + search,
        headers: init.headers,
        payload: json ?? init.body,
      });
      return new Response(reply.statusCode === 204 ? null : reply.rawPayload, {
        status: reply.statusCode,
        headers: { "content-type": reply.headers["content-type"] },
      });
    },
  };
}

export const online: Network = (trip) => trip.send();

export const offline: Network = () =>
  Promise.reject(new TypeError("Network request failed"));

export const losingReplies: Network = (trip) =>
  trip.send().then(() => offline(trip));

export const silent: Network = ({ signal }) =>
  new Promise((_, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Canceled")))
  );

export const failing: Network = async () =>
  Response.json({ code: "server_fault", message: "Broken" }, { status: 500 });

/** Like a server with stricter rules than the app's: it refuses every title that says "refused". */
export const strict: Network = ({ path, json, send }) =>
  path !== "/sync" ? send() : (
    send({
      ...json,
      changes: json.changes.map((change) =>
        change.record.title?.includes("refused") ?
          { ...change, record: { ...change.record, title: "" } }
        : change
      ),
    })
  );

/** Uses `network` for the paths that start with `prefix`, and is online for the rest. */
export function onPath(prefix: string, network: Network): Network {
  return (trip) => (trip.path.startsWith(prefix) ? network(trip) : trip.send());
}

/** Keeps requests, or their replies, waiting until `release`. */
export function holding(what: "requests" | "replies") {
  let reach: () => void;
  let release: () => void;
  const reached = new Promise<void>((resolve) => (reach = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const network: Network = async (trip) => {
    const reply = what === "replies" ? await trip.send() : null;
    reach();
    await released;
    return reply ?? trip.send();
  };
  return { network, reached, release };
}
