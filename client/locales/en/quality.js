export default {
  name: { green: "Green", yellow: "Yellow", red: "Red" },
  score: "Quality score",
  scoreRule: "The quality score is the share of green.",
  isPure: "No sugar, caffeine, alcohol or sweetener. It counts towards your quality score.",
  hasSweetener: "Contains sweetener. Only drinks without any are green.",
  reason: {
    yellow: {
      sugarG100: (value, limit) =>
        `${value}\u00a0g of sugar per 100\u00a0ml: more than 0, but not above ${limit}\u00a0g.`,
      caffeineMg100: (value, limit) =>
        `${value}\u00a0mg of caffeine per 100\u00a0ml: more than 0, but not above ${limit}\u00a0mg.`,
    },
    red: {
      sugarG100: (value, limit) =>
        `${value}\u00a0g of sugar per 100\u00a0ml, which is above the limit of ${limit}\u00a0g.`,
      caffeineMg100: (value, limit) =>
        `${value}\u00a0mg of caffeine per 100\u00a0ml, which is above the limit of ${limit}\u00a0mg.`,
      alcoholPct: (value, limit) => `${value}\u00a0% vol alcohol. Anything above ${limit}\u00a0% is red.`,
    },
  },
  ingredient: {
    sugarG100: "Sugar",
    caffeineMg100: "Caffeine",
    alcoholPct: "Alcohol",
    sweetener: "Sweetener",
  },
  substance: { freeSugarG: "sugar", caffeineMg: "caffeine", alcoholG: "alcohol" },
};
