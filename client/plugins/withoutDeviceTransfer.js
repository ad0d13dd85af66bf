const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

// From Android 12, a transfer to a new phone ignores `allowBackup` and follows expo-secure-store's rules. Those take
// the shared preferences, which hold the texts of scheduled reminders. An app's file replaces a library's of its name.

const NOTHING = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${NOTHING}
  </cloud-backup>
  <device-transfer>
${NOTHING}
  </device-transfer>
</data-extraction-rules>
`;

const writeRules = (mod) => {
  const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "secure_store_data_extraction_rules.xml"), RULES);
  return mod;
};

module.exports = (config) => withDangerousMod(config, ["android", writeRules]);

module.exports.writeRules = writeRules;
