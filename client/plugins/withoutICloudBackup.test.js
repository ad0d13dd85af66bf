/** @jest-environment node */
const { excludeDatabaseFolder } = require("./withoutICloudBackup");

const APP_DELEGATE = `import Expo

@UIApplicationMain
public class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ app: UIApplication,
    didFinishLaunchingWithOptions options: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    startTheApp()
    return super.application(app, didFinishLaunchingWithOptions: options)
  }

  public override func application(_ app: UIApplication, open url: URL) -> Bool {
    return false
  }
}
`;

test("the database's folder is excluded once, before the app starts", () => {
  const changed = excludeDatabaseFolder(APP_DELEGATE);
  const [, added] = /= nil\n {2}\) -> Bool \{\n(.*) {4}startTheApp/s.exec(changed);
  expect(added).toMatch(/\.documentDirectory.*"SQLite".*createDirectory.*isExcludedFromBackup = true/s);
  expect(changed.replace(added, "")).toBe(APP_DELEGATE);
  expect(excludeDatabaseFolder(changed)).toBe(changed);
});

test("an AppDelegate of another shape fails the build", () => {
  expect(() => excludeDatabaseFolder("class AppDelegate {}\n")).toThrow(/would be backed up/);
});
