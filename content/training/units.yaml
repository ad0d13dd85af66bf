# Each unit's text is in week<week>-day<day>.de.md and .en.md beside this file.
# An app of release 1.0 shows no tool, figure or note, so a task must make sense without them.

- week: 1
  day: 1
  title:
    de: Erst einmal hinschauen
    en: Start by noticing
  task:
    de: Trag heute jedes Getränk ein, auch den Kaffee zwischendurch. Ändere sonst noch nichts.
    en: Log every drink today, even that quick coffee. Change nothing else yet.
  tool: log
  figure: amountToday
  videoId: how-much

- week: 1
  day: 2
  title:
    de: Wie viel ist genug?
    en: How much is enough?
  task:
    de: Schau dir deine Menge von gestern an. Fehlte etwas zum Tagesziel, trink heute ein Glas Wasser mehr.
    en: Look at yesterday’s amount. If it was short of your target, have one more glass of water today.
  tool: logbookYesterday
  figure: amountYesterday
  videoId: how-much

- week: 1
  day: 3
  title:
    de: Kenne dein Glas
    en: Know your glass
  task:
    de: Miss dein Lieblingsglas, deine Tasse oder deine Flasche aus und trag ab jetzt genau diese Menge ein.
    en: Measure your usual glass, mug or bottle, and log that exact amount from now on.
  tool: glass
  figure: usualAmount
  videoId: how-much

- week: 1
  day: 4
  title:
    de: Das erste Glas
    en: The first glass
  task:
    de: Plane ein Glas Wasser gleich nach dem Aufstehen ein. Stell es bereit, bevor du schlafen gehst.
    en: Plan a glass of water for when you get up. Put it out before you go to bed.
  tool: moment
  figure: firstDrink
  videoId: habits

- week: 1
  day: 5
  title:
    de: Wasser in Reichweite
    en: Water within reach
  task:
    de: Füll eine Flasche und stell sie dorthin, wo du sie immer wieder siehst. Trag sie ein, wenn sie leer ist.
    en: Fill a bottle and put it where you will keep seeing it. Log it when it is empty.
  tool: log
  figure: amountToday
  videoId: working-day

- week: 1
  day: 6
  title:
    de: Finde deine Durststrecke
    en: Find your dry spell
  task:
    de: Plane ein Glas Wasser für die Zeit ein, in der du am längsten nichts trinkst.
    en: Plan a glass of water for the time when you go longest without a drink.
  tool: proposedPlan
  figure: drySpell
  videoId: how-much

- week: 1
  day: 7
  title:
    de: Deine erste Woche
    en: Your first week
  task:
    de: "Denk an deinen besten Tag dieser Woche zurück: Was hat dir da geholfen?"
    en: "Think back to your best day this week: what helped?"
  tool: logbookWeek
  figure: bestDay
  note:
    de: Was mir geholfen hat
    en: What helped me
  videoId: how-much

- week: 2
  day: 1
  title:
    de: Grün, Gelb, Rot
    en: Green, yellow, red
  task:
    de: "Schau dir deine drei häufigsten Getränke an: Was entscheidet jeweils über die Farbe?"
    en: "Look at your three most usual drinks: what decides the colour of each?"
  tool: compare
  figure: usualDrinks
  videoId: drink-classes

- week: 2
  day: 2
  title:
    de: Grün muss nicht fad sein
    en: Green need not be dull
  task:
    de: Probier heute ein grünes Getränk, das du sonst nicht trinkst, und trag es ein.
    en: Try a green drink that you do not usually have, and log it.
  tool: log
  figure: score
  videoId: drink-classes

- week: 2
  day: 3
  title:
    de: Zucker sichtbar machen
    en: Making sugar visible
  task:
    de: Schau dir an, wie viel Zucker du gestern getrunken hast. Ersetze heute ein süßes Glas durch Wasser.
    en: See how much sugar you drank yesterday. Have water in place of one sweet drink today.
  tool: sugarToday
  figure: sugarYesterday
  videoId: sugar

- week: 2
  day: 4
  title:
    de: Aus Saft wird Schorle
    en: From juice to spritzer
  task:
    de: Misch dir eine Schorle aus 1 Teil Saft und 3 Teilen Wasser und leg sie als eigenes Getränk an.
    en: Mix 1 part juice with 3 parts water, and save your spritzer as a custom drink.
  tool: mix
  figure: sugarSource
  videoId: sugar

- week: 2
  day: 5
  title:
    de: Etiketten lesen
    en: Reading labels
  task:
    de: Nimm eine Flasche aus deinem Vorrat und lass die App den Text des Etiketts auslesen.
    en: Take a bottle from your cupboard and let the app read the text of its label.
  tool: labelReader
  videoId: labels

- week: 2
  day: 6
  title:
    de: Light und Zero
    en: Diet and zero drinks
  task:
    de: "Mach heute ein Getränk weniger süß: mit weniger Zucker oder Süßstoff oder mit einem Schuss Wasser."
    en: Make one drink less sweet today, with less sugar or sweetener, or a splash of water.
  tool: compare
  figure: sweetDrinks
  videoId: labels

- week: 2
  day: 7
  title:
    de: Dein größter Hebel
    en: Your biggest lever
  task:
    de: Such dir für deinen größten Hebel einen Tausch aus und probier ihn eine Woche lang.
    en: Choose a swap for your biggest lever, and try it for a week.
  tool: swap
  figure: lever
  videoId: drink-classes

- week: 3
  day: 1
  title:
    de: Koffein zusammenzählen
    en: Adding up caffeine
  task:
    de: Trag heute alles mit Koffein genau ein, auch Cola und Tee. Die App zählt für dich zusammen.
    en: Log everything with caffeine carefully today, cola and tea included. The app adds it up for you.
  tool: caffeineToday
  figure: caffeineToday
  videoId: caffeine

- week: 3
  day: 2
  title:
    de: Die letzte Tasse
    en: The last cup
  task:
    de: Leg deine Schlafenszeit fest und bleib heute in den Stunden davor bei Koffeinfreiem.
    en: Settle on your bedtime, and keep to caffeine-free drinks in the hours before it today.
  tool: myDay
  figure: lateCaffeine
  videoId: caffeine

- week: 3
  day: 3
  title:
    de: Am Schreibtisch
    en: At a desk
  task:
    de: "Mach ein Glas Wasser zum festen Begleiter: zu jedem Kaffee oder vor jedem Termin."
    en: "Make a glass of water a fixture: with every coffee or before every meeting."
  tool: moment
  figure: amountToday
  videoId: working-day

- week: 3
  day: 4
  title:
    de: Früh, spät, Nacht
    en: Earlies, lates and nights
  task:
    de: Stell dich auf deine nächste Schicht oder deinen nächsten langen Tag ein und pack Getränke für drei Pausen.
    en: Get set for your next shift or long day, and pack drinks for three breaks.
  tool: myDay
  figure: drySpell
  videoId: working-day

- week: 3
  day: 5
  title:
    de: Wenn du ins Schwitzen kommst
    en: When you work up a sweat
  task:
    de: Stell für eine Stunde Sport oder schwere Arbeit 0,5 bis 1 Liter Wasser bereit. Eine ärztliche Vorgabe geht vor.
    en: Put out 0.5 to 1 litre of water for an hour of sport or hard work. A doctor’s limit comes first.
  tool: log
  figure: amountToday
  videoId: working-day

- week: 3
  day: 6
  title:
    de: Alkohol nüchtern betrachtet
    en: A sober look at alcohol
  task:
    de: Such dir ein Getränk ohne Alkohol aus, auf das du dich am Feierabend freust.
    en: Pick a drink without alcohol that you would look forward to after work.
  tool: logbookWeek
  figure: alcoholWeek
  note:
    de: Mein Getränk für den Feierabend
    en: My drink for after work
  videoId: alcohol

- week: 3
  day: 7
  title:
    de: Dein Plan für den Arbeitstag
    en: Your working-day plan
  task:
    de: "Leg vier feste Trinkmomente für deinen Arbeitstag fest: wann, was und wie viel."
    en: "Settle on four regular drinking moments for your working day: when, what and how much."
  tool: plan
  figure: drySpell
  videoId: working-day

- week: 4
  day: 1
  title:
    de: Wenn, dann
    en: If, then
  task:
    de: Knüpf ein Glas Wasser an etwas, das du ohnehin tust, und probier dein Wenn-dann heute aus.
    en: Tie a glass of water to something that you do anyway, and try your if-then today.
  tool: moment
  videoId: habits

- week: 4
  day: 2
  title:
    de: Mach es dir leicht
    en: Make it easy
  task:
    de: Stell ein grünes Getränk ganz nach vorn und nimm dir für die nächsten sieben Tage eine Sache vor.
    en: Move a green drink to the front of your fridge or shelf, and set yourself one aim for the next seven days.
  tool: challenges
  figure: score
  videoId: habits

- week: 4
  day: 3
  title:
    de: Freie Tage und unterwegs
    en: Days off and days out
  task:
    de: Plane ein Glas zu einem Anker ein, den es an Arbeitstagen und an freien Tagen gibt.
    en: Plan a glass for an anchor that comes up on working days and on days off.
  tool: moment
  figure: weekend
  videoId: habits

- week: 4
  day: 4
  title:
    de: In guter Gesellschaft
    en: In good company
  task:
    de: Überleg dir für den nächsten Anlass dein erstes Getränk und einen freundlichen Satz, mit dem du ablehnst.
    en: Decide on your first drink for the next social occasion, and on a friendly way to say no thanks.
  note:
    de: Mein erstes Getränk und mein Satz
    en: My first drink and my line
  videoId: alcohol

- week: 4
  day: 5
  title:
    de: Wenn es mal nicht klappt
    en: When a day goes differently
  task:
    de: "Leg dein Minimum für stressige Tage fest: eine kleine Trinkroutine, die du auch dann schaffst."
    en: "Decide on your minimum for stressful days: one small drinking routine that you can manage even then."
  tool: reminders
  figure: daysMet
  note:
    de: Mein Minimum
    en: My minimum
  videoId: habits

- week: 4
  day: 6
  title:
    de: Was sich verändert hat
    en: What has changed
  task:
    de: Schau dir an, was sich seit Woche 1 verändert hat. Welcher Fortschritt freut dich am meisten?
    en: See what has changed since week 1. Which step forward pleases you most?
  tool: logbookFourWeeks
  figure: change
  note:
    de: Mein Fortschritt
    en: My step forward
  videoId: drink-classes

- week: 4
  day: 7
  title:
    de: So geht es weiter
    en: Where you go from here
  task:
    de: "Wähle drei Gewohnheiten, die du behältst: für die Menge, für die Qualität und für schwierige Tage."
    en: "Choose three habits to keep: for the amount, for quality and for difficult days."
  tool: challenges
  figure: daysMet
  note:
    de: Meine drei Gewohnheiten
    en: My three habits
  videoId: habits
