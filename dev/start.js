// `npm run dev`: starts the dev server, then Expo, and stops both when either ends.
const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const { setTimeout: sleep } = require("node:timers/promises");

const APP_PORT = process.env.APP_PORT ?? "8081";
const SERVER_PORT = process.env.SERVER_PORT ?? "8000";
const HEALTH_POLL_INTERVAL_MS = 200;

const exitWithMessage = (message) => {
  console.error(message);
  process.exit(1);
};

const checkPortIsFree = async (port, variableName) => {
  const server = net.createServer().listen(port);
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    exitWithMessage(`Port ${port} is in use: stop the program that listens on it, or set ${variableName}.`);
  }
  await once(server.close(), "close");
};

const startProcess = (command, commandArguments, options) => {
  const child = spawn(command, commandArguments, options);
  child.on("error", () => exitWithMessage(`Cannot run ${command}: install it as the README describes.`));
  child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
  process.on("exit", () => child.kill());
};

const isServerHealthy = () =>
  fetch(`http://127.0.0.1:${SERVER_PORT}/health`).then(
    ({ ok }) => ok,
    () => false,
  );

const startDevStack = async () => {
  for (const signal of ["SIGHUP", "SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(0));
  await checkPortIsFree(SERVER_PORT, "SERVER_PORT");
  await checkPortIsFree(APP_PORT, "APP_PORT");

  startProcess("uv", ["run", "--directory", "server", "python", "-m", "dev", "--port", SERVER_PORT], {
    stdio: ["ignore", "inherit", "inherit"],
    env: { PUBLIC_URL: `http://localhost:${APP_PORT}`, ...process.env },
  });
  while (!(await isServerHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);

  startProcess(process.execPath, [require.resolve("expo/bin/cli"), "start", "dev", "--port", APP_PORT], {
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: SERVER_PORT },
  });
};

startDevStack();
