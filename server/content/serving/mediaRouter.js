import { Router } from "express";

const REFUSALS = {
  404: { error: "notFound", message: "There is no such video or thumbnail." },
  412: { error: "preconditionFailed", message: "The file has changed." },
  416: { error: "rangeNotSatisfiable", message: "The requested range lies outside the file." },
};

/** Serves the files that `pathOf` finds for a name, with range requests. */
export const mediaRouter = (pathOf) => {
  const refuse = (res, status) => res.status(status).type("json").json(REFUSALS[status]);

  return Router()
    .get("/:file", (req, res, next) => {
      const file = pathOf(req.params.file);
      if (!file) return next();
      // The data folder often lies under ~/.local.
      res.sendFile(file, { dotfiles: "allow" }, (error) => {
        // Players abort requests whenever they seek.
        if (!error || res.headersSent || error.code === "ECONNABORTED") return;
        if (error.status in REFUSALS) refuse(res, error.status);
        else next(error);
      });
    })
    .use((req, res) => refuse(res, 404));
};
