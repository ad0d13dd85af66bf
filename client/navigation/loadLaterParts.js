import laterParts from "./laterParts";

export const loadedParts = () => laterParts;

export const loadLaterParts = async () => laterParts;
