import { execFile, spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { promisify } from "node:util";
import axios from "axios";
import { waitUntil } from "./waitUntil";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, "server");
const START_TIMEOUT_MS = 90000;
// Below the ephemeral range, from which another worker's proxy could get a port before its server binds it.
const MIN_SERVER_PORT = 10100;
const MAX_SERVER_PORT = 32000;

const getServerProgramPath = (name) => path.join(SERVER_DIRECTORY, ".venv/bin", name);

export const findFreePort = async () => {
  const port = randomInt(MIN_SERVER_PORT, MAX_SERVER_PORT);
  const server = createServer().listen(port, "127.0.0.1");
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return findFreePort();
    throw error;
  }
  await once(server.close(), "close");
  return port;
};

/** Runs a program of the server's environment to its end, and resolves to its output. */
export const runServerProgram = async (name, programArguments, environment) => {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
  const { stdout } = await promisify(execFile)(getServerProgramPath(name), programArguments, options);
  return stdout.trim();
};

/** Starts a program that listens on `port`, and resolves once it is healthy to a function that kills it. */
export const startServerProcess = async (name, programArguments, { port, environment }) => {
  const child = spawn(getServerProgramPath(name), [...programArguments, "--port", String(port)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const exit = once(child, "exit");
  let output = "";
  const recordOutput = (chunk) => {
    output += chunk;
    if (chunk.includes("Traceback")) process.stderr.write(chunk);
  };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", recordOutput);

  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`${name} exited with code ${child.exitCode}: ${output}`);
    return axios.get(`http://127.0.0.1:${port}/health`).catch(() => null);
  }, START_TIMEOUT_MS);

  return async () => {
    child.kill("SIGKILL");
    await exit;
  };
};
