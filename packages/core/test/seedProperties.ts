import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20201005, numRuns: 300 });
