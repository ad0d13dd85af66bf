import { loadStartup } from "./state/startup";

// SQLite's worker starts, and answers, only between the page's tasks. So it is started first, and the app is
// evaluated in steps while it opens the database.
const firstStartup = loadStartup();
// App shows the failure once it is there.
firstStartup.catch(() => {});

const nextTask = () => new Promise((resolve) => setTimeout(resolve));

const start = async () => {
  await nextTask();
  require("./register").register(firstStartup);
  await nextTask();
  require("./navigation/RootNavigator");
};

start();
