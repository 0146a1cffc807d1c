import * as Linking from "expo-linking";

export const androidLinks = {
  getInitialUrl: () => Linking.getLinkingURL(),
  clearInitialUrl: () => Linking.clearInitialURL(),
  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
