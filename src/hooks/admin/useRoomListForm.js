import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { omitArchived } from "../../domain/directory";
import { markExistingEntries } from "../../pastedLists/pastedList";
import { getRoomKey, parseRoomList } from "../../pastedLists/roomList";
import { createRoom } from "../../services/roomService";
import { formatCount } from "../../utils/text";
import { useDirectory } from "../useSession";
import { useToast } from "../useToast";
import { useListForm } from "./useListForm";

export const useRoomListForm = () => {
  const { rooms } = useDirectory();
  const showToast = useToast();
  const form = useForm({ defaultValues: { text: "" } });
  const text = useWatch({ control: form.control, name: "text" });
  const [columnChoice, setColumnChoice] = useState(null);
  const [hasHeading, setHasHeading] = useState(false);
  const { entries, table, canHaveHeading } = useMemo(
    () => parseRoomList(text, { columnChoice, hasHeading }),
    [columnChoice, hasHeading, text],
  );
  const skipReasons = useMemo(
    () => new Map(omitArchived(rooms).map(({ name }) => [getRoomKey(name), "Already added"])),
    [rooms],
  );

  const listForm = useListForm({
    form,
    entries: markExistingEntries(entries, skipReasons),
    emptyMessage: table ? "Tap the first room in the table below" : "Enter at least one room",
    addEntry: (httpClient, { label, detail }) =>
      createRoom(httpClient, { name: label, locationHint: detail }),
    onAdded: (addedRooms, { isComplete, closeScreen }) => {
      showToast({ message: `Added ${formatCount(addedRooms.length, "room")}` });
      if (isComplete) closeScreen();
    },
    // The lines that remain in the field have no heading, and their columns are in a different order.
    onTextReplaced: () => {
      setColumnChoice(null);
      setHasHeading(false);
    },
  });

  const changeColumnChoice = (choice) => {
    setColumnChoice(choice);
    form.clearErrors("text");
  };

  return {
    ...listForm,
    table,
    setColumnChoice: changeColumnChoice,
    canHaveHeading,
    hasHeading,
    setHasHeading,
  };
};
