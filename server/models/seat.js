import { Refusal } from "../errors.js";
import { KEPT_MS } from "../periods.js";
import { lockSession } from "./session.js";

// The schedule lives in the content. The workshops table holds what must outlast an edit: the count of seats.
export const seatModel = ({ db }, now) => {
  // The caller holds the sessions' rows, so nobody else releases these seats meanwhile.
  const release = async (trx, query) => {
    const workshopIds = await query.clone().pluck("workshop_id");
    await query.delete();
    for (const id of workshopIds.sort()) await trx("workshops").where({ id }).decrement("registered");
  };

  return {
    /** Books a seat. Returns false when the session already holds one. */
    book: (sessionId, workshop, nickname) =>
      db.transaction(async (trx) => {
        await lockSession(trx, sessionId, now().getTime());
        const inserted = await trx("seats")
          .insert({ workshop_id: workshop.id, session_id: sessionId, nickname })
          .onConflict(["workshop_id", "session_id"])
          .ignore()
          .returning("workshop_id");
        if (inserted.length === 0) return false;

        // The count is raised under the row's lock. Counting seats instead would overbook on PostgreSQL.
        const startsAt = Date.parse(workshop.startsAt);
        const [{ registered }] = await trx("workshops")
          .insert({ id: workshop.id, starts_at: startsAt, registered: 1 })
          .onConflict("id")
          .merge({ starts_at: startsAt, registered: trx.raw("workshops.registered + 1") })
          .returning("registered");
        if (registered > workshop.capacity) throw new Refusal("workshopFull");
        return true;
      }),

    cancel: (sessionId, workshopId) =>
      db.transaction(async (trx) => {
        await lockSession(trx, sessionId, now().getTime());
        await release(trx, trx("seats").where({ workshop_id: workshopId, session_id: sessionId }));
      }),

    releaseOfSessions: (trx, sessionIds) => release(trx, trx("seats").whereIn("session_id", sessionIds)),

    /** The session's seats, as a Map from workshop id to { nickname, startsAt }. */
    heldBy: async (sessionId) => {
      const rows = await db("seats")
        .join("workshops", "workshops.id", "workshop_id")
        .select("workshop_id", "nickname", "starts_at")
        .where({ session_id: sessionId });
      return new Map(
        rows.map((row) => [row.workshop_id, { nickname: row.nickname, startsAt: new Date(row.starts_at) }]),
      );
    },

    /** Every workshop that was ever booked and is not yet purged, soonest first. */
    counts: async () => {
      const rows = await db("workshops").select().orderBy(["starts_at", "id"]);
      return rows.map((row) => ({
        id: row.id,
        startsAt: new Date(row.starts_at),
        registered: row.registered,
      }));
    },

    nicknames: (workshopId) => db("seats").where({ workshop_id: workshopId }).pluck("nickname"),

    reschedule: (id, startsAt) => db("workshops").where({ id }).update({ starts_at: startsAt.getTime() }),

    /** Erases up to `limit` long past workshops with their seats, and returns how many. */
    eraseExpired: async (trx, limit) => {
      const ids = await trx("workshops")
        .where("starts_at", "<=", now().getTime() - KEPT_MS.seatsAfterStart)
        .limit(limit)
        .pluck("id");
      await trx("seats").whereIn("workshop_id", ids).delete();
      return trx("workshops").whereIn("id", ids).delete();
    },
  };
};
