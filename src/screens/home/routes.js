import { HomeScreen } from "./HomeScreen";

export const homeRoutes = { Home: HomeScreen };
