import { configureGlobal } from 'fast-check';

/** Property tests try the same inputs on every run. Set SEED to try others. */
configureGlobal({ seed: Number(process.env.SEED ?? 2027), numRuns: 200 });
