import { useNavigation } from "@react-navigation/native";
import { useLinkServer, useSignInState } from "./useSignInState";

const ROUTE_NAMES_BY_LINK_KIND = { activation: "Activation", pairing: "Pairing" };

/** Both functions return a route `{ name, params }`, which leads through the server selection if that is needed. */
export const useSignInRoutes = () => {
  const hasServer = useSignInState((state) => state.serverUrl !== null);
  const codeRequest = useSignInState((state) => state.codeRequest);
  const getLinkServer = useLinkServer();

  const getRoute = (nextRoute) => (hasServer ? nextRoute : { name: "ServerAddress", params: { nextRoute } });

  const getLinkRoute = (link) => {
    if (link.kind === "damaged") return { name: "DamagedLink" };
    // People return from their mail app by tapping the invitation's link again.
    if (link.secret === codeRequest?.identity.token) return { name: "CodeEntry", params: codeRequest };
    const nextRoute = { name: ROUTE_NAMES_BY_LINK_KIND[link.kind], params: { link } };
    const { serverUrl, isNewServer } = getLinkServer(link);
    return isNewServer ? { name: "LinkServer", params: { serverUrl, nextRoute } } : getRoute(nextRoute);
  };

  return { getRoute, getLinkRoute };
};

/** Navigates to the routes of `useSignInRoutes`, from a screen before sign-in. */
export const useSignInNavigation = () => {
  const navigation = useNavigation();
  const { getRoute, getLinkRoute } = useSignInRoutes();
  const navigateTo = ({ name, params }) => navigation.navigate(name, params);
  return {
    showScreen: (name) => navigateTo(getRoute({ name })),
    showLink: (link) => navigateTo(getLinkRoute(link)),
  };
};
