import { useTextScale } from "../device/textScale";

/** Whether the text is so large that columns stack, and pictures and icons give it their room. */
const useIsLargeText = () => useTextScale() > 1.25;

export default useIsLargeText;
