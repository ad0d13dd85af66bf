import { Router } from "express";

const REFUSALS = {
  404: { error: "notFound", message: "There is no such video or thumbnail." },
  412: { error: "preconditionFailed", message: "The file has changed." },
  416: { error: "rangeNotSatisfiable", message: "The requested range lies outside the file." },
};

/** Serves the files in `root` that `isListed` names, with range requests. */
export const mediaRouter = (root, isListed) => {
  const refuse = (res, status) => res.status(status).type("json").json(REFUSALS[status]);

  return Router()
    .get("/:file", (req, res, next) => {
      if (!isListed(req.params.file)) return next();
      res.sendFile(req.params.file, { root }, (error) => {
        // Players abort requests whenever they seek.
        if (!error || res.headersSent || error.code === "ECONNABORTED") return;
        if (error.status in REFUSALS) refuse(res, error.status);
        else next(error);
      });
    })
    .use((req, res) => refuse(res, 404));
};
