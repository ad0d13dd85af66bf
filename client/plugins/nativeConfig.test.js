/** @jest-environment node */
const { execFileSync } = require("node:child_process");
const { existsSync, mkdtempSync, readFileSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { dirname, join } = require("node:path");
const { dependencies } = require("../package.json");
const { appName } = require("../locales/de/common").default;
const { writeRules } = require("./withoutDeviceTransfer");

const CLIENT = join(__dirname, "..");

const folderOf = (name) =>
  [CLIENT, dirname(CLIENT)].map((root) => join(root, "node_modules", name)).find((path) => existsSync(path));

const readFrom = (name, file) => readFileSync(join(folderOf(name), file), "utf8");

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [join(folderOf("expo"), "bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: CLIENT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

test("Android backs nothing up, and a device transfer takes nothing", () => {
  expect(application["android:allowBackup"]).toBe("false");
  expect(config.plugins).toContain("./plugins/withoutDeviceTransfer");

  const platformProjectRoot = mkdtempSync(join(tmpdir(), "android-"));
  writeRules({ modRequest: { platformProjectRoot } });
  const file = `app/src/main/res/${application["android:dataExtractionRules"].slice(1)}.xml`;
  const [, transfer] = readFileSync(join(platformProjectRoot, file), "utf8").split("<device-transfer>");
  rmSync(platformProjectRoot, { recursive: true });
  // The log, AsyncStorage, and keys with scheduled notifications.
  for (const domain of ["file", "database", "sharedpref"])
    expect(transfer).toContain(`<exclude domain="${domain}" path="."/>`);
});

test("of all that the app and its libraries declare, Android is asked for five permissions", () => {
  const MANIFEST = "android/src/main/AndroidManifest.xml";
  const fromLibraries = Object.keys(dependencies)
    .filter((name) => existsSync(join(folderOf(name), MANIFEST)))
    .flatMap((name) => readFrom(name, MANIFEST).match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []);
  const own = manifest["uses-permission"].map(({ $ }) => $);
  const removed = own.filter(($) => $["tools:node"] === "remove").map(($) => $["android:name"]);
  const asked = [...own.map(($) => $["android:name"]), ...fromLibraries].filter(
    (name) => !removed.includes(name),
  );

  const named = (...names) => names.map((name) => `android.permission.${name}`);
  expect(new Set(asked)).toEqual(
    new Set(
      named("INTERNET", "ACCESS_NETWORK_STATE", "VIBRATE", "POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED"),
    ),
  );
  expect(removed).toEqual(
    expect.arrayContaining(
      named("RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"),
    ),
  );
});

test("iOS is asked for no entitlement, sensor or background work, and shares no files", () => {
  expect(ios.entitlements).toEqual({});
  const telling = /UsageDescription|UIBackgroundModes|UIFileSharingEnabled|RCTAsyncStorageExcludeFromBackup/;
  expect(Object.keys(ios.infoPlist).filter((key) => telling.test(key))).toEqual([]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(config.plugins).toContain("./plugins/withoutICloudBackup");
});

test("iOS starts the app through a scene, without which a build from Xcode 27 stops at launch", () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
  });
});

test("no build is tied to a hosted service", () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(JSON.stringify(config)).not.toMatch(/googleServicesFile|projectId/);
});

test("the app's name is German on a German phone, and English elsewhere", () => {
  expect(config.locales.de).toEqual({
    ios: { CFBundleDisplayName: appName },
    android: { app_name: appName },
  });
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: "Drinking Habits",
    CFBundleLocalizations: ["de", "en"],
  });
  expect(android.strings.resources.string).toContainEqual({ $: { name: "app_name" }, _: "Drinking Habits" });
});
