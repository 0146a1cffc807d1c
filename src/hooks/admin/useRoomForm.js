import { z } from "zod";
import { roomSchema } from "../../domain/roomSchema";
import { createRoom, deleteRoom, updateRoom } from "../../services/roomService";
import { useDirectory } from "../useSession";
import { useCatalogForm } from "./useCatalogForm";

const roomFormSchema = roomSchema.extend({ allowsAnswers: z.boolean() });

const getValues = (room) => ({
  name: room?.name ?? "",
  locationHint: room?.locationHint ?? "",
  allowsAnswers: room?.allowsAnswers ?? false,
});

export const useRoomForm = (roomId) => {
  const { roomsById, members } = useDirectory();
  const hasComputer = members.some((member) => member.roomId === roomId && member.isSignedIn);
  return useCatalogForm({
    item: roomsById[roomId],
    schema: roomFormSchema,
    getValues,
    createItem: createRoom,
    updateItem: updateRoom,
    deleteItem: deleteRoom,
    removalWarning: hasComputer ? "Its computer will be signed out." : null,
  });
};
