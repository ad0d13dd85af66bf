import { z } from "zod";
import { Refusal } from "../errors.js";
import { fields, readInput } from "../inputs.js";

const frame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("send"), id: fields.id, threadId: fields.id, body: fields.chatBody }),
  z.object({ type: z.literal("history"), threadId: fields.id, after: z.int().min(0).default(0) }),
  z.object({ type: z.literal("signIn"), code: z.string() }),
]);

const echoedId = fields.id.optional().catch(undefined);
const frameIds = z.object({ id: echoedId, threadId: echoedId }).catch({});

export const parseJson = (data) => {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new Refusal("invalidFrame", "The frame is not valid JSON.");
  }
};

export const readFrame = (json) => readInput(frame, json, "invalidFrame");

/** The ids of a frame, however broken the rest is, so that the app can tell which message was refused. */
export const idsOf = (json) => frameIds.parse(json);
