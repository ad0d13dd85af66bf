import AppText from "./AppText";

/** Small, quiet text that explains what stands above it. */
const Note = (props) => <AppText variant="small" tone="muted" {...props} />;

export default Note;
