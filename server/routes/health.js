import { Refusal } from "../errors.js";

const TIMEOUT_MS = 3000;

const refuseAs = (code) => () => Promise.reject(new Refusal(code));

export const addHealthRoutes = (app, { database }) => {
  app.get("/health", async (req, res) => {
    await database.db.raw("select 1").timeout(TIMEOUT_MS).catch(refuseAs("databaseDown"));
    await database.checkWritable().catch(refuseAs("databaseNotWritable"));
    res.json({ status: "ok" });
  });
};
