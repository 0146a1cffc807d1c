import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { isInviteExpired } from "../../domain/invites";
import { parseEmailList } from "../../pastedLists/emailList";
import { markExistingEntries } from "../../pastedLists/pastedList";
import { createInvite } from "../../services/inviteService";
import { useServerMinute } from "../useServerTime";
import { useDirectory } from "../useSession";
import { useInvites } from "./useInvites";
import { useListForm } from "./useListForm";

/** `issuedInvites` have their links, which the server returns only once. */
export const useInviteForm = () => {
  const { members } = useDirectory();
  const { invites } = useInvites();
  const now = useServerMinute();
  const [issuedInvites, setIssuedInvites] = useState([]);
  const [isComplete, setIsComplete] = useState(false);
  const form = useForm({ defaultValues: { text: "", role: "staff" } });
  const { text, role } = useWatch({ control: form.control });
  const entries = useMemo(() => parseEmailList(text), [text]);

  const skipReasons = new Map([
    ...invites
      .filter((invite) => !isInviteExpired(invite, now))
      .map(({ email }) => [email, "Already invited"]),
    ...members.filter(({ active }) => active).map(({ email }) => [email, "Already a member"]),
  ]);

  const listForm = useListForm({
    form,
    entries: markExistingEntries(entries, skipReasons),
    emptyMessage: "Enter an email address",
    addEntry: (httpClient, { key: email }) => createInvite(httpClient, { email, role }),
    onAdded: (addedInvites, result) => {
      setIssuedInvites([...issuedInvites, ...addedInvites]);
      setIsComplete(result.isComplete);
    },
  });

  return { ...listForm, issuedInvites, isComplete, showForm: () => setIsComplete(false) };
};
