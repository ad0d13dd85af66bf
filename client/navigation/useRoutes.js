import * as routes from "./routes";

/** A phone has every screen from the start. */
const useRoutes = () => ({ routes });

export default useRoutes;
