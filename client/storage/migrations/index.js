import log from "./001-log";

/** Migration n brings the database to version n. A released migration never changes. */
export default [log];
