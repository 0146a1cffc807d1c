import { execFile, execFileSync } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { registerCleanup } from "../support/cleanup";
import { findFreePort } from "../support/serverProcess";
import { startFreezableProxy } from "./freezableProxy";

const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: "utf8" }).trim();

/** Starts a temporary PostgreSQL server, which the simulation may crash or freeze. */
export const startPostgresCluster = async () => {
  const binaryDirectory = readOutput("pg_config", "--bindir");
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "roomcue-simulation-"));
  const port = await findFreePort();
  // PostgreSQL does not run as root.
  const uid = process.getuid() === 0 ? Number(readOutput("id", "-u", "postgres")) : process.getuid();
  await chown(dataDirectory, uid, -1);

  const runProgram = (name, ...programArguments) =>
    promisify(execFile)(path.join(binaryDirectory, name), ["-D", dataDirectory, ...programArguments], {
      uid,
      cwd: dataDirectory,
    });
  const serverOptions = `-p ${port} -h 127.0.0.1 -k ${dataDirectory}`;
  const start = () => runProgram("pg_ctl", "--wait", "--log", "server.log", "-o", serverOptions, "start");
  const crash = () => runProgram("pg_ctl", "--wait", "--mode", "immediate", "stop");

  await runProgram("initdb", "--username", "roomcue", "--auth", "trust", "--encoding", "UTF8", "--no-sync");
  await start();
  registerCleanup(async () => {
    await crash();
    await rm(dataDirectory, { recursive: true });
  });
  const { port: proxyPort, freezeConnections } = await startFreezableProxy(port);
  return { url: `postgresql://roomcue@127.0.0.1:${proxyPort}/postgres`, start, crash, freezeConnections };
};
