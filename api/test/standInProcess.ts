// For tests that cannot import the stand-in: `node --import tsx api/test/standInProcess.ts`.
// It serves the sample program, prints its address and runs until it is killed.
import { startStandIn } from './standIn';

console.log((await startStandIn()).url);
