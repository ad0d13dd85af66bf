export default {
  portion: (amount) => `In ${amount} stecken`,
  cubes: (count, grams) => `Etwa ${count} Zuckerwürfel zu je ${grams} g.`,
  milkSugar: (amount) =>
    `Davon sind ${amount} Milchzucker. Er zählt für die Farbe, aber nicht als freier Zucker.`,
  per100: "Je 100 ml",
  decides: "Das bestimmt die Farbe.",
  thresholds: {
    sugarG100: (limit) => `Grün bei 0, Gelb bis ${limit} g, darüber Rot.`,
    caffeineMg100: (limit) => `Grün bei 0, Gelb bis ${limit} mg, darüber Rot.`,
    alcoholPct: (limit) => `Grün bei ${limit}, darüber Rot.`,
    sweetener: () => "Grün ohne, Gelb mit Süßstoff.",
  },
  swaps: "Probier stattdessen",
  swapsIntro: (amount) => `Verglichen mit denselben ${amount}. Tippe zum Eintragen.`,
  less: (amount, substance) => `${amount} weniger ${substance}`,
  more: (amount, substance) => `${amount} mehr ${substance}`,
  withSweetener: "mit Süßstoff",
  withoutSweetener: "ohne Süßstoff",
  ratesBetter: "eine bessere Farbe",
  source: (source) => `Quelle der Werte: ${source}. Einzelne Produkte können abweichen.`,
  ownFigures: "Quelle der Werte: deine eigenen Angaben.",
  figuresAsLogged: "Das sind die Werte vom Tag des Eintrags. Der Katalog hat sich seitdem geändert.",
};
