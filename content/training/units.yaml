# Each unit's text is in week<week>-day<day>.de.md and .en.md beside this file.

- week: 1
  day: 1
  title:
    de: Erst einmal hinschauen
    en: Start by noticing
  task:
    de: Trag heute jedes Getränk mit „+“ ein, auch den Kaffee zwischendurch, und ändere sonst noch nichts.
    en: Log every drink with “+” today, even that quick coffee, and change nothing else yet.
  videoId: how-much

- week: 1
  day: 2
  title:
    de: Wie viel ist genug?
    en: How much is enough?
  task:
    de: Vergleiche im Logbuch deine Menge von gestern mit deinem Tagesziel und rechne den Unterschied in Gläser um.
    en: Compare yesterday’s amount in the Logbook with your daily target, and work out the difference in glasses.
  videoId: how-much

- week: 1
  day: 3
  title:
    de: Kenne dein Glas
    en: Know your glass
  task:
    de: Miss dein Lieblingsglas, deine Tasse oder deine Flasche aus und trag beim nächsten Mal die genaue Menge ein.
    en: Measure your usual glass, mug or bottle, and log the exact amount the next time you use it.
  videoId: how-much

- week: 1
  day: 4
  title:
    de: Das erste Glas
    en: The first glass
  task:
    de: Stell ein Glas Wasser bereit, bevor du schlafen gehst, und trink es gleich nach dem Aufstehen.
    en: Put out a glass of water before you go to bed, and drink it as soon as you get up.
  videoId: habits

- week: 1
  day: 5
  title:
    de: Wasser in Reichweite
    en: Water within reach
  task:
    de: Füll zu Beginn deines Tages eine Flasche und stell sie dorthin, wo du sie immer wieder siehst.
    en: Fill a bottle at the start of your day and put it where you will keep seeing it.
  videoId: working-day

- week: 1
  day: 6
  title:
    de: Finde deine Durststrecke
    en: Find your dry spell
  task:
    de: Such im Logbuch die Tageszeit, zu der du am wenigsten trinkst, und plane dort ein Glas Wasser ein.
    en: Use the Logbook to find the time of day when you drink least, and plan a glass of water for it.
  videoId: how-much

- week: 1
  day: 7
  title:
    de: Deine erste Woche
    en: Your first week
  task:
    de: Öffne die Wochenansicht im Logbuch, such deinen besten Tag und überlege, was an diesem Tag anders war.
    en: Open the week view in the Logbook, find your best day and think about what was different about it.
  videoId: how-much

- week: 2
  day: 1
  title:
    de: Grün, Gelb, Rot
    en: Green, yellow, red
  task:
    de: Öffne die Detailseiten deiner drei häufigsten Getränke und schau nach, was jeweils über die Farbe entscheidet.
    en: Open the detail pages of your three most usual drinks and see what decides the colour of each.
  videoId: drink-classes

- week: 2
  day: 2
  title:
    de: Grün muss nicht fad sein
    en: Green need not be dull
  task:
    de: Probier heute ein grünes Getränk, das du sonst nicht trinkst, und trag es ein.
    en: Try a green drink that you do not usually have, and log it.
  videoId: drink-classes

- week: 2
  day: 3
  title:
    de: Zucker sichtbar machen
    en: Making sugar visible
  task:
    de: "Schau im Logbuch nach, wie viel Zucker du gestern getrunken hast, und teile die Gramm durch 3: So viele Würfel sind es."
    en: Look up yesterday’s sugar in the Logbook and divide the grams by 3 to see how many cubes that is.
  videoId: sugar

- week: 2
  day: 4
  title:
    de: Aus Saft wird Schorle
    en: From juice to spritzer
  task:
    de: Misch dir eine Schorle aus 1 Teil Saft und 3 Teilen Wasser und leg sie als eigenes Getränk an.
    en: Mix 1 part juice with 3 parts water, and save your spritzer as a custom drink.
  videoId: sugar

- week: 2
  day: 5
  title:
    de: Etiketten lesen
    en: Reading labels
  task:
    de: Nimm eine Flasche aus deinem Vorrat und lass die App aus dem Text des Etiketts ein eigenes Getränk anlegen.
    en: Take a bottle from your cupboard and let the app turn the text on its label into a custom drink.
  videoId: labels

- week: 2
  day: 6
  title:
    de: Light und Zero
    en: Diet and zero drinks
  task:
    de: "Mach heute ein Getränk weniger süß: mit halb so viel Zucker oder Süßstoff oder mit einem Schuss Wasser mehr."
    en: Make one drink less sweet today, with half the sugar or sweetener, or an extra splash of water.
  videoId: labels

- week: 2
  day: 7
  title:
    de: Dein größter Hebel
    en: Your biggest lever
  task:
    de: Schau im Logbuch nach deinem größten Hebel und such dir einen Tausch aus, den du nächste Woche ausprobierst.
    en: Find your biggest lever in the Logbook and choose one swap to try next week.
  videoId: drink-classes

- week: 3
  day: 1
  title:
    de: Koffein zusammenzählen
    en: Adding up caffeine
  task:
    de: Trag heute alle Getränke mit Koffein genau ein und vergleiche abends im Logbuch die Summe mit dem Richtwert.
    en: Log every drink with caffeine carefully today, then compare your total in the Logbook with the reference value.
  videoId: caffeine

- week: 3
  day: 2
  title:
    de: Die letzte Tasse
    en: The last cup
  task:
    de: Schau im Logbuch nach spätem Koffein und leg fest, ab wann du heute auf Koffeinfreies umsteigst.
    en: Check the Logbook for late caffeine, and decide when you will switch to caffeine-free drinks today.
  videoId: caffeine

- week: 3
  day: 3
  title:
    de: Am Schreibtisch
    en: At a desk
  task:
    de: Trink heute zu jedem Kaffee oder vor jedem Termin ein Glas Wasser und trag es mit einem Tippen ein.
    en: Have a glass of water with every coffee or before every meeting today, and log it with one tap.
  videoId: working-day

- week: 3
  day: 4
  title:
    de: Früh, spät, Nacht
    en: Earlies, lates and nights
  task:
    de: Plane für deine nächste Schicht oder deinen nächsten langen Tag drei Trinkpausen und pack die Getränke dafür ein.
    en: Plan three drink breaks for your next shift or long day, and pack the drinks for them.
  videoId: working-day

- week: 3
  day: 5
  title:
    de: Wenn du ins Schwitzen kommst
    en: When you work up a sweat
  task:
    de: Rechne aus, wie viel du für deinen nächsten anstrengenden Einsatz zusätzlich brauchst, und stell die Menge bereit.
    en: Work out how much extra you need for your next spell of hard work or sport, and get it ready.
  videoId: working-day

- week: 3
  day: 6
  title:
    de: Alkohol nüchtern betrachtet
    en: A sober look at alcohol
  task:
    de: Schau dir im Logbuch deine Wochensumme Alkohol an und such dir ein Getränk ohne Alkohol für den Feierabend aus.
    en: Look at your week’s alcohol total in the Logbook, and pick a drink without alcohol for after work.
  videoId: alcohol

- week: 3
  day: 7
  title:
    de: Dein Plan für den Arbeitstag
    en: Your working-day plan
  task:
    de: Schreib vier feste Trinkmomente für deinen Arbeitstag auf und leg den Zettel zu deiner Flasche.
    en: Write down four regular drinking moments for your working day, and keep the note with your bottle.
  videoId: working-day

- week: 4
  day: 1
  title:
    de: Wenn, dann
    en: If, then
  task:
    de: Formuliere einen Wenn-dann-Satz für ein Glas Wasser und setz ihn heute zum ersten Mal um.
    en: Write one if-then sentence for a glass of water, and act on it for the first time today.
  videoId: habits

- week: 4
  day: 2
  title:
    de: Mach es dir leicht
    en: Make it easy
  task:
    de: Stell ein grünes Getränk ganz nach vorn und setz Nachschub auf deine Einkaufsliste.
    en: Move a green drink to the front of your fridge or shelf, and put more on your shopping list.
  videoId: habits

- week: 4
  day: 3
  title:
    de: Freie Tage und unterwegs
    en: Days off and days out
  task:
    de: Vergleiche im Logbuch einen freien Tag mit einem Arbeitstag und such dir einen Anker, der an beiden funktioniert.
    en: Compare a day off with a working day in the Logbook, and choose an anchor that works on both.
  videoId: habits

- week: 4
  day: 4
  title:
    de: In guter Gesellschaft
    en: In good company
  task:
    de: Überleg dir für den nächsten Anlass dein erstes Getränk und einen freundlichen Satz, mit dem du ablehnst.
    en: Decide on your first drink for the next social occasion, and on a friendly way to say no thanks.
  videoId: alcohol

- week: 4
  day: 5
  title:
    de: Wenn es mal nicht klappt
    en: When a day goes differently
  task:
    de: "Leg dein Minimum für stressige Tage fest: eine kleine Trinkroutine, die du auch dann schaffst."
    en: "Decide on your minimum for stressful days: one small drinking routine that you can manage even then."
  videoId: habits

- week: 4
  day: 6
  title:
    de: Was sich verändert hat
    en: What has changed
  task:
    de: Vergleiche in der Vier-Wochen-Ansicht des Logbuchs Woche 1 mit der aktuellen Woche und benenne einen Fortschritt.
    en: In the Logbook’s four-week view, compare week 1 with the latest week and name one step forward.
  videoId: drink-classes

- week: 4
  day: 7
  title:
    de: So geht es weiter
    en: Where you go from here
  task:
    de: Wähle drei Gewohnheiten, die du behältst, und trag dir für in vier Wochen einen Rückblick in den Kalender ein.
    en: Choose three habits to keep, and put a date in your calendar to look back in four weeks.
  videoId: habits
