import { hashOf, newSecret } from "../secrets.js";

// An expert's id is the hash of the code, so a name that is revoked and added again is someone new.
export const expertModel = ({ db }, now) => ({
  /** Returns the new code, which is stored only as a hash, or null when the name is taken. */
  add: async (name) => {
    const code = newSecret(16);
    const added = await db("experts")
      .insert({ name, code_hash: hashOf(code), added_at: now().getTime() })
      .onConflict("name")
      .ignore()
      .returning("name");
    return added.length > 0 ? code : null;
  },

  list: async () => {
    const rows = await db("experts").select("name", "added_at").orderBy(["added_at", "name"]);
    return rows.map((row) => ({ name: row.name, addedAt: new Date(row.added_at) }));
  },

  revoke: async (name) => (await db("experts").where({ name }).delete()) > 0,

  idOfCode: (code) => hashOf(code.trim().toLowerCase()),

  /** Those of the ids that are not revoked. */
  keepValid: (ids) => db("experts").whereIn("code_hash", ids).pluck("code_hash"),
});
