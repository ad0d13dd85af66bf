import common from "./common";
import consent from "./consent";
import home from "./home";
import links from "./links";
import log from "./log";
import onboarding from "./onboarding";
import push from "./push";
import quality from "./quality";

export default {
  common,
  consent,
  home,
  links,
  log,
  onboarding,
  push,
  quality,
};
