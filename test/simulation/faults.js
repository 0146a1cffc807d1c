import { pickItem } from "./taps";

/**
 * Each fault has a `weight`, its chance in 1,000 of following a tap. `inject` may resolve to the function
 * that ends the fault some steps later.
 */
export const DEVICE_FAULTS = {
  droppedReply: {
    weight: 50,
    inject: ({ phone }) => {
      phone.proxy.dropNextReply(/^POST \/requests(\/.+\/transition)?$/);
    },
  },
  offlinePeriod: {
    weight: 25,
    inject: ({ phone }, { servers }, { choice }) => {
      phone.proxy.setOnline(false);
      return () => {
        // A load balancer may choose either process for the new connections.
        phone.proxy.setTargetPort(pickItem(servers, choice).port);
        phone.proxy.setOnline(true);
        phone.network.emit();
      };
    },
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

/** Returns the faults of the server's side, to be spread evenly over the run. */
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
  }
  return faults;
};
