import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSession } from "./useSession";

/**
 * State that this device keeps for the signed-in member, in the record `name`. Returns `[value, setValue]`.
 * `value` is undefined until the record is loaded, and `defaultValue` if it is missing or does not match `schema`.
 */
export const useStoredState = ({ name, schema, defaultValue }) => {
  const { memberStorage, queryClient } = useSession();
  const record = useMemo(() => memberStorage.createRecord(name, schema), [memberStorage, name, schema]);
  const queryKey = ["storedState", name];
  const { data: value } = useQuery({
    queryKey,
    queryFn: async () => (await record.load()) ?? defaultValue,
    staleTime: Infinity,
  });

  const setValue = (newValue) => {
    queryClient.setQueryData(queryKey, newValue);
    record.save(newValue);
  };

  return [value, setValue];
};
