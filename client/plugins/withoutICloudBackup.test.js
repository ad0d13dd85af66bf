/** @jest-environment node */
const { execFileSync } = require("node:child_process");
const { dirname, join } = require("node:path");
const { excludeDatabaseFolder } = require("./withoutICloudBackup");

// The file that `expo prebuild` starts from.
const TEMPLATE = join(dirname(require.resolve("expo/package.json")), "template.tgz");
const APP_DELEGATE = String(
  execFileSync("tar", ["-xzOf", TEMPLATE, "package/ios/HelloWorld/AppDelegate.swift"]),
);

test("the database's folder is excluded once, before the app starts", () => {
  const changed = excludeDatabaseFolder(APP_DELEGATE);
  const [, added] = /= nil\n {2}\) -> Bool \{\n(.*) {4}let delegate/s.exec(changed);
  expect(added).toMatch(/\.documentDirectory.*"SQLite".*createDirectory.*isExcludedFromBackup = true/s);
  expect(changed.replace(added, "")).toBe(APP_DELEGATE);
  expect(excludeDatabaseFolder(changed)).toBe(changed);
});

test("an AppDelegate of another shape fails the build", () => {
  expect(() => excludeDatabaseFolder("class AppDelegate {}\n")).toThrow(/would be backed up/);
});
