export default {
  portion: (amount) => `In ${amount}`,
  cubes: (count, grams) => `About ${count} sugar ${count === 1 ? "cube" : "cubes"} of ${grams} g.`,
  milkSugar: (amount) =>
    `${amount} of it is milk’s own sugar. That counts for the class, but not as free sugar.`,
  per100: "Per 100 ml",
  decides: "This decides the class.",
  thresholds: {
    sugarG100: (limit) => `Green at 0, yellow up to ${limit} g, red above.`,
    caffeineMg100: (limit) => `Green at 0, yellow up to ${limit} mg, red above.`,
    alcoholPct: (limit) => `Green at ${limit}, red above.`,
    sweetener: () => "Green without, yellow with sweetener.",
  },
  swaps: "Try instead",
  swapsIntro: (amount) => `For the same ${amount}. Tap one to log it.`,
  less: (amount, substance) => `${amount} less ${substance}`,
  more: (amount, substance) => `${amount} more ${substance}`,
  withSweetener: "with sweetener",
  withoutSweetener: "no sweetener",
  ratesBetter: "a better class",
  source: (source) => `Source of the figures: ${source}. Single products can differ.`,
  ownFigures: "Source of the figures: what you entered.",
  figuresAsLogged: "These are the figures from the day of the entry. The catalogue has changed since.",
};
