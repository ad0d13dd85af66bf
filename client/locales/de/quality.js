export default {
  name: { green: "Grün", yellow: "Gelb", red: "Rot" },
  score: "Qualitätswert",
  scoreRule: "Der Qualitätswert ist der Anteil von Grün.",
  isPure: "Kein Zucker, kein Koffein, kein Alkohol, kein Süßstoff. Zählt für deinen Qualitätswert.",
  hasSweetener: "Enthält Süßstoff. Grün ist nur, was ohne auskommt.",
  reason: {
    yellow: {
      sugarG100: (value, limit) =>
        `${value}\u00a0g Zucker je 100\u00a0ml: mehr als 0, aber nicht über ${limit}\u00a0g.`,
      caffeineMg100: (value, limit) =>
        `${value}\u00a0mg Koffein je 100\u00a0ml: mehr als 0, aber nicht über ${limit}\u00a0mg.`,
    },
    red: {
      sugarG100: (value, limit) =>
        `${value}\u00a0g Zucker je 100\u00a0ml, das ist über der Grenze von ${limit}\u00a0g.`,
      caffeineMg100: (value, limit) =>
        `${value}\u00a0mg Koffein je 100\u00a0ml, das ist über der Grenze von ${limit}\u00a0mg.`,
      alcoholPct: (value, limit) => `${value}\u00a0% vol Alkohol. Alles über ${limit}\u00a0% ist rot.`,
    },
  },
  ingredient: { sugarG100: "Zucker", caffeineMg100: "Koffein", alcoholPct: "Alkohol", sweetener: "Süßstoff" },
  substance: { freeSugarG: "Zucker", caffeineMg: "Koffein", alcoholG: "Alkohol" },
};
