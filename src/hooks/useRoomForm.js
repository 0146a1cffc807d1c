import { createRoom, deleteRoom, updateRoom } from "../services/roomService";
import { roomSchema } from "../utils/roomSchema";
import { useCatalogForm } from "./useCatalogForm";
import { useDirectory } from "./useSession";

export const useRoomForm = (roomId) =>
  useCatalogForm({
    item: useDirectory().roomsById[roomId],
    schema: roomSchema,
    getValues: (room) => ({ name: room?.name ?? "", locationHint: room?.locationHint ?? "" }),
    createItem: createRoom,
    updateItem: updateRoom,
    deleteItem: deleteRoom,
  });
