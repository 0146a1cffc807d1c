import { roomSchema } from "../../domain/roomSchema";
import { createRoom, deleteRoom, updateRoom } from "../../services/roomService";
import { useDirectory } from "../useSession";
import { useCatalogForm } from "./useCatalogForm";

export const useRoomForm = (roomId) =>
  useCatalogForm({
    item: useDirectory().roomsById[roomId],
    schema: roomSchema,
    getValues: (room) => ({ name: room?.name ?? "", locationHint: room?.locationHint ?? "" }),
    createItem: createRoom,
    updateItem: updateRoom,
    deleteItem: deleteRoom,
  });
