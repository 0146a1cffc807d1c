import { useEditForm } from "../useEditForm";
import { useServerAction } from "../useServerAction";
import { useLastKnownItem } from "./useLastKnownItem";

const REMOVAL_MESSAGE =
  "Nobody will be able to choose it. If it has been used, it’s archived instead, and you can restore it.";

const getName = ({ name, label }) => name ?? label;

/**
 * The shared form logic of rooms, groups and custom signals: add or save, delete or archive, and restore.
 * `item` is undefined for a new one, and once another admin has deleted it; saving then adds it again.
 * `getValues(item)` gives the form's values. `getCreateBody(values, deletedItem)` and `getUpdateBody(changes)`
 * turn them into API fields. `removalWarning` is appended to the confirmation of a deletion.
 */
export const useCatalogForm = ({
  item,
  getValues,
  getCreateBody = (values) => values,
  getUpdateBody = (changes) => changes,
  createItem,
  updateItem,
  deleteItem,
  removalWarning,
  ...formOptions
}) => {
  const lastKnownItem = useLastKnownItem(item);
  const { runAction, isRunning } = useServerAction();
  const editForm = useEditForm({
    ...formOptions,
    savedValues: getValues(lastKnownItem),
    isNew: !item,
    saveValues: (httpClient, { values, changes }) =>
      item
        ? updateItem(httpClient, item.id, getUpdateBody(changes))
        : createItem(httpClient, getCreateBody(values, lastKnownItem)),
    getSuccessMessage: (values) => `${item ? "Saved" : "Added"} ${getName(values)}`,
  });

  const removeItem = () =>
    runAction({
      confirmation: {
        title: `Delete ${getName(item)}?`,
        message: removalWarning ? `${REMOVAL_MESSAGE} ${removalWarning}` : REMOVAL_MESSAGE,
        confirmLabel: "Delete",
        isDestructive: true,
      },
      callServer: async (httpClient) => {
        const archivedItem = await deleteItem(httpClient, item.id);
        return archivedItem
          ? `Archived ${getName(item)}, because it has been used`
          : `Deleted ${getName(item)}`;
      },
      onSuccess: editForm.closeScreen,
    });

  const restoreItem = () =>
    runAction({
      callServer: async (httpClient) => {
        await updateItem(httpClient, item.id, { archived: false });
        return `Restored ${getName(item)}`;
      },
    });

  const isSaving = editForm.isSaving || isRunning;
  const wasDeletedElsewhere = Boolean(lastKnownItem) && !item && !isSaving;
  return { ...editForm, isSaving, item, lastKnownItem, wasDeletedElsewhere, removeItem, restoreItem };
};
