import { RunnerScreen } from "./RunnerScreen";

export const runnerRoutes = { Runner: RunnerScreen };
