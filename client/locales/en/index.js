import backup from "./backup";
import challenges from "./challenges";
import certificate from "./certificate";
import chat from "./chat";
import coach from "./coach";
import common from "./common";
import consent from "./consent";
import credits from "./credits";
import expert from "./expert";
import feedback from "./feedback";
import figures from "./figures";
import custom from "./custom";
import detail from "./detail";
import logbook from "./logbook";
import home from "./home";
import install from "./install";
import knowledge from "./knowledge";
import legal from "./legal";
import links from "./links";
import log from "./log";
import onboarding from "./onboarding";
import plan from "./plan";
import privacy from "./privacy";
import push from "./push";
import quality from "./quality";
import quiz from "./quiz";
import recap from "./recap";
import settings from "./settings";
import workshops from "./workshops";
import sponsor from "./sponsor";
import training from "./training";

export default {
  backup,
  challenges,
  certificate,
  chat,
  coach,
  common,
  consent,
  credits,
  expert,
  feedback,
  figures,
  custom,
  detail,
  logbook,
  home,
  install,
  knowledge,
  legal,
  links,
  log,
  onboarding,
  plan,
  privacy,
  push,
  quality,
  quiz,
  recap,
  settings,
  workshops,
  sponsor,
  training,
};
