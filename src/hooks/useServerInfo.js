import { useQuery } from "@tanstack/react-query";
import { Linking } from "react-native";
import { getUpdateStatus } from "../domain/appUpdate";
import { createHttpClient } from "../services/httpClient";
import { getServerInfo } from "../services/serverService";
import { useSignInState } from "./auth/useSignInState";
import { useRuntime } from "./useRuntime";

/**
 * Describes the selected server. `serverVersion` is null until it has responded, and `downloadAndroidApp`
 * is null unless it has an `ANDROID_APP_URL`. Only a phone has another `updateStatus` than "current".
 */
export const useServerInfo = () => {
  const { appVersion, deviceKind, logError } = useRuntime().adapters;
  const serverUrl = useSignInState((state) => state.serverUrl);
  const { data: serverInfo, refetch } = useQuery({
    queryKey: ["serverInfo", serverUrl],
    queryFn: () => getServerInfo(createHttpClient({ serverUrl })),
  });

  const downloadAndroidApp = () =>
    Linking.openURL(serverInfo.androidAppUrl).catch((error) =>
      logError(error, "Opening androidAppUrl failed"),
    );

  return {
    serverUrl,
    serverVersion: serverInfo?.version ?? null,
    updateStatus: serverInfo && deviceKind === "phone" ? getUpdateStatus(appVersion, serverInfo) : "current",
    downloadAndroidApp: serverInfo?.androidAppUrl ? downloadAndroidApp : null,
    refetch,
  };
};
