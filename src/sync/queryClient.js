import { QueryClient } from "@tanstack/react-query";

/** Calls fail at once instead of pausing or retrying, because screens show their own offline state. */
export const createQueryClient = ({ gcTime }) => {
  const defaults = { gcTime, networkMode: "always", retry: false, refetchOnWindowFocus: false };
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
};
