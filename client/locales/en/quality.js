export default {
  name: { green: "Green", yellow: "Yellow", red: "Red" },
  score: "Quality score",
  isPure: "No sugar, caffeine, alcohol or sweetener. It counts towards your quality score.",
  hasSweetener: "Contains sweetener. Only drinks without any are green.",
  reason: {
    yellow: {
      sugarG100: (value, limit) => `${value} g of sugar per 100 ml: more than 0, but not above ${limit} g.`,
      caffeineMg100: (value, limit) =>
        `${value} mg of caffeine per 100 ml: more than 0, but not above ${limit} mg.`,
    },
    red: {
      sugarG100: (value, limit) => `${value} g of sugar per 100 ml, which is above the limit of ${limit} g.`,
      caffeineMg100: (value, limit) =>
        `${value} mg of caffeine per 100 ml, which is above the limit of ${limit} mg.`,
      alcoholPct: (value, limit) => `${value} % vol alcohol. Anything above ${limit} % is red.`,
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
