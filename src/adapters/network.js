import { addNetworkStateListener } from "expo-network";

export const network = {
  /** Calls `listener` when the device gains a network or moves to one of another type. */
  subscribe: (listener) => {
    let previousType = null;
    const subscription = addNetworkStateListener(({ isConnected, type }) => {
      if (isConnected && type !== previousType) listener();
      previousType = isConnected ? type : null;
    });
    return () => subscription.remove();
  },
};
