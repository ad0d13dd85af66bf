import log from "./001-log";
import learning from "./002-learning";
import services from "./003-services";
import challenges from "./004-challenges";
import plan from "./005-plan";
import customDrinks from "./006-customDrinks";
import notices from "./007-notices";

/** Migration n brings the database to version n. A released migration never changes. */
export default [log, learning, services, challenges, plan, customDrinks, notices];
