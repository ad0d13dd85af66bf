import { Refusal } from "../errors.js";

const TIMEOUT_MS = 3000;

export const addHealthRoutes = (app, { database }) => {
  app.get("/health", async (req, res) => {
    try {
      await database.db.raw("select 1").timeout(TIMEOUT_MS);
    } catch {
      throw new Refusal("databaseDown");
    }
    res.json({ status: "ok" });
  });
};
