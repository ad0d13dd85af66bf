export default {
  name: { green: "Grün", yellow: "Gelb", red: "Rot" },
  score: "Qualitätswert",
  isPure: "Kein Zucker, kein Koffein, kein Alkohol, kein Süßstoff. Zählt für deinen Qualitätswert.",
  hasSweetener: "Enthält Süßstoff. Grün ist nur, was ohne auskommt.",
  reason: {
    yellow: {
      sugarG100: (value, limit) => `${value} g Zucker je 100 ml: mehr als 0, aber nicht über ${limit} g.`,
      caffeineMg100: (value, limit) =>
        `${value} mg Koffein je 100 ml: mehr als 0, aber nicht über ${limit} mg.`,
    },
    red: {
      sugarG100: (value, limit) => `${value} g Zucker je 100 ml, das ist über der Grenze von ${limit} g.`,
      caffeineMg100: (value, limit) =>
        `${value} mg Koffein je 100 ml, das ist über der Grenze von ${limit} mg.`,
      alcoholPct: (value, limit) => `${value} % vol Alkohol. Alles über ${limit} % ist rot.`,
    },
  },
  ingredient: { sugarG100: "Zucker", caffeineMg100: "Koffein", alcoholPct: "Alkohol", sweetener: "Süßstoff" },
  substance: { freeSugarG: "Zucker", caffeineMg: "Koffein", alcoholG: "Alkohol" },
};
