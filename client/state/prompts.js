import { useQuery } from "@tanstack/react-query";
import { readSetting, saveSetting } from "../device/settings";
import { invalidate } from "./queries";

const NAME = "dismissedPrompts";

export const readDismissed = async () => JSON.parse(await readSetting(NAME)) ?? [];

/** The ids of Home's prompts that the user has closed; undefined until they are read. */
export const useDismissedPrompts = () => useQuery({ queryKey: [NAME], queryFn: readDismissed }).data;

/** Takes an id, or a list of them. */
export const dismissPrompt = async (id) => {
  await saveSetting(NAME, JSON.stringify((await readDismissed()).concat(id)));
  await invalidate(NAME);
};
