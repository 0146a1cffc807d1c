import { z } from "zod";
import { createNameSchema, optionalNameSchema } from "./validation";

export const roomSchema = z.object({
  name: createNameSchema("Enter the room’s name"),
  locationHint: optionalNameSchema,
});
