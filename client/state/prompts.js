import { useQuery } from "@tanstack/react-query";
import { readSetting, saveSetting } from "../device/settings";
import { invalidate } from "./queries";

const NAME = "dismissedPrompts";

const readDismissed = async () => JSON.parse(await readSetting(NAME)) ?? [];

/** The ids of Home's prompts that the user has closed; undefined until they are read. */
export const useDismissedPrompts = () => useQuery({ queryKey: [NAME], queryFn: readDismissed }).data;

export const dismissPrompt = async (id) => {
  await saveSetting(NAME, JSON.stringify([...(await readDismissed()), id]));
  await invalidate(NAME);
};
