import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20110311, numRuns: 150 });
