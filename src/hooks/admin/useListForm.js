import { useState } from "react";
import { useWatch } from "react-hook-form";
import { getErrorMessage } from "../../domain/errorMessages";
import { formatEntryProblems } from "../../pastedLists/pastedList";
import { useDiscardGuard } from "../useDiscardGuard";
import { useSession } from "../useSession";

// Any other error, such as a lost connection or a count limit, would repeat for every later entry.
const ENTRY_ERROR_CODES = ["duplicate_name", "already_member", "already_invited", "invalid_field"];

// No office has more rooms or members than this, so a longer list was pasted by mistake.
const MAX_ENTRY_COUNT = 500;

const addEntries = async (entries, { addEntry, onProgress, signal }) => {
  const addedItems = [];
  const rejectedEntries = [];
  for (const [index, entry] of entries.entries()) {
    if (signal.aborted) break;
    onProgress(`${index + 1} of ${entries.length}`);
    try {
      addedItems.push(await addEntry(entry));
    } catch (error) {
      if (!ENTRY_ERROR_CODES.includes(error.code)) {
        return { addedItems, rejectedEntries, unsentEntries: entries.slice(index), error };
      }
      rejectedEntries.push({ ...entry, problem: getErrorMessage(error) });
    }
  }
  return { addedItems, rejectedEntries, unsentEntries: [], error: null };
};

const getValidationMessage = (entries, emptyMessage) => {
  if (entries.length === 0) return emptyMessage;
  const includedEntries = entries.filter(({ skipReason }) => !skipReason);
  if (includedEntries.length > MAX_ENTRY_COUNT) {
    return `This list has ${includedEntries.length} entries, and the limit is ${MAX_ENTRY_COUNT}`;
  }
  const unreadableEntries = includedEntries.filter(({ problem }) => problem);
  if (unreadableEntries.length > 0) return formatEntryProblems(unreadableEntries);
  if (includedEntries.length > 0) return null;
  return formatEntryProblems(entries.map(({ label, skipReason }) => ({ label, problem: skipReason })));
};

/**
 * Submits the `entries` that were parsed from the `text` field of `form`, except those with a `skipReason`.
 * Nothing is sent while one is unreadable, and those that the server did not add stay in the field.
 * `onAdded(items, { isComplete, closeScreen })` gets the responses of `addEntry(httpClient, entry)`, if any.
 * `onTextReplaced()` is called after the text has been replaced by the entries that were not added.
 */
export const useListForm = ({ form, entries, emptyMessage, addEntry, onAdded, onTextReplaced }) => {
  const session = useSession();
  const [progressText, setProgressText] = useState(null);
  const hasText = useWatch({ control: form.control, name: "text" }).trim() !== "";
  const newEntries = entries.filter(({ problem, skipReason }) => !problem && !skipReason);

  // Discarding the form during a save stops the entries that have not been sent yet.
  const [abortController] = useState(() => new AbortController());
  const { closeScreen } = useDiscardGuard(hasText, () => abortController.abort());

  const showTextError = (message) => form.setError("text", { message }, { shouldFocus: true });

  const submitEntries = async () => {
    const validationMessage = getValidationMessage(entries, emptyMessage);
    if (validationMessage) {
      showTextError(validationMessage);
      return;
    }

    const { addedItems, rejectedEntries, unsentEntries, error } = await addEntries(newEntries, {
      addEntry: (entry) => addEntry(session.httpClient, entry),
      onProgress: setProgressText,
      signal: abortController.signal,
    });
    if (addedItems.length > 0) await session.refresh();

    const remainingEntries = [...rejectedEntries, ...unsentEntries];
    form.setValue("text", remainingEntries.map(({ text }) => text).join("\n"));
    onTextReplaced?.();
    setProgressText(null);
    if (rejectedEntries.length > 0) showTextError(formatEntryProblems(rejectedEntries));
    if (error) form.setError("root", { message: getErrorMessage(error) });
    const isComplete = remainingEntries.length === 0;
    if (addedItems.length > 0) onAdded(addedItems, { isComplete, closeScreen });
  };

  return {
    control: form.control,
    entries,
    newEntryCount: newEntries.length,
    progressText,
    isSaving: progressText !== null,
    submitForm: form.handleSubmit(submitEntries),
  };
};
