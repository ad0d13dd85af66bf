export const TEXTS = {
  de: {
    languageName: "Deutsch",
    title: (sponsor) => `Plakat Trinktraining – ${sponsor}`,
    print: "Drucken",
    notPublic: (address) =>
      `Noch nicht aushängen: Der QR-Code führt zu ${address}. Handys brauchen eine HTTPS-Adresse, die in der Einstellung PUBLIC_URL steht.`,
    unknownCode: "Zu diesem Code gibt es kein Programm. Bitte prüfe die Schreibweise in der Adresse.",
    tooManyRequests: "Zu viele falsche Codes aus diesem Netz. Bitte probiere es später noch einmal.",
    fundedBy: "Finanziert von",
    appName: "Trinktraining",
    headline: ["Besser", "trinken in", "vier Wochen."],
    lead: "Ein paar Minuten am Tag.\nFreiwillig und für dich kostenlos.",
    offers: {
      training: ["Jeden Tag ein kleiner Schritt", "Kurze Einheiten für deinen Alltag"],
      drinks: ["Sieh, was drin ist", "Zucker, Koffein und Alkohol im Blick"],
      chat: ["Frag eine Fachkraft", "Im Chat, ganz ohne deinen Namen"],
      workshops: ["Workshops in kleinen Gruppen", "Zum Anmelden reicht ein Spitzname"],
      certificate: ["Bescheinigung zum Abschluss", "Auf Wunsch, fürs Bonusprogramm"],
    },
    scan: "Scannen und loslegen",
    address: "Oder im Browser öffnen",
    code: "Programmcode",
    promise: "Was du trinkst, bleibt deine Sache.",
    promiseText:
      "Kein Konto, kein Name, keine E-Mail-Adresse. Dein Logbuch liegt nur auf deinem Handy. Weder Arbeitgeber noch Krankenkasse erfahren von der App, ob du mitmachst.",
  },
  en: {
    languageName: "English",
    title: (sponsor) => `Drinking Habit Training poster – ${sponsor}`,
    print: "Print",
    notPublic: (address) =>
      `Do not put this up yet: the QR code leads to ${address}. Phones need an HTTPS address, given in the setting PUBLIC_URL.`,
    unknownCode: "No programme has this code. Please check its spelling in the address.",
    tooManyRequests: "Too many wrong codes from this network. Please try again later.",
    fundedBy: "Funded by",
    appName: "Drinking Habit Training",
    headline: ["Drink", "better in", "four weeks."],
    lead: "A few minutes a day.\nVoluntary, and free for you.",
    offers: {
      training: ["One small step each day", "Short units that fit into everyday life"],
      drinks: ["See what is inside", "Sugar, caffeine and alcohol in view"],
      chat: ["Ask a health expert", "By chat, without giving your name"],
      workshops: ["Workshops in small groups", "A nickname is all you need to book"],
      certificate: ["A certificate at the end", "If you like, for the bonus scheme"],
    },
    scan: "Scan to start",
    address: "Or open in your browser",
    code: "Programme code",
    promise: "What you drink stays private.",
    promiseText:
      "No account, no name, no email address. Your log stays on your phone. The app tells neither your employer nor your insurer that you take part.",
  },
};
