import { fileURLToPath } from "node:url";
import express from "express";
import { supportedLanguage } from "../content/languages.js";
import { Refusal } from "../errors.js";
import { requireProgrammeCode } from "../http/guards.js";
import { posterPage, refusalPage } from "../poster/posterPage.js";

const filesIn = (url) => express.static(fileURLToPath(url), { index: false, redirect: false });

export const addPosterRoutes = (app, services) => {
  const { content, publicUrl } = services;

  const sendPoster = (req, res) => {
    const language = supportedLanguage(req.query.lang);
    const hasWorkshops = content.workshops().length > 0;
    res.send(
      posterPage({
        ...content.programmeOf(req.params.code, language),
        language,
        hasWorkshops,
        publicUrl: publicUrl(),
      }),
    );
  };

  // People open this address themselves, so a refusal is a page too.
  const sendRefusal = (error, req, res, next) =>
    error instanceof Refusal
      ? res.status(error.status).send(refusalPage(supportedLanguage(req.query.lang), error.code))
      : next(error);

  const withCode = requireProgrammeCode(services, (req) => req.params.code);
  app.get("/join/:code/poster", withCode, sendPoster, sendRefusal);
  app.use("/poster/inter", filesIn(new URL(".", import.meta.resolve("@fontsource/inter"))));
  app.use("/poster", filesIn(new URL("../poster/public", import.meta.url)));
};
