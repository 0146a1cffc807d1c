import { setTimeout } from "node:timers";
import { MINUTE_MS } from "../../src/constants/durations";
import { pickItem } from "./taps";

// Longer than every timeout of the server, which therefore has to recover by itself.
const DATABASE_FREEZE_MS = MINUTE_MS;

const freezeConnections = (proxy, durationMs) => {
  setTimeout(proxy.freezeConnections(), durationMs).unref();
};

/**
 * Each fault has a `weight`, its chance in 1,000 of following a tap. `inject` may resolve to the function
 * that ends the fault some steps later.
 */
export const DEVICE_FAULTS = {
  droppedResponse: {
    weight: 50,
    inject: ({ phone }) => {
      phone.proxy.dropNextResponse(/^(POST \/requests(\/.+\/transition)?|PATCH \/members\/me)$/);
    },
  },
  offlinePeriod: {
    weight: 25,
    inject: ({ phone, serverProxy }, { servers }, { choice }) => {
      phone.proxy.setOnline(false);
      return () => {
        // A load balancer may choose either process for the new connections.
        serverProxy.setTargetPort(pickItem(servers, choice).port);
        phone.proxy.setOnline(true);
        phone.network.emit();
      };
    },
  },
  // After a long freeze, a call that has timed out reaches the server later than its retry.
  frozenConnections: {
    weight: 5,
    inject: ({ serverProxy }, { maxFreezeMs }, { choice }) =>
      freezeConnections(serverProxy, choice % maxFreezeMs),
  },
  appRestart: {
    weight: 15,
    inject: (actor) => actor.restart(),
  },
  droppedWatchResults: {
    weight: 15,
    inject: ({ watch }) => {
      watch?.setDroppedTypes(["result"]);
      return () => watch?.setDroppedTypes([]);
    },
  },
};

/** Returns the server and database faults, to be spread evenly over the run. */
export const createServerFaults = ({ servers, cluster, serverKillCount }) => {
  const faults = Array.from({ length: serverKillCount }, (_, index) => ({
    name: "serverKill",
    inject: async () => {
      const server = pickItem(servers, index);
      await server.kill();
      return server.start;
    },
  }));
  if (cluster) {
    const inject = async () => {
      await cluster.crash();
      return cluster.start;
    };
    faults.splice(serverKillCount / 2, 0, { name: "databaseCrash", inject });
    faults.unshift({ name: "databaseFreeze", inject: () => freezeConnections(cluster, DATABASE_FREEZE_MS) });
  }
  return faults;
};
