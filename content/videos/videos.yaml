# This content is model-written and has not been reviewed by an expert.
#
# The app shows each scene's caption below the video. Headline and picture are drawn into it:
# after changing them or the seconds, run `npm run videos -- [VIDEO_ID ...]`.
# A picture is a row of figures from scripts/videos/*Figures.js, each with an optional label after "=".

- id: how-much
  title:
    de: Wie viel soll ich trinken?
    en: How much should I drink?
  scenes:
    - seconds: 8
      picture: water, bottle, fruit-tea
      headline:
        de: Wie viel ist genug?
        en: How much is enough?
      caption:
        de: Dein Körper verliert ständig Wasser, beim Atmen, Schwitzen und auf der Toilette. Trinken füllt es wieder auf.
        en: Your body loses water all the time, through breath, sweat and urine. Drinking tops it up again.
    - seconds: 10
      picture: water, water, water, water, water, water
      headline:
        de: Rund 1,5 Liter am Tag
        en: About 1.5 litres a day
      caption:
        de: Die Deutsche Gesellschaft für Ernährung (DGE) empfiehlt Erwachsenen rund 1,5 Liter. Das sind sechs Gläser zu 250 ml.
        en: The German Nutrition Society (DGE) advises about 1.5 litres for adults. That is six glasses of 250 ml.
    - seconds: 8
      picture: last-sip, arrow, water
      headline:
        de: Unter 1 Liter ist zu wenig
        en: Under 1 litre is too little
      caption:
        de: Du liegst oft darunter? Dann fang mit einem Glas mehr am Tag an, am besten gleich morgens.
        en: Often below that? Start with one more glass a day, ideally first thing in the morning.
    - seconds: 11
      picture: water, plus, apple, plate
      headline:
        de: Essen liefert auch Wasser
        en: Food brings water too
      caption:
        de: Die EU-Behörde EFSA nennt 2,0 Liter für Frauen und 2,5 Liter für Männer. Darin ist das Wasser aus dem Essen schon enthalten.
        en: The European Food Safety Authority (EFSA) gives 2.0 litres for women and 2.5 for men. That already includes the water in food.
    - seconds: 9
      picture: helmet, bottle, bottle
      headline:
        de: Wer schwitzt, braucht mehr
        en: Sweating? Drink more
      caption:
        de: Bei schwerer Arbeit oder Sport kommen laut DGE 0,5 bis 1 Liter pro Stunde dazu.
        en: Hard work or sport adds 0.5 to 1 litre an hour, says the DGE.
    - seconds: 10
      picture: heart, water
      headline:
        de: Ärztlicher Rat geht vor
        en: Medical advice comes first
      caption:
        de: Bei Herz-, Nieren- oder Lebererkrankungen legt deine Ärztin oder dein Arzt die Trinkmenge fest.
        en: If you have heart, kidney or liver disease, your doctor sets the amount you drink.
    - seconds: 8
      picture: half-ring, arrow, full-ring
      headline:
        de: Glas für Glas ans Ziel
        en: One glass at a time
      caption:
        de: Trag jedes Getränk mit „+“ ein. Der Ring zeigt dir, wie viel bis zum Tagesziel noch fehlt.
        en: Log each drink with “+”. The ring shows how far you are from your daily target.

- id: working-day
  title:
    de: Trinken im Arbeitsalltag
    en: Staying topped up at work
  scenes:
    - seconds: 8
      picture: screen, moon, helmet
      headline:
        de: Trinken bei der Arbeit
        en: Water at work
      caption:
        de: "Ob Büro, Schicht oder Baustelle: Wer viel zu tun hat, vergisst das Trinken leicht. Ein Plan hilft."
        en: "Office, shift or building site: on a busy day it is easy to forget to drink. A plan helps."
    - seconds: 9
      picture: screen, bottle
      headline:
        de: "Im Büro: in Sichtweite"
        en: "At a desk: keep it in sight"
      caption:
        de: Stell die volle Flasche neben den Bildschirm, bevor du die erste Nachricht liest.
        en: Put a full bottle next to your screen before you read the first message.
    - seconds: 9
      picture: clock, arrow, water
      headline:
        de: Jede Pause ein Glas
        en: A glass at every break
      caption:
        de: Du darfst am Arbeitsplatz nicht trinken? Dann nutze die Zeit vor Arbeitsbeginn und jede Pause.
        en: No drinks allowed where you work? Use the time before you start, and every break.
    - seconds: 10
      picture: water, fruit-tea, moon
      headline:
        de: "In der Schicht: dein Takt"
        en: "On shifts: your own rhythm"
      caption:
        de: "Plane nach deinem Ablauf: ein Glas nach dem Aufstehen, eins zu Schichtbeginn und eins in jeder Pause."
        en: "Follow your own day: a glass when you get up, one as the shift starts and one at each break."
    - seconds: 9
      picture: coffee, arrow, fruit-tea
      headline:
        de: Kaffee früh, Kräutertee spät
        en: Coffee early, herbal tea late
      caption:
        de: Leg den Kaffee an den Anfang der Schicht. Kurz vor dem Zubettgehen kann Koffein den Schlaf stören.
        en: Have your coffee early in the shift. Close to bedtime, caffeine can disturb your sleep.
    - seconds: 10
      picture: helmet, sun, bottle
      headline:
        de: Wer anpackt, trinkt mehr
        en: "Hard work: more water"
      caption:
        de: Bei schwerer Arbeit kommen laut DGE 0,5 bis 1 Liter pro Stunde dazu. Hast du eine ärztliche Vorgabe, geht sie vor.
        en: The DGE adds 0.5 to 1 litre an hour for hard work. If your doctor has set an amount, that comes first.
    - seconds: 8
      picture: bottle=500 ml, bottle=500 ml, bottle=500 ml
      headline:
        de: Pack deinen Vorrat ein
        en: Pack your supply
      caption:
        de: Unterwegs zählt, was du dabeihast. Drei Flaschen zu 500 ml sind schon 1,5 Liter.
        en: On the road, you drink what you brought. Three bottles of 500 ml already make 1.5 litres.

- id: drink-classes
  title:
    de: "Grün, Gelb, Rot: die Getränkeampel"
    en: "Green, yellow, red: how drinks are rated"
  scenes:
    - seconds: 8
      picture: green, yellow, red
      headline:
        de: Grün, Gelb oder Rot?
        en: Green, yellow or red?
      caption:
        de: "Die App prüft bei jedem Getränk vier Dinge: Zucker, Koffein, Alkohol und Süßstoff."
        en: "The app checks four things in every drink: sugar, caffeine, alcohol and sweetener."
    - seconds: 8
      picture: green, water, fruit-tea
      headline:
        de: "Grün: nichts davon drin"
        en: "Green: none of the four"
      caption:
        de: Wasser und ungesüßter Kräuter- oder Früchtetee sind grün. Sie sind die besten Durstlöscher.
        en: Water and unsweetened herbal or fruit tea are green. They are the best drinks for thirst.
    - seconds: 11
      picture: yellow, spritzer, green-tea
      headline:
        de: "Gelb: ein wenig davon"
        en: "Yellow: a little"
      caption:
        de: "Gelb heißt: Süßstoff, bis 5 g Zucker oder bis 32 mg Koffein pro 100 ml. Auch grüner Tee ist deshalb gelb."
        en: Yellow means sweetener, up to 5 g of sugar or up to 32 mg of caffeine per 100 ml. So even green tea is yellow.
    - seconds: 10
      picture: red, lemonade, beer
      headline:
        de: "Rot: über der Grenze"
        en: "Red: over the line"
      caption:
        de: "Rot heißt: mehr als 5 g Zucker oder mehr als 32 mg Koffein pro 100 ml, oder Alkohol. Eines davon genügt."
        en: Red means more than 5 g of sugar or 32 mg of caffeine per 100 ml, or any alcohol. One of these is enough.
    - seconds: 10
      picture: coffee=45 mg, arrow, red
      headline:
        de: Auch Filterkaffee ist rot
        en: Filter coffee is red too
      caption:
        de: Er hat etwa 45 mg Koffein pro 100 ml. Rot ist kein Verbot, und zu deiner Trinkmenge zählt er trotzdem.
        en: It has about 45 mg of caffeine per 100 ml. Red is not a ban, and coffee still counts towards your amount.
    - seconds: 10
      picture: water, water, water, coffee, equals, score-75
      headline:
        de: Dein Qualitätswert
        en: Your quality score
      caption:
        de: Er ist der grüne Anteil deiner Trinkmenge. 750 ml Wasser und 250 ml Kaffee ergeben 75.
        en: It is the green share of what you drink. 750 ml of water and 250 ml of coffee score 75.
    - seconds: 8
      picture: lemonade, arrow, water
      headline:
        de: Ein Tausch reicht fürs Erste
        en: Start with one swap
      caption:
        de: Du brauchst keine 100. Auf der Detailseite eines Getränks findest du Ideen zum Tauschen.
        en: You do not need 100. A drink’s detail page gives you ideas for swaps.

- id: sugar
  title:
    de: Zucker im Glas
    en: Sugar in your glass
  scenes:
    - seconds: 8
      picture: lemonade, cubes-8, juice
      headline:
        de: Zucker im Glas
        en: Sugar in your glass
      caption:
        de: Gelösten Zucker sieht man nicht, und er ist schnell getrunken. Nachrechnen lohnt sich.
        en: You cannot see sugar once it has dissolved, and it goes down quickly. It pays to do the sum.
    - seconds: 11
      picture: cubes-17=50 g, arrow, cubes-8=25 g
      headline:
        de: Höchstens 50 g am Tag
        en: At most 50 g a day
      caption:
        de: So viel freien Zucker nennt die WHO als Obergrenze bei 2.000 kcal, für Essen und Trinken zusammen. Besser sind unter 25 g.
        en: That is the WHO’s limit for free sugar at 2,000 kcal, from food and drink together. Under 25 g is better.
    - seconds: 10
      picture: lemonade-bottle=500 ml, equals, cubes-17=50 g
      headline:
        de: Eine Flasche, rund 17 Würfel
        en: One bottle, about 17 cubes
      caption:
        de: Apfelsaft hat 10 g Zucker pro 100 ml, Limo ähnlich viel. In 500 ml sind das 50 g. Ein Würfel wiegt etwa 3 g.
        en: Apple juice has 10 g of sugar per 100 ml, much like a soft drink. That is 50 g in 500 ml. A cube weighs about 3 g.
    - seconds: 8
      picture: apple, arrow, juice
      headline:
        de: Saft zählt mit
        en: Juice counts too
      caption:
        de: Der Zucker im Saft gilt als freier Zucker, auch wenn keiner zugesetzt wurde.
        en: The sugar in juice counts as free sugar, even when none has been added.
    - seconds: 9
      picture: milk, arrow, yellow
      headline:
        de: Milch ist ein Sonderfall
        en: Milk is a special case
      caption:
        de: Der natürliche Zucker der Milch ist kein freier Zucker. Für Grün, Gelb oder Rot rechnet die App ihn trotzdem mit.
        en: Its own sugar is not free sugar. The app still counts it when deciding on green, yellow or red.
    - seconds: 10
      picture: juice, plus, water, water, water
      headline:
        de: 1 Teil Saft, 3 Teile Wasser
        en: 1 part juice, 3 parts water
      caption:
        de: So empfiehlt die DGE die Schorle. Im Glas ist dann nur noch ein Viertel des Zuckers von purem Saft.
        en: That is the spritzer the DGE recommends. A glass has only a quarter of the sugar of pure juice.
    - seconds: 8
      picture: cubes-2, arrow, cube, arrow, fruit-tea
      headline:
        de: Schritt für Schritt weniger
        en: Less, step by step
      caption:
        de: Nimm erst einen Würfel weniger oder einen Schuss mehr Wasser. Gib deinem Geschmack Zeit.
        en: Start with one cube fewer or a splash more water. Give your taste time to adjust.

- id: labels
  title:
    de: Etiketten lesen
    en: Reading labels
  scenes:
    - seconds: 8
      picture: lemonade-bottle, label, magnifier
      headline:
        de: Dreh die Flasche um
        en: Turn the bottle round
      caption:
        de: Vorn steht die Werbung. Was wirklich drin ist, verraten Nährwerttabelle und Zutatenliste.
        en: The front is advertising. The nutrition table and the ingredients tell you what is really inside.
    - seconds: 10
      picture: label=6 g, arrow, lemonade-bottle=30 g
      headline:
        de: Von 100 ml zur Flasche
        en: From 100 ml to the bottle
      caption:
        de: "Such die Zeile „davon Zucker“ und rechne hoch: Aus 6 g pro 100 ml werden in 500 ml schon 30 g."
        en: "Find the line “of which sugars” and scale it up: 6 g per 100 ml makes 30 g in 500 ml."
    - seconds: 10
      picture: lemonade, magnifier, cubes-2
      headline:
        de: Zuckerfrei oder zuckerarm?
        en: Sugar-free or low sugar?
      caption:
        de: In der EU heißt „zuckerfrei“ bis 0,5 g und „zuckerarm“ bis 2,5 g Zucker pro 100 ml.
        en: In the EU, “sugar-free” means up to 0.5 g and “low sugar” up to 2.5 g of sugar per 100 ml.
    - seconds: 10
      picture: sweetener=E 951, sweetener=E 955, arrow, yellow
      headline:
        de: Süßstoffe erkennen
        en: Spotting sweeteners
      caption:
        de: Sie stehen in der Zutatenliste, etwa Aspartam (E 951) oder Sucralose (E 955). Damit ist ein Getränk mindestens gelb.
        en: Look in the ingredients for names such as aspartame (E 951) or sucralose (E 955). They make a drink at least yellow.
    - seconds: 9
      picture: energy-drink, label
      headline:
        de: 0,032 % sind 32 mg
        en: 0.032% means 32 mg
      caption:
        de: Koffein steht manchmal in Prozent auf der Dose. 0,032 % bedeutet 32 mg pro 100 ml.
        en: Cans sometimes give caffeine as a percentage. 0.032% means 32 mg per 100 ml.
    - seconds: 9
      picture: beer, magnifier
      headline:
        de: Wirklich alkoholfrei?
        en: Really alcohol-free?
      caption:
        de: Alkoholfreies Bier darf bis zu 0,5 % vol enthalten. Liegt der Wert über null, zeigt die App Rot.
        en: In Germany, alcohol-free beer may hold up to 0.5% alcohol. Anything above zero is red in the app.
    - seconds: 9
      picture: label, arrow, green, yellow, red
      headline:
        de: Die App liest mit
        en: Let the app read along
      caption:
        de: Leg ein eigenes Getränk an und gib den Text vom Etikett ein. Prüf die Werte, bevor du speicherst.
        en: Create a custom drink and enter the text from the label. Check the values before you save.

- id: caffeine
  title:
    de: Koffein mit Augenmaß
    en: Getting caffeine right
  scenes:
    - seconds: 8
      picture: espresso, coffee, energy-drink
      headline:
        de: Koffein mit Augenmaß
        en: Getting caffeine right
      caption:
        de: Schwarzer Kaffee und ungesüßter Tee zählen zur Trinkmenge. Beim Koffein kommt es auf Menge und Zeitpunkt an.
        en: Plain coffee and tea count as fluid. With caffeine, what matters is how much and when.
    - seconds: 12
      picture: espresso=133, coffee=45, energy-drink=32, black-tea=23, cola=11
      headline:
        de: Milligramm pro 100 ml
        en: Milligrams per 100 ml
      caption:
        de: "Richtwerte der EU-Behörde EFSA: Espresso 133, Filterkaffee 45, Energydrink 32, schwarzer Tee 23 und Cola 11 mg."
        en: "Typical values from the EU authority EFSA: espresso 133, filter coffee 45, energy drink 32, black tea 23 and cola 11 mg."
    - seconds: 9
      picture: espresso=40 mg, coffee=90 mg
      headline:
        de: Die Tasse entscheidet
        en: The size of the cup matters
      caption:
        de: 30 ml Espresso haben etwa 40 mg Koffein. 200 ml Filterkaffee kommen auf etwa 90 mg.
        en: A 30 ml espresso has about 40 mg of caffeine. 200 ml of filter coffee comes to about 90 mg.
    - seconds: 11
      picture: coffee=90 mg, coffee=90 mg, coffee=90 mg, coffee=90 mg
      headline:
        de: Bis 400 mg am Tag
        en: Up to 400 mg a day
      caption:
        de: Das gilt laut EFSA für gesunde Erwachsene, davon bis 200 mg auf einmal. Vier solche Tassen liefern etwa 360 mg.
        en: That is EFSA’s figure for healthy adults, with up to 200 mg at once. Four such cups hold about 360 mg.
    - seconds: 8
      picture: heart, water, fruit-tea
      headline:
        de: Schwanger? Bis 200 mg
        en: Pregnant? Up to 200 mg
      caption:
        de: In Schwangerschaft und Stillzeit nennt die EFSA bis zu 200 mg am Tag, aus allen Quellen zusammen.
        en: In pregnancy and while breastfeeding, EFSA gives up to 200 mg a day, from all sources together.
    - seconds: 9
      picture: coffee, clock, moon
      headline:
        de: Koffein und Schlaf
        en: Caffeine and sleep
      caption:
        de: Schon 100 mg kurz vor dem Zubettgehen können den Schlaf stören. Probier aus, welcher Abstand dir guttut.
        en: As little as 100 mg close to bedtime can disturb sleep. Find out how long a gap suits you.
    - seconds: 8
      picture: coffee, arrow, fruit-tea
      headline:
        de: Tausch die letzte Tasse
        en: Swap your last cup
      caption:
        de: "Die Pause bleibt, nur das Getränk wechselt: zu entkoffeiniertem Kaffee, Kräuter- oder Früchtetee."
        en: "Keep the break and change the drink: to decaf, herbal tea or fruit tea."

- id: alcohol
  title:
    de: "Alkohol: am besten keinen"
    en: "Alcohol: none is best"
  scenes:
    - seconds: 8
      picture: beer, wine, arrow, water
      headline:
        de: Am besten keinen Alkohol
        en: No alcohol is best
      caption:
        de: Die Deutsche Gesellschaft für Ernährung (DGE) rät, keinen Alkohol zu trinken.
        en: The German Nutrition Society (DGE) advises drinking no alcohol.
    - seconds: 9
      picture: beer, wine, equals, red
      headline:
        de: Keine Menge ohne Risiko
        en: No amount is free of risk
      caption:
        de: Alkohol erhöht das Risiko für mehrere Krebsarten. In der App ist alles mit Alkohol rot.
        en: Alcohol raises the risk of several cancers. In the app, anything with alcohol is red.
    - seconds: 12
      picture: heart, water, fruit-tea
      headline:
        de: "Hier gilt: gar kein Alkohol"
        en: "For some: no alcohol at all"
      caption:
        de: Für Kinder und Jugendliche, in Schwangerschaft und Stillzeit, mit Medikamenten und bei Krankheiten, die Alkohol verschlimmert.
        en: For children and adolescents, in pregnancy and breastfeeding, with medication, and with an illness that alcohol makes worse.
    - seconds: 11
      picture: beer=20 g, wine=18 g
      headline:
        de: Wenn du trotzdem trinkst
        en: If you drink anyway
      caption:
        de: Meide große Mengen und jeden Rausch. Schon 500 ml Pils enthalten rund 20 g Alkohol, 200 ml Rotwein rund 18 g.
        en: Avoid large amounts and binges. 500 ml of pilsner already holds about 20 g of alcohol, and 200 ml of red wine about 18 g.
    - seconds: 12
      picture: short-bar=< 27 g, medium-bar=27–81 g, tall-bar=> 81 g
      headline:
        de: Mehr Alkohol, mehr Risiko
        en: More alcohol, more risk
      caption:
        de: Unter 27 g pro Woche ist das Risiko laut DGE gering, bis 81 g moderat, mehr ist riskant. Eine erlaubte Menge ist das nicht.
        en: The DGE rates under 27 g a week as low risk, up to 81 g as moderate risk and more as risky. This is not an allowance.
    - seconds: 8
      picture: spritzer, water, fruit-tea
      headline:
        de: Feierabend geht auch ohne
        en: Unwind without it
      caption:
        de: "Behalte dein Ritual und wechsle das Getränk: Saftschorle, Sprudel mit Minze oder Tee."
        en: "Keep your ritual and change the drink: a juice spritzer, sparkling water with mint, or tea."
    - seconds: 13
      picture: heart=0221 892031
      headline:
        de: Hol dir Unterstützung
        en: Help is there for you
      caption:
        de: Das Bundesinstitut BIÖG berät anonym unter 0221 892031. Trinkst du täglich viel, hör nur mit ärztlicher Begleitung auf.
        en: Germany’s public health institute BIÖG gives anonymous advice on 0221 892031. If you drink heavily every day, see a doctor before you stop.

- id: habits
  title:
    de: So wird Trinken zur Gewohnheit
    en: Making it a habit
  scenes:
    - seconds: 8
      picture: clock, water, full-ring
      headline:
        de: Vom Vorsatz zur Routine
        en: From intention to routine
      caption:
        de: Gute Vorsätze gehen im Alltag leicht unter. Eine Gewohnheit läuft auch an vollen Tagen weiter.
        en: Good intentions get lost in daily life. A habit keeps going even on busy days.
    - seconds: 9
      picture: plate, arrow, water
      headline:
        de: Such dir einen Anker
        en: Find an anchor
      caption:
        de: "Häng das Trinken an etwas, das du ohnehin tust: Wenn ich mich zum Essen setze, trinke ich ein Glas Wasser."
        en: "Tie drinking to something you do anyway: when I sit down to eat, I drink a glass of water."
    - seconds: 8
      picture: water=250 ml
      headline:
        de: Fang klein an
        en: Start small
      caption:
        de: Ein Glas mehr am Tag genügt für den Anfang. In einer Woche sind das schon 1,75 Liter.
        en: One more glass a day is enough to begin with. Over a week, that makes 1.75 litres.
    - seconds: 8
      picture: bottle, screen
      headline:
        de: Mach es dir leicht
        en: Make it easy
      caption:
        de: Was in Reichweite steht, wird getrunken. Füll die Flasche gleich wieder auf, wenn sie leer ist.
        en: What is within reach gets drunk. Refill your bottle as soon as it is empty.
    - seconds: 9
      picture: lemonade, arrow, spritzer, arrow, water
      headline:
        de: Tauschen statt verbieten
        en: Swap rather than ban
      caption:
        de: Ändere ein Getränk nach dem anderen. Der beste Tausch ist der, der dir auch nächste Woche noch schmeckt.
        en: Change one drink at a time. The best swap is one you will still enjoy next week.
    - seconds: 9
      picture: week-with-gap
      headline:
        de: Eine Lücke ist kein Drama
        en: One gap is no disaster
      caption:
        de: Ist die Serie gerissen, bleibt alles Gelernte. Mach einfach mit dem nächsten Glas weiter.
        en: If your streak ends, you keep all you have learnt. Just carry on with the next glass.
    - seconds: 9
      picture: full-week
      headline:
        de: Schau einmal pro Woche hin
        en: Look back once a week
      caption:
        de: Das Logbuch zeigt, was schon klappt und wo dein größter Hebel liegt. Nimm dir eine Sache vor.
        en: The Logbook shows what already works and where your biggest lever is. Pick one thing to try.
