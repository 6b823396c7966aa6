import * as field from "@picture-steps/core/fields";
import { z } from "zod";

export const noContent = { 204: z.void() };

export const idParams = z.object({ id: field.id });
