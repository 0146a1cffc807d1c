// Checks each app's bundle, generated project and linked modules. It needs no Android SDK and compiles no Kotlin.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { before, describe, test } = require("node:test");
const { AndroidConfig } = require("expo/config-plugins");

const PHONE_DIRECTORY = path.resolve(__dirname, "..");
const WATCH_DIRECTORY = path.join(PHONE_DIRECTORY, "watch");

const runExpo = (projectDirectory, ...expoArguments) =>
  execFileSync("npx", ["expo", ...expoArguments, "--platform", "android"], { cwd: projectDirectory });

/** Returns the paths of the modules in the production bundle. */
const exportBundle = (projectDirectory) => {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecodeArguments = process.arch === "x64" ? [] : ["--no-bytecode"];
  runExpo(projectDirectory, "export", "--source-maps", "--output-dir", "dist/android", ...bytecodeArguments);
  const bundleDirectory = path.join(projectDirectory, "dist/android/_expo/static/js/android");
  const sourceMapName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  return JSON.parse(fs.readFileSync(path.join(bundleDirectory, sourceMapName))).sources;
};

const readManifest = async (projectDirectory, sourceSet) => {
  const manifestPath = path.join(projectDirectory, "android/app/src", sourceSet, "AndroidManifest.xml");
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
};

/** Returns the Kotlin class of each Expo module that autolinking adds to the app. */
const resolveModuleClasses = (projectDirectory) => {
  const autolinkingArguments = ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"];
  const { modules } = JSON.parse(execFileSync("npx", autolinkingArguments, { cwd: projectDirectory }));
  return modules
    .flatMap(({ projects }) => projects)
    .flatMap((project) => project.modules)
    .map(({ classifier }) => classifier);
};

const listKotlinClasses = () => {
  const modulesDirectory = path.join(PHONE_DIRECTORY, "modules");
  return fs
    .readdirSync(modulesDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".kt"))
    .flatMap((fileName) => {
      const source = fs.readFileSync(path.join(modulesDirectory, fileName), "utf8");
      const packageName = source.match(/^package (.+)/)[1];
      return [...source.matchAll(/^class (\w+)/gm)].map((match) => `${packageName}.${match[1]}`);
    });
};

const isOwnClass = (className) => className.startsWith("app.roomcue.");

const buildApp = async (projectDirectory) => {
  const sources = exportBundle(projectDirectory);
  runExpo(projectDirectory, "prebuild", "--no-install");
  const manifest = await readManifest(projectDirectory, "main");
  const applicationId = await AndroidConfig.Package.getApplicationIdAsync(projectDirectory);
  const moduleClasses = resolveModuleClasses(projectDirectory);
  return { sources, manifest, application: manifest.application[0], applicationId, moduleClasses };
};

const findAttributes = (elements, name) => elements.find(({ $ }) => $["android:name"].endsWith(name)).$;

const listRequestedPermissions = (manifest) =>
  manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();

const apps = {};

before(async () => {
  apps.phone = await buildApp(PHONE_DIRECTORY);
  apps.watch = await buildApp(WATCH_DIRECTORY);
});

for (const name of ["phone", "watch"]) {
  describe(`the ${name} app`, () => {
    test("bundles src/ and nothing from dev/ or test/", () => {
      const directories = new Set(apps[name].sources.map((source) => source.split("/")[1]));

      assert.deepEqual(
        ["src", "dev", "test"].filter((directory) => directories.has(directory)),
        ["src"],
      );
    });

    test("has the application id that the two apps share", () => {
      assert.equal(apps[name].applicationId, "app.roomcue");
    });

    test("names in its manifest only classes that exist", () => {
      const { service, receiver = [] } = apps[name].application;
      const classNames = [...service, ...receiver].map(({ $ }) => $["android:name"]).filter(isOwnClass);
      const kotlinClasses = listKotlinClasses();

      assert.notDeepEqual(classNames, []);
      assert.deepEqual(
        classNames.filter((className) => !kotlinClasses.includes(className)),
        [],
      );
    });

    test("is excluded from backups", () => {
      assert.equal(apps[name].application.$["android:allowBackup"], "false");
    });

    test("listens to the Wear OS data layer", () => {
      assert.equal(
        findAttributes(apps[name].application.service, "ListenerService")["android:exported"],
        "true",
      );
    });
  });
}

describe("only the phone app", () => {
  test("links both local modules", () => {
    assert.deepEqual(apps.phone.moduleClasses.filter(isOwnClass), [
      "app.roomcue.backgroundservice.BackgroundServiceModule",
      "app.roomcue.watchbridge.WatchBridgeModule",
    ]);
  });

  test("links expo-notifications", () => {
    const linksNotifications = ({ moduleClasses }) =>
      moduleClasses.some((className) => className.startsWith("expo.modules.notifications."));

    assert.deepEqual([apps.phone, apps.watch].map(linksNotifications), [true, false]);
  });

  test("declares the foreground service", () => {
    const service = findAttributes(apps.phone.application.service, ".ConnectionService");

    assert.equal(service["android:foregroundServiceType"], "specialUse");
  });

  test("requests exactly the permissions that it uses", () => {
    assert.deepEqual(listRequestedPermissions(apps.phone.manifest), [
      "ACCESS_NETWORK_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_SPECIAL_USE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });
});

test("the phone app's activity removes a stale link before expo-linking reads it", () => {
  const activityPath = path.join(PHONE_DIRECTORY, "android/app/src/main/java/app/roomcue/MainActivity.kt");

  assert.match(fs.readFileSync(activityPath, "utf8"), /intent\.setData\(null\).*super\.onCreate\(/s);
});

describe("the phone app's network security configuration", () => {
  const readConfiguration = (sourceSet) => {
    const resourceName = apps.phone.application.$["android:networkSecurityConfig"].replace("@", "");
    return fs.readFileSync(
      path.join(PHONE_DIRECTORY, "android/app/src", sourceSet, "res", `${resourceName}.xml`),
      "utf8",
    );
  };

  test("trusts a certificate authority that the user has installed", () => {
    assert.match(readConfiguration("main"), /<certificates src="user"/);
  });

  test("allows HTTP in a debug build only", () => {
    assert.match(readConfiguration("main"), /cleartextTrafficPermitted="false"/);
    assert.match(readConfiguration("debug"), /cleartextTrafficPermitted="true"/);
  });
});

describe("only the watch app", () => {
  test("links the bridge without the background service", () => {
    assert.deepEqual(apps.watch.moduleClasses.filter(isOwnClass), [
      "app.roomcue.watchbridge.WatchBridgeModule",
    ]);
  });

  test("bundles no network client", () => {
    assert.deepEqual(
      apps.watch.sources.filter((source) => /\/(axios|socket\.io-client)\//.test(source)),
      [],
    );
  });

  test("requires a watch", () => {
    const features = apps.watch.manifest["uses-feature"].map(({ $ }) => $["android:name"]);

    assert.deepEqual(features, ["android.hardware.type.watch"]);
  });

  test("declares that it needs the phone app", () => {
    const metadata = findAttributes(apps.watch.application["meta-data"], "wearable.standalone");

    assert.equal(metadata["android:value"], "false");
  });

  test("has no INTERNET permission in a release", async () => {
    const releaseManifest = await readManifest(WATCH_DIRECTORY, "release");

    assert.equal(findAttributes(releaseManifest["uses-permission"], ".INTERNET")["tools:node"], "remove");
  });
});
