import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../../domain/errorMessages";
import { getRequestsCsv } from "../../services/reportService";
import { useRuntime } from "../useRuntime";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** `exportRequests(period)` fetches the period's CSV file, which a phone shares and a browser downloads. */
export const useRequestExport = () => {
  const { adapters } = useRuntime();
  const { httpClient } = useSession();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    mutationFn: async (period) => {
      const text = await getRequestsCsv(httpClient, period);
      const name = `roomcue-signals-${period.startDate}-to-${period.endDate}.csv`;
      await adapters.exportFile({ name, mimeType: "text/csv", text });
    },
    onError: (error) => {
      adapters.logError(error, "Exporting the requests failed");
      showToast({ message: `Couldn’t export. ${getErrorMessage(error)}` });
    },
  });

  return { exportRequests: mutate, isExporting: isPending };
};
