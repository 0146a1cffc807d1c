import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import { omitArchived } from "../../domain/directory";
import { getRoomKey, parseRoomList } from "../../pastedLists/roomList";
import { createRoom } from "../../services/roomService";
import { formatCount } from "../../utils/text";
import { useDirectory } from "../useSession";
import { useToast } from "../useToast";
import { useListForm } from "./useListForm";

export const useRoomListForm = () => {
  const { rooms } = useDirectory();
  const showToast = useToast();
  const form = useForm({ defaultValues: { text: "", hintChoice: null } });
  const { text, hintChoice } = useWatch({ control: form.control });
  const { entries, hasHints } = useMemo(() => parseRoomList(text, hintChoice), [hintChoice, text]);
  const existingKeys = useMemo(
    () => new Set(omitArchived(rooms).map(({ name }) => getRoomKey(name))),
    [rooms],
  );

  const listForm = useListForm({
    form,
    entries: entries.map((entry) => ({
      ...entry,
      skipReason: existingKeys.has(entry.key) ? "Already added" : null,
    })),
    emptyMessage: "Enter at least one room",
    addEntry: (httpClient, { label, detail }) =>
      createRoom(httpClient, { name: label, locationHint: detail }),
    onAdded: (addedRooms, { isComplete, closeScreen }) => {
      showToast({ message: `Added ${formatCount(addedRooms.length, "room")}` });
      if (isComplete) closeScreen();
    },
  });

  return { ...listForm, hasHints, setHasHints: (value) => form.setValue("hintChoice", value) };
};
