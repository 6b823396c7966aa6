import { setImmediate } from "node:timers/promises";
import type { Network, Trip } from "../support/network";

type Parcel = {
  trip: Trip;
  reply?: Response;
  resolve: (reply: Response) => void;
  reject: (error: Error) => void;
};

/** The fakes answer at once, so after this the app waits for nothing but the network. */
export const untilQuiet = () => setImmediate();

/** A network on which nothing moves unless the history says so, which makes a history repeatable. */
export function createWire(toServer: Network) {
  const parcels: Parcel[] = [];
  const network: Network = (trip) =>
    new Promise((resolve, reject) => parcels.push({ trip, resolve, reject }));

  async function carry(hops: number) {
    for (let hop = 0; hop < hops && parcels.length > 0; hop++) {
      const [parcel] = parcels;
      if (parcel.reply) parcels.shift().resolve(parcel.reply);
      else parcel.reply = await toServer(parcel.trip);
      await untilQuiet();
    }
  }

  return {
    network,
    carry,
    isBusy: () => parcels.length > 0,
    async drain() {
      await untilQuiet();
      await carry(200);
      if (parcels.length > 0) throw new Error("The phone never stops calling");
    },
    loseAll() {
      for (const { reject } of parcels.splice(0))
        reject(new TypeError("Network request failed"));
    },
  };
}
