// These tests compare source text. They do not compile the Kotlin.
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { createMemoryWatch } from "../../dev/watch/memoryWatch";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { PROJECT_DIRECTORY } from "../support/serverProcess";

const readSources = (directories, extension) =>
  directories
    .map((directory) => path.join(PROJECT_DIRECTORY, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join("\n");

const sortUniqueNames = (names) => [...new Set(names)].sort();

/** Returns the distinct values of the first group of `pattern`. */
const findNames = (source, pattern) =>
  sortUniqueNames([...source.matchAll(pattern)].map((match) => match[1]));

const SENT_EVENT_PATTERN = /(?:sendEvent|emitEvent|notifyJavaScript)\("(\w+)"/g;

const ARTIFACTS_BY_PACKAGE = {
  "androidx.core": "androidx.core:core",
  "androidx.wear": "androidx.wear:wear-phone-interactions",
  "kotlinx.coroutines": "org.jetbrains.kotlinx:kotlinx-coroutines-android",
};

const MODULES = [
  {
    name: "background-service",
    callerDirectories: ["src/adapters/android", "src/alerts"],
    createStandIns: () => [createFakeBackgroundServiceModule()],
  },
  {
    name: "watch-bridge",
    callerDirectories: ["modules/watch-bridge", "watch/src/adapters"],
    createStandIns: () =>
      createMemoryWatch({ scheduler: createFakeScheduler(), createId: jest.fn() }).nativeModules,
  },
];

describe.each(MODULES)("$name", ({ name, callerDirectories, createStandIns }) => {
  const kotlinSource = readSources([`modules/${name}/android/src`], ".kt");
  const callerSource = readSources(callerDirectories, ".js");
  const kotlinFunctionNames = findNames(kotlinSource, /Function\("(\w+)"\)/g);
  const kotlinEventNames = findNames(kotlinSource.match(/Events\(.+\)/)[0], /"(\w+)"/g);

  test("declares a dependency for each androidx and kotlinx import", () => {
    const gradleSource = readFileSync(
      path.join(PROJECT_DIRECTORY, "modules", name, "android/build.gradle"),
      "utf8",
    );

    const undeclaredPackages = findNames(kotlinSource, /^import ((?:androidx|kotlinx)\.\w+)/gm).filter(
      (packageName) => !gradleSource.includes(`'${ARTIFACTS_BY_PACKAGE[packageName]}:`),
    );

    expect(undeclaredPackages).toEqual([]);
  });

  test("defines exactly the functions that the JavaScript calls", () => {
    const callPattern = /(?:nativeModule|backgroundService|watchBridgeModule)\??\.(?!addListener)(\w+)\(/g;

    expect(findNames(callerSource, callPattern)).toEqual(kotlinFunctionNames);
  });

  test("defines exactly the functions of its stand-ins", () => {
    const standInFunctionNames = createStandIns().flatMap((standIn) =>
      Object.keys(standIn).filter((key) => typeof standIn[key] === "function" && key !== "addListener"),
    );

    expect(sortUniqueNames(standInFunctionNames)).toEqual(kotlinFunctionNames);
  });

  test("declares exactly the events that it sends", () => {
    expect(findNames(kotlinSource, SENT_EVENT_PATTERN)).toEqual(kotlinEventNames);
  });

  test("declares exactly the events that the JavaScript subscribes to", () => {
    expect(findNames(callerSource, /"(on[A-Z]\w+)"/g)).toEqual(kotlinEventNames);
  });
});

test("the stand-ins emit exactly the events that the Kotlin sends", () => {
  const standInEventNames = findNames(
    readSources(["dev/watch", "test/fakes"], ".js"),
    /emit\("(on[A-Z]\w+)"/g,
  );

  expect(standInEventNames).toEqual(findNames(readSources(["modules"], ".kt"), SENT_EVENT_PATTERN));
});

test.each(["NotificationEventReceiver.kt", "GroupingPresentationDelegate.kt"])(
  "%s overrides only functions that expo-notifications declares as `open`",
  (fileName) => {
    const librarySource = readSources(["node_modules/expo-notifications/android/src/main"], ".kt");
    const overriddenNames = findNames(readSources(["modules"], fileName), /override (?:suspend )?fun (\w+)/g);

    expect(overriddenNames).not.toEqual([]);
    expect(findNames(librarySource, /open (?:suspend )?fun (\w+)/g)).toEqual(
      expect.arrayContaining(overriddenNames),
    );
  },
);
