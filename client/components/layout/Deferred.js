import useDrawnValue from "../../hooks/useDrawnValue";

/** Calls `children()` once the screen around it has been drawn, so that their code does not delay its first frame. */
const Deferred = ({ children }) => (useDrawnValue(true, false) ? children() : null);

export default Deferred;
