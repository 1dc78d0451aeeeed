import { configureGlobal } from "fast-check";

configureGlobal({ seed: 20270112, numRuns: 200 });
