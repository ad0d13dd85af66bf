export default {
  line: {
    asleep: ({ wakeTime }) => `Time to rest; your day begins at ${wakeTime}.`,
    caffeine: ({ caffeineMg, referenceMg }, { number }) =>
      `${number(caffeineMg)} of ${number(referenceMg)}\u00a0mg of caffeine today, so best go without from here.`,
    lateCaffeine: ({ bedTime }) => `For a good sleep at ${bedTime}, best go without caffeine from here.`,
    fluidLimit: () => "What counts for you is the amount agreed with your doctor.",
    waterBetween: () => "How about a glass without alcohol?",
    alcohol: ({ soberMl }, { ml }) => `Not counting alcohol, it is ${ml(soberMl)} today.`,
    targetMet: () => "Target reached, so just follow your thirst now.",
    bedtime: () => "Bedtime is close, and there is no need to catch up.",
    moment: ({ cue }) => `Your moment:\n${cue}`,
    firstGlass: () => "A first glass makes a good start.",
    behind: ({ behindMl }, { ml }) => `About ${ml(behindMl)} behind pace; one glass helps.`,
    noHurry: ({ behindMl }, { ml }) => `About ${ml(behindMl)} behind pace, but take your time.`,
    sugar: ({ freeSugarG }, { grams }) =>
      `${grams(freeSugarG)} of sugar today, so how about none in the next glass?`,
    next: ({ time, cue }) => `Your next glass is at ${time}:\n${cue}`,
    freshDay: () => "A new day, and no hurry.",
    onPace: () => "You are nicely on pace.",
  },
  welcomeBack: "Good to have you back!",
  todaysUnit: "Today’s unit",
  fillIn: "Fill in days",
};
