export default {
  line: {
    asleep: ({ wakeTime }) => `Jetzt ist Ruhezeit, dein Tag beginnt um ${wakeTime} Uhr.`,
    caffeine: ({ caffeineMg, referenceMg }, { number }) =>
      `Heute ${number(caffeineMg)} von ${number(referenceMg)}\u00a0mg Koffein, ab jetzt besser koffeinfrei.`,
    lateCaffeine: ({ bedTime }) => `Für guten Schlaf um ${bedTime} Uhr ab jetzt besser koffeinfrei.`,
    fluidLimit: () => "Für dich zählt die Menge, die ärztlich besprochen ist.",
    waterBetween: () => "Wie wäre es mit einem Glas ohne Alkohol?",
    alcohol: ({ soberMl }, { ml }) => `Ohne Alkohol gerechnet sind es heute ${ml(soberMl)}.`,
    targetMet: () => "Tagesziel erreicht, trink jetzt einfach nach Durst.",
    bedtime: () => "Bald ist Schlafenszeit, du musst nichts mehr nachholen.",
    moment: ({ cue }) => `Dein Moment:\n${cue}`,
    firstGlass: () => "Ein erstes Glas ist ein guter Start.",
    behind: ({ behindMl }, { ml }) => `Etwa ${ml(behindMl)} hinter dem Tempo, ein Glas hilft.`,
    noHurry: ({ behindMl }, { ml }) => `Du liegst etwa ${ml(behindMl)} zurück, aber lass dir Zeit.`,
    sugar: ({ freeSugarG }, { grams }) => `Heute ${grams(freeSugarG)} Zucker, das nächste Glas gern ohne.`,
    next: ({ time, cue }) => `Dein nächstes Glas um ${time} Uhr:\n${cue}`,
    freshDay: () => "Ein neuer Tag, es geht in Ruhe los.",
    onPace: () => "Alles gut, dein Tempo stimmt.",
  },
  welcomeBack: "Schön, dass du wieder da bist!",
  todaysUnit: "Heutige Einheit",
  fillIn: "Tage nachtragen",
};
