import { createTopic } from "./topic";

/** `restart(whileStopped?)` unmounts the app, runs the optional async task, and starts again from what is stored. */
const [Restart, useRestart] = createTopic();

export { Restart, useRestart };
