import cluster from "node:cluster";
import { availableParallelism } from "node:os";
import { checkSchedules } from "./schedules/invariants";

const [total = 100_000, firstSeed = Date.now() % 1e9] = process.argv.slice(2).map(Number);
const workers = availableParallelism();

if (cluster.isPrimary) {
  for (let count = 0; count < workers; count++) cluster.fork();
  cluster.on("exit", (_, code) => {
    if (code !== 0) process.exitCode = 1;
  });
} else {
  const [runs, seed] = [Math.ceil(total / workers), firstSeed + cluster.worker.id - 1];
  checkSchedules(runs, seed).then(() => {
    console.log(`${runs} schedules passed with seed ${seed}`);
    process.exit(0);
  });
}
