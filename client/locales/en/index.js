import backup from "./backup";
import common from "./common";
import consent from "./consent";
import credits from "./credits";
import home from "./home";
import links from "./links";
import log from "./log";
import onboarding from "./onboarding";
import privacy from "./privacy";
import push from "./push";
import quality from "./quality";
import settings from "./settings";

export default {
  backup,
  common,
  consent,
  credits,
  home,
  links,
  log,
  onboarding,
  privacy,
  push,
  quality,
  settings,
};
