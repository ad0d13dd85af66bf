export default {
  title: "Sicherung",
  intro:
    "Deine Daten liegen nur auf diesem Gerät. Eine Datei bewahrt sie und bringt sie auf ein neues Handy.",
  last: (day) => `Zuletzt am ${day}`,
  never: "Noch keine Sicherung",
  contents: "Was gesichert wird",
  includedTitle: "In der Datei",
  included: [
    "Logbuch und eigene Getränke",
    "Ziele, Plan und Challenges",
    "Einheiten, Notizen und Quiz",
    "Code, Startdatum und Sprache",
  ],
  leftOutTitle: "Nicht in der Datei",
  leftOut: ["Chat und Workshop-Plätze", "Einwilligungen und Schlüssel"],
  leftOutReason:
    "Sie gehören zu diesem Gerät. Auf einem neuen willigst du neu ein, und Erinnerungen sind zunächst aus.",
  leftOutInShort: "Ohne Chat, Buchungen, Einwilligungen, Schlüssel",
  prompt: "Dein Logbuch liegt nur auf diesem Gerät.",
  promptAction: "Sicherung erstellen",
  entries: (count, format) => `${format.number(count)} ${count === 1 ? "Eintrag" : "Einträge"}`,
  files: {
    backup: {
      action: "Jetzt sichern",
      name: (day) => `trink-sicherung-${day}.json`,
      ready: (entries) =>
        `Die Sicherung ist fertig: ${entries}. Bewahre sie außerhalb dieses Geräts gut auf, sie ist nicht verschlüsselt.`,
    },
    csv: {
      action: "Als CSV exportieren",
      name: (day) => `trink-logbuch-${day}.csv`,
      ready: (entries) =>
        `Die Datei ist fertig: ${entries}. Sie ist nicht verschlüsselt, bewahre sie also gut auf.`,
    },
  },
  exporting: "Datei wird erstellt …",
  nothingToExport: "Es gibt noch nichts zu exportieren. Trage zuerst ein Getränk ein.",
  tooLargeToExport:
    "Es wurde keine Datei erstellt: Mit über 200.000 Einträgen oder 40 MB ließe sie sich nicht einlesen.",
  exportFailed: "Die Datei ließ sich nicht erstellen. Prüfe den freien Speicher und versuche es noch einmal.",
  restore: "Sicherung einlesen",
  checking: "Datei wird geprüft …",
  restoring: "Wird wiederhergestellt …",
  summary: {
    title: "Diese Datei einlesen?",
    nothingNew: "Nichts Neues in dieser Datei",
    backup: (day) => `Sicherung vom ${day}`,
    log: (first, last) => (first === last ? `Logbuch vom ${first}` : `Logbuch vom ${first} bis ${last}`),
    counts: {
      entries: "Einträge",
      customDrinks: "Eigene Getränke",
      unitProgress: "Erledigte Einheiten",
      unitNotes: "Notizen",
      challengeRuns: "Challenges",
      quizAnswers: "Quiz-Antworten",
      moments: "Momente",
      glasses: "Gläser",
    },
    existing: "Schon vorhandene Einträge",
    future: (entries) => `In der Zukunft datiert: ${entries}. Im Logbuch kannst du dorthin vorblättern.`,
    leftOver: (count) => `Dein Plan ist voll. Gläser und Momente, die in der Datei bleiben: ${count}.`,
    keeps: "Hier wird nichts entfernt. Tage ohne Einträge übernehmen das Tagesziel aus der Datei.",
    confirm: "Einlesen",
    done: "Fertig",
  },
  code: {
    retired: (code) =>
      `Der Code in deiner Sicherung, ${code}, gilt nicht mehr. Bitte gib einen aktuellen ein.`,
    notLoaded: "Deine Sicherung ist in Ordnung, aber ihr Programm ließ sich nicht laden.",
    missing: "Diese Datei enthält dein Logbuch, aber keinen Programmcode. Bitte gib deinen ein.",
    action: "Weiter",
    kept: "Alles aus der Datei wird wiederhergestellt, egal mit welchem Code.",
  },
  consentIntro:
    "Deine Datei ist bereit. Einwilligungen stehen nicht darin, wähle sie also bitte neu. Erinnerungen sind zunächst aus.",
  restored: (entries) => `${entries} wiederhergestellt.`,
  restoredOthers: "Wiederhergestellt. Alle Einträge waren schon vorhanden.",
  nothingRestored: "Nichts hinzugefügt: Alles war schon vorhanden.",
  takeStartDate: (day) => `Auch das Startdatum übernehmen: ${day}`,
  readFailed: "Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Gerät und versuche es noch einmal.",
  restoreFailed: "Es wurde nichts wiederhergestellt. Prüfe den freien Speicher und versuche es noch einmal.",
  refused: "Nichts eingelesen, nichts verändert.",
  row: (line) => `Zeile ${line}`,
  column: (name) => `Spalte ${name}`,
  quoted: (value) => `„${value}“`,
  showMore: (count) => `${count} weitere zeigen`,
  furtherProblems: "Hier endete die Prüfung, es kann also noch mehr geben.",
  problem: {
    foreign: () =>
      "Das ist weder eine Sicherung noch ein CSV-Export aus dieser App. Wähle eine andere Datei.",
    newer: () =>
      "Diese Sicherung stammt aus einer neueren Version der App. Aktualisiere die App und wähle sie erneut.",
    cutOff: () => "Die Sicherung ist abgeschnitten: Ihr Ende fehlt. Kopiere oder lade sie noch einmal.",
    damaged: () =>
      "Die Sicherung ist beschädigt oder wurde verändert. Nimm eine andere Kopie oder erstelle eine neue.",
    rowCutOff: () =>
      "Die Datei ist in dieser Zeile abgeschnitten. Kopiere sie noch einmal. Ist die Zeile vollständig, setze einen Zeilenumbruch dahinter.",
    fileTooLarge: ({ megabytes }) =>
      `Die Datei ist größer als ${megabytes} MB. Eine CSV-Datei kannst du aufteilen.`,
    tooManyRows: ({ rows }) => `Die Datei hat mehr als ${rows} Zeilen. Eine CSV-Datei kannst du aufteilen.`,
    rowTooLong: () => "Diese Zeile ist viel zu lang für einen Eintrag. Lösche sie.",
    notUtf8: () =>
      "Das ist weder eine Sicherung noch eine CSV-Datei in UTF-8. Speichere sie im Tabellenprogramm als „CSV UTF-8“.",
    emptyFile: () => "Die Datei ist leer.",
    noEntries: () => "Die Datei hat Überschriften, aber keine Einträge.",
    missingColumns: () => "Diese Spalte fehlt. Ist die Datei ein Export aus dieser App?",
    duplicateColumns: () => "Diese Spalte gibt es doppelt. Lösche eine davon.",
    brokenQuotes: () => "Ein Anführungszeichen ist nicht richtig geschlossen.",
    extraCells: () =>
      "Die Zeile hat mehr Zellen als Überschriften. Vielleicht hat ein Komma eine Zahl geteilt.",
    blank: () => "Die Zelle ist leer. Fülle sie aus; ein nicht enthaltener Stoff braucht eine 0.",
    notANumber: () => "Das ist keine Zahl.",
    notWhole: () => "Gib ganze Milliliter an.",
    outOfRange: ({ min, max }) => `Möglich sind ${min} bis ${max}.`,
    wrongUnit: () => "Die Einheit passt nicht zur Spalte. Gib die Zahl in der Einheit der Überschrift an.",
    notYesNo: () => "Schreibe ja oder nein.",
    nameTooLong: ({ nameLength }) => `Der Name ist länger als ${nameLength} Zeichen.`,
    becameDate: () =>
      "Ein Tabellenprogramm hat aus dieser Zahl ein Datum gemacht. Tippe sie neu ein oder nimm den ursprünglichen Export.",
    ambiguousNumber: () => "Das kann eins oder tausend heißen. Schreibe 1 oder 1000.",
    notADate: () => "Das ist kein Datum. Schreibe es wie 2027-01-06.",
    notATime: () => "Das ist keine Uhrzeit. Schreibe sie wie 08:05.",
    notAnOffset: () => "Das ist keine Zeitzonen-Angabe. Schreibe sie wie UTC+01:00.",
    ambiguousDate: () => "Tag und Monat könnten vertauscht sein. Schreibe das Datum wie 2027-01-06.",
    inFuture: () => "Der Eintrag liegt in der Zukunft. Korrigiere ihn oder prüfe die Uhr dieses Geräts.",
    notAnId: () => "Diese Kennung ist beschädigt. Leere die Zelle.",
    notAnInstant: () => "Dieser Zeitstempel ist beschädigt. Leere die Zelle.",
    duplicateId: () => "Eine frühere Zeile hat dieselbe Kennung. Lösche die Kopie oder leere diese Zelle.",
    conflictingTarget: () =>
      "Eine frühere Zeile nennt für diesen Tag ein anderes Tagesziel. Nimm in beiden dasselbe.",
  },
};
