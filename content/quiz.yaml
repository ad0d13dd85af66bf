# This content is model-written and has not been reviewed by an expert.
#
# A tip explains its question's answer and is also sent alone as the day's push message.
# Keep it understandable without the question, and within 180 characters.
# tipAlsoAnswers names other questions that the tip gives away. The daily quiz does not ask them on its day.

- id: daily-amount
  level: 1
  text:
    de: Wie viel sollten Erwachsene laut Deutscher Gesellschaft für Ernährung (DGE) am Tag ungefähr trinken?
    en: About how much does the German Nutrition Society (DGE) advise adults to drink a day?
  options:
    - de: 0,8 Liter
      en: 0.8 litres
    - de: 1,5 Liter
      en: 1.5 litres
      correct: true
    - de: 2,5 Liter
      en: 2.5 litres
    - de: 3,5 Liter
      en: 3.5 litres
  tip:
    de: Rund 1,5 Liter am Tag empfiehlt die Deutsche Gesellschaft für Ernährung Erwachsenen. Weniger als ein Liter ist zu wenig.
    en: The German Nutrition Society advises adults to drink about 1.5 litres a day. Less than one litre is too little.

- id: best-for-thirst
  level: 1
  text:
    de: Welches Getränk eignet sich am besten als Durstlöscher für jeden Tag?
    en: Which drink is best for everyday thirst?
  options:
    - de: Orangensaft
      en: Orange juice
    - de: Fettarme Milch
      en: Low-fat milk
    - de: Pfirsich-Eistee
      en: Peach iced tea
    - de: Mineralwasser
      en: Mineral water
      correct: true
  tip:
    de: Wasser ist der beste Durstlöscher, ob still oder mit Sprudel. Es kommt ganz ohne Zucker, Koffein und Alkohol aus.
    en: Water is the best drink for thirst, still or sparkling. It has no sugar, caffeine or alcohol at all.

- id: six-glasses
  level: 1
  text:
    de: Wie viele Gläser zu 250 ml ergeben 1,5 Liter?
    en: How many 250 ml glasses make 1.5 litres?
  options:
    - de: Vier
      en: Four
    - de: Fünf
      en: Five
    - de: Sechs
      en: Six
      correct: true
    - de: Acht
      en: Eight
  tip:
    de: Sechs Gläser zu 250 ml ergeben 1,5 Liter. Trink eins zu jeder der drei Mahlzeiten, und die Hälfte ist geschafft.
    en: Six glasses of 250 ml make 1.5 litres. Have one with each of three meals and you are halfway there.
  tipAlsoAnswers: [daily-amount]

- id: caffeine-free-tea
  level: 1
  text:
    de: Welcher Tee enthält kein Koffein?
    en: Which tea has no caffeine?
  options:
    - de: Früchtetee
      en: Fruit tea
      correct: true
    - de: Grüner Tee
      en: Green tea
    - de: Schwarzer Tee
      en: Black tea
  tip:
    de: Reiner Früchtetee enthält kein Koffein, grüner und schwarzer Tee schon. Ungesüßt passt er zu jeder Tageszeit, warm oder kalt.
    en: Pure fruit tea has no caffeine, unlike green and black tea. Unsweetened, it suits any time of day, hot or cold.
  tipAlsoAnswers: [green-tea-class]

- id: coffee-counts
  level: 1
  text:
    de: Zählt schwarzer Kaffee zur Trinkmenge?
    en: Does black coffee count towards your fluid intake?
  options:
    - de: Nein, er wird davon abgezogen
      en: No, it is taken off the total
    - de: Nur ohne Koffein
      en: Only if it is decaf
    - de: Ja, genau wie Tee
      en: Yes, just as tea does
      correct: true
  tip:
    de: Schwarzer Kaffee und ungesüßter Tee zählen zur Trinkmenge. Wegen des Koffeins bleibt Wasser für den Durst die erste Wahl.
    en: Plain coffee and tea count towards your fluid intake. Because of the caffeine, water is still the first choice for thirst.
  tipAlsoAnswers: [best-for-thirst, coffee-class, dge-not-counted]

- id: within-reach
  level: 1
  text:
    de: Du vergisst bei der Arbeit oft das Trinken. Was hilft am ehesten?
    en: You often forget to drink at work. What is most likely to help?
  options:
    - de: Wasser bereitstellen
      en: Keeping water in sight
      correct: true
    - de: Abends alles nachholen
      en: Catching up in the evening
    - de: Auf starken Durst warten
      en: Waiting for real thirst
  tip:
    de: Stell dein Wasser dorthin, wo du es siehst. Eine volle Flasche in Reichweite erinnert dich ganz nebenbei ans Trinken.
    en: Put your water where you can see it. A full bottle within reach reminds you to drink without any effort.

- id: spread-out
  level: 1
  text:
    de: Wie verteilst du deine Getränke am besten?
    en: What is the best way to time your drinks?
  options:
    - de: Fast alles gleich am Morgen
      en: Nearly all first thing in the morning
    - de: Das meiste nach Feierabend
      en: Most of them after work
    - de: Alles zur Hauptmahlzeit
      en: All with your main meal
    - de: Über den ganzen Tag
      en: Spread through the day
      correct: true
  tip:
    de: Verteil deine Getränke über den Tag. So entstehen keine langen Durststrecken, und du musst vor dem Schlafen nichts nachholen.
    en: Spread your drinks through the day. You avoid long dry spells and have nothing to catch up on at bedtime.
  tipAlsoAnswers: [within-reach, missed-day]

- id: need-more
  level: 1
  text:
    de: Wann braucht dein Körper deutlich mehr Flüssigkeit?
    en: When does your body need a good deal more fluid?
  options:
    - de: Bei langer Bildschirmarbeit
      en: During long hours at a screen
    - de: Bei schwerer Gartenarbeit
      en: During heavy gardening
      correct: true
    - de: Bei einer langen Bahnfahrt
      en: During a long train journey
  tip:
    de: Wer körperlich schwer arbeitet oder Sport treibt, schwitzt und braucht mehr Wasser. Pack die zusätzliche Flasche schon vorher ein.
    en: Hard physical work and sport make you sweat, so you need more water. Pack the extra bottle before you set off.

- id: green-class
  level: 1
  text:
    de: Welches Getränk ist in der App grün?
    en: Which drink is green in the app?
  options:
    - de: Frisch gepresster Orangensaft
      en: Freshly squeezed orange juice
    - de: Pfefferminztee ohne Zucker
      en: Unsweetened peppermint tea
      correct: true
    - de: Cola ohne Zucker
      en: Sugar-free cola
  tip:
    de: Grün sind Getränke ohne Zucker, Koffein, Alkohol und Süßstoff. Neben Wasser gehört auch ungesüßter Pfefferminztee dazu.
    en: Green drinks have no sugar, caffeine, alcohol or sweetener. Besides water, that includes unsweetened peppermint tea.
  tipAlsoAnswers: [best-for-thirst, green-tea-class]

- id: missed-day
  level: 1
  text:
    de: Gestern hast du dein Tagesziel verpasst. Was ist heute sinnvoll?
    en: You missed your daily target yesterday. What makes sense today?
  options:
    - de: Die doppelte Menge trinken
      en: Drinking twice as much
    - de: Das Tagesziel erhöhen
      en: Raising your daily target
    - de: Wie gewohnt weitermachen
      en: Carrying on as usual
      correct: true
    - de: Das Training neu beginnen
      en: Restarting the training
  tip:
    de: Das Tagesziel einmal verpasst? Du musst nichts doppelt nachholen. Mach einfach mit dem nächsten Glas weiter.
    en: Missed your daily target once? There is no need to drink double. Simply carry on with the next glass.

- id: spritzer-ratio
  level: 2
  text:
    de: Wie mischst du eine Saftschorle nach Empfehlung der DGE?
    en: How does the DGE recommend mixing a juice spritzer?
  options:
    - de: 3 Teile Saft, 1 Teil Wasser
      en: 3 parts juice, 1 part water
    - de: 1 Teil Saft, 1 Teil Wasser
      en: 1 part juice, 1 part water
    - de: 2 Teile Saft, 3 Teile Wasser
      en: 2 parts juice, 3 parts water
    - de: 1 Teil Saft, 3 Teile Wasser
      en: 1 part juice, 3 parts water
      correct: true
  tip:
    de: Misch Schorle aus einem Teil Saft und drei Teilen Wasser. So hat dein Glas nur ein Viertel des Zuckers von purem Saft.
    en: Mix one part juice with three parts water. Your glass then has only a quarter of the sugar of pure juice.
  tipAlsoAnswers: [best-swap-for-score]

- id: sugar-cube
  level: 2
  text:
    de: Wie viel wiegt ein Zuckerwürfel ungefähr?
    en: Roughly how much does a sugar cube weigh?
  options:
    - de: 1 g
      en: 1 g
    - de: 3 g
      en: 3 g
      correct: true
    - de: 7 g
      en: 7 g
    - de: 10 g
      en: 10 g
  tip:
    de: "Ein Zuckerwürfel wiegt etwa 3 g. Teil den Zucker in deinem Getränk durch drei, und du hast ein Bild: 30 g sind rund zehn Würfel."
    en: "A sugar cube weighs about 3 g. Divide the sugar in your drink by three to picture it: 30 g is about ten cubes."

- id: no-added-sugar
  level: 2
  text:
    de: Auf dem Apfelsaft steht „ohne Zuckerzusatz“. Was heißt das?
    en: An apple juice says “no added sugar”. What does that mean?
  options:
    - de: Er enthält den Zucker der Äpfel
      en: It has the apples’ own sugar
      correct: true
    - de: Er enthält so gut wie keinen Zucker
      en: It has next to no sugar in it
    - de: Er ist mit Süßstoff gesüßt
      en: It is made with sweetener
  tip:
    de: Auch Saft „ohne Zuckerzusatz“ enthält den Zucker der Früchte. Die WHO zählt ihn zum freien Zucker, genau wie den in Limonade.
    en: Juice with “no added sugar” still has the fruit’s own sugar. The WHO counts it as free sugar, just like the sugar in soft drinks.
  tipAlsoAnswers: [not-free-sugar, best-swap-for-score]

- id: caffeine-per-day
  level: 2
  text:
    de: Bis zu wie viel Koffein am Tag nennt die EU-Behörde EFSA für gesunde Erwachsene?
    en: Up to how much caffeine a day does the EU authority EFSA give for healthy adults?
  options:
    - de: 100 mg
      en: 100 mg
    - de: 250 mg
      en: 250 mg
    - de: 400 mg
      en: 400 mg
      correct: true
    - de: 800 mg
      en: 800 mg
  tip:
    de: Bis zu 400 mg Koffein am Tag nennt die EU-Behörde EFSA für gesunde Erwachsene. Vier Tassen Filterkaffee zu 200 ml haben etwa 360 mg.
    en: The EU authority EFSA gives up to 400 mg of caffeine a day for healthy adults. Four 200 ml cups of filter coffee hold about 360 mg.
  tipAlsoAnswers: [caffeine-pregnancy]

- id: alcohol-no-safe-amount
  level: 2
  text:
    de: Welche Menge Alkohol ist laut DGE frei von Risiko?
    en: How much alcohol is free of risk, according to the DGE?
  options:
    - de: Gar kein Alkohol
      en: No alcohol at all
      correct: true
    - de: Ein Glas im Monat
      en: One glass a month
    - de: Ein Glas pro Woche
      en: One glass a week
    - de: Ein Glas am Tag
      en: One glass a day
  tip:
    de: Die Deutsche Gesellschaft für Ernährung rät, keinen Alkohol zu trinken. Keine Menge ist frei von Risiko, und er erhöht das Risiko für mehrere Krebsarten.
    en: The German Nutrition Society advises drinking no alcohol. No amount is free of risk, and it raises the risk of several cancers.

- id: score-meaning
  level: 2
  text:
    de: Was zeigt dein Qualitätswert?
    en: What does your quality score show?
  options:
    - de: Wie nah du deinem Tagesziel bist
      en: How close you are to your daily target
    - de: Wie viele Sorten du trinkst
      en: How varied your drinks are
    - de: Wie viel Zucker du gespart hast
      en: How much sugar you have saved
    - de: Wie groß dein grüner Anteil ist
      en: How big your share of green is
      correct: true
  tip:
    de: Dein Qualitätswert ist der grüne Anteil deiner Trinkmenge. Ist die Hälfte Wasser und der Rest gelb oder rot, liegt er bei 50.
    en: Your quality score is the green share of what you drink. If half is water and the rest is yellow or red, you score 50.
  tipAlsoAnswers: [score-sum, period-score]

- id: green-tea-class
  level: 2
  text:
    de: Welche Farbe hat ungesüßter grüner Tee in der App?
    en: What colour is unsweetened green tea in the app?
  options:
    - de: Grün
      en: Green
    - de: Gelb
      en: Yellow
      correct: true
    - de: Rot
      en: Red
  tip:
    de: Grüner Tee ist in der App gelb, denn er enthält etwa 12 mg Koffein pro 100 ml. Grün sind ungesüßte Tees ohne Koffein, etwa Rooibos.
    en: Green tea is yellow in the app, as it has about 12 mg of caffeine per 100 ml. Unsweetened teas with no caffeine, such as rooibos, are green.
  tipAlsoAnswers: [caffeine-free-tea, green-class]

- id: doctor-sets-target
  level: 2
  text:
    de: Wer sollte die Trinkmenge ärztlich festlegen lassen?
    en: Who should have a doctor set the amount they drink?
  options:
    - de: Menschen im Schichtdienst
      en: People who work in shifts
    - de: Menschen, die vegan leben
      en: People on a vegan diet
    - de: Menschen mit Herzschwäche
      en: People with heart failure
      correct: true
  tip:
    de: Bei Herzschwäche, fortgeschrittener Nierenerkrankung, Dialyse oder Lebererkrankung gilt kein allgemeines Ziel. Die Trinkmenge wird ärztlich festgelegt.
    en: With heart failure, advanced kidney disease, dialysis or liver disease, no general target applies. A doctor sets the amount to drink.

- id: if-then-plan
  level: 2
  text:
    de: Welcher Vorsatz wird am ehesten zur Gewohnheit?
    en: Which intention is most likely to become a habit?
  options:
    - de: „Zum Mittagessen trinke ich Wasser.“
      en: “I will have water with my lunch.”
      correct: true
    - de: „Ab jetzt trinke ich viel gesünder.“
      en: “I will drink more healthily from now on.”
    - de: „Ich denke einfach öfter ans Trinken.“
      en: “I will think about drinking more.”
  tip:
    de: Knüpf ein Glas Wasser an einen festen Moment, etwa ans Mittagessen. So ein Anker erinnert dich zuverlässiger als ein guter Vorsatz.
    en: Tie a glass of water to a fixed moment, such as lunch. An anchor like that is a better reminder than a good intention.

- id: night-shift-coffee
  level: 2
  text:
    de: Du willst nach der Nachtschicht gut schlafen. Wann passt Kaffee am besten?
    en: You want to sleep well after a night shift. When is the best time for coffee?
  options:
    - de: Auf dem Heimweg
      en: On the way home
    - de: Kurz vor der Übergabe
      en: Just before the final handover
    - de: In der letzten Pause
      en: At your last break
    - de: Zu Schichtbeginn
      en: As the shift begins
      correct: true
  tip:
    de: Trink Kaffee in der Nachtschicht lieber am Anfang. Kurz vor dem Zubettgehen kann Koffein den Schlaf stören, auch morgens um sieben.
    en: On a night shift, have your coffee early on. Close to bedtime, caffeine can disturb sleep, even at seven in the morning.

- id: free-sugar-limit
  level: 3
  text:
    de: Wie viel freien Zucker am Tag nennt die WHO bei 2.000 kcal als Obergrenze?
    en: What is the WHO’s daily upper limit for free sugar at 2,000 kcal?
  options:
    - de: 10 g
      en: 10 g
    - de: 35 g
      en: 35 g
    - de: 50 g
      en: 50 g
      correct: true
    - de: 90 g
      en: 90 g
  tip:
    de: Höchstens 50 g freien Zucker am Tag empfiehlt die WHO bei 2.000 kcal, für Essen und Trinken zusammen. Besser sind weniger als 25 g.
    en: The WHO advises at most 50 g of free sugar a day at 2,000 kcal, from food and drink together. Under 25 g is better.

- id: sugar-in-bottle
  level: 3
  text:
    de: Eistee hat 6,4 g Zucker pro 100 ml. Wie viel steckt in 500 ml?
    en: Iced tea has 6.4 g of sugar per 100 ml. How much is in 500 ml?
  options:
    - de: 6 g
      en: 6 g
    - de: 13 g
      en: 13 g
    - de: 19 g
      en: 19 g
    - de: 32 g
      en: 32 g
      correct: true
  tip:
    de: "Das Etikett nennt Zucker pro 100 ml. Für den halben Liter Eistee rechnest du mal fünf: Aus 6,4 g werden 32 g, also fast elf Würfel."
    en: "Labels give sugar per 100 ml. For half a litre of iced tea, multiply by five: 6.4 g becomes 32 g, or nearly eleven cubes."
  tipAlsoAnswers: [sugar-cube]

- id: most-caffeine-per-100
  level: 3
  text:
    de: Welches Getränk hat pro 100 ml am meisten Koffein?
    en: Which drink has the most caffeine per 100 ml?
  options:
    - de: Filterkaffee
      en: Filter coffee
      correct: true
    - de: Energydrink
      en: Energy drink
    - de: Schwarzer Tee
      en: Black tea
    - de: Cola
      en: Cola
  tip:
    de: Filterkaffee hat mit etwa 45 mg pro 100 ml mehr Koffein als ein Energydrink mit 32 mg. Schwarzer Tee liegt bei etwa 23 mg, Cola bei 11 mg.
    en: At about 45 mg per 100 ml, filter coffee has more caffeine than an energy drink at 32 mg. Black tea has about 23 mg and cola 11 mg.
  tipAlsoAnswers: [caffeine-free-tea, coffee-class, caffeine-day-sum]

- id: hard-work-extra
  level: 3
  text:
    de: Wie viel solltest du bei schwerer Arbeit laut DGE zusätzlich trinken?
    en: How much extra does the DGE advise drinking during hard work?
  options:
    - de: 0,1 bis 0,2 Liter pro Stunde
      en: 0.1 to 0.2 litres an hour
    - de: 0,5 bis 1 Liter pro Stunde
      en: 0.5 to 1 litre an hour
      correct: true
    - de: 0,5 bis 1 Liter pro Woche
      en: 0.5 to 1 litre a week
    - de: 2 bis 3 Liter pro Stunde
      en: 2 to 3 litres an hour
  tip:
    de: Bei schwerer Arbeit oder Sport brauchst du 0,5 bis 1 Liter pro Stunde zusätzlich. Trink in kleineren Portionen statt alles auf einmal.
    en: Hard work or sport calls for an extra 0.5 to 1 litre an hour. Drink it in smaller amounts rather than all at once.
  tipAlsoAnswers: [need-more, spread-out]

- id: coffee-class
  level: 3
  text:
    de: Warum ist schwarzer Filterkaffee in der App rot?
    en: Why is black filter coffee red in the app?
  options:
    - de: Er zählt nicht zur Trinkmenge
      en: It does not count towards your amount
    - de: Er enthält zu viele Röststoffe und Säuren
      en: It has too many acids from roasting
    - de: Sein Koffein liegt über der Grenze
      en: Its caffeine is over the threshold
      correct: true
  tip:
    de: Filterkaffee ist in der App rot, weil er mit etwa 45 mg Koffein pro 100 ml über der Grenze von 32 mg liegt. Ein Verbot ist das nicht.
    en: Filter coffee is red in the app because its 45 mg or so of caffeine per 100 ml is above the 32 mg threshold. That is not a ban.
  tipAlsoAnswers: [most-caffeine-per-100, zero-energy-class]

- id: alcohol-free-beer
  level: 3
  text:
    de: Wie viel Alkohol darf „alkoholfreies“ Bier in Deutschland enthalten?
    en: How much alcohol may “alcohol-free” beer contain in Germany?
  options:
    - de: Bis 0,05 % vol
      en: Up to 0.05%
    - de: Bis 0,1 % vol
      en: Up to 0.1%
    - de: Bis 0,5 % vol
      en: Up to 0.5%
      correct: true
    - de: Bis 1,2 % vol
      en: Up to 1.2%
  tip:
    de: „Alkoholfreies“ Bier darf bis zu 0,5 % vol Alkohol enthalten. Achte auf „0,0“, erst recht in Schwangerschaft und Stillzeit oder wenn du Medikamente nimmst.
    en: In Germany, “alcohol-free” beer may hold up to 0.5% alcohol. Look for “0.0”, above all if you are pregnant, breastfeeding or on medication.

- id: score-sum
  level: 3
  text:
    de: Du trinkst 1.200 ml Wasser und 400 ml schwarzen Tee. Wie hoch ist dein Qualitätswert?
    en: You drink 1,200 ml of water and 400 ml of black tea. What is your quality score?
  options:
    - de: "67"
      en: "67"
    - de: "75"
      en: "75"
      correct: true
    - de: "88"
      en: "88"
    - de: "100"
      en: "100"
  tip:
    de: Für den Qualitätswert zählt nur Grün. 1.200 ml Wasser und 400 ml schwarzer Tee ergeben 75, denn drei Viertel der Menge sind grün.
    en: Only green counts towards your quality score. 1,200 ml of water and 400 ml of black tea score 75, as three quarters of it is green.
  tipAlsoAnswers: [score-meaning, period-score]

- id: caffeine-pregnancy
  level: 3
  text:
    de: Bis zu wie viel Koffein am Tag nennt die EFSA für Schwangerschaft und Stillzeit?
    en: Up to how much caffeine a day does EFSA give for pregnancy and breastfeeding?
  options:
    - de: 200 mg
      en: 200 mg
      correct: true
    - de: 300 mg
      en: 300 mg
    - de: 400 mg
      en: 400 mg
  tip:
    de: In Schwangerschaft und Stillzeit nennt die EU-Behörde EFSA bis zu 200 mg Koffein am Tag. Tee, Cola und Energydrinks zählen mit.
    en: In pregnancy and while breastfeeding, the EU authority EFSA gives up to 200 mg of caffeine a day. Tea, cola and energy drinks count too.

- id: not-free-sugar
  level: 3
  text:
    de: Welcher Zucker zählt nicht als freier Zucker?
    en: Which sugar does not count as free sugar?
  options:
    - de: Der Honig im Kräutertee
      en: The honey in herbal tea
    - de: Der Zucker in frischem Saft
      en: The sugar in freshly made juice
    - de: Der Sirup im Milchkaffee
      en: The syrup in a latte
    - de: Der Zucker in purer Milch
      en: The sugar in plain milk
      correct: true
  tip:
    de: Der natürliche Zucker der Milch ist kein freier Zucker. Honig, Sirup und der Zucker im Saft zählen dagegen mit.
    en: The natural sugar in milk is not free sugar. Honey, syrup and the sugar in juice all count, though.
  tipAlsoAnswers: [no-added-sugar]

- id: standard-glass
  level: 3
  text:
    de: Wie viel reinen Alkohol enthält ein Standardglas?
    en: How much pure alcohol is in a standard glass in Germany?
  options:
    - de: 10 bis 12 g
      en: 10 to 12 g
      correct: true
    - de: 18 bis 20 g
      en: 18 to 20 g
    - de: 25 bis 27 g
      en: 25 to 27 g
    - de: 38 bis 40 g
      en: 38 to 40 g
  tip:
    de: "Ein Standardglas enthält 10 bis 12 g Alkohol, ein halber Liter Pils rund 20 g. Es ist ein Maß und keine Empfehlung: Am besten trinkst du keinen Alkohol."
    en: "A standard glass holds 10 to 12 g of alcohol, and half a litre of pilsner about 20 g. It is a measure, not a recommendation: it is best to drink no alcohol."
  tipAlsoAnswers: [alcohol-no-safe-amount, alcohol-week-sum]

- id: low-sugar-claim
  level: 4
  text:
    de: Wie viel Zucker pro 100 ml darf ein „zuckerarmes“ Getränk in der EU höchstens haben?
    en: What is the most sugar per 100 ml that a “low sugar” drink may have in the EU?
  options:
    - de: 0,5 g
      en: 0.5 g
    - de: 1,5 g
      en: 1.5 g
    - de: 2,5 g
      en: 2.5 g
      correct: true
    - de: 5,0 g
      en: 5.0 g
  tip:
    de: „Zuckerarm“ heißt bei Getränken bis zu 2,5 g Zucker pro 100 ml, „zuckerfrei“ bis zu 0,5 g. In einem Liter können trotz „zuckerarm“ also 25 g stecken.
    en: For drinks, “low sugar” means up to 2.5 g per 100 ml and “sugar-free” up to 0.5 g. So a litre of a low-sugar drink can hold 25 g.

- id: exactly-five-grams
  level: 4
  text:
    de: Eine Schorle hat genau 5 g Zucker pro 100 ml und weder Koffein noch Alkohol. Welche Farbe bekommt sie?
    en: A spritzer has exactly 5 g of sugar per 100 ml and no caffeine or alcohol. What colour is it?
  options:
    - de: Grün
      en: Green
    - de: Gelb
      en: Yellow
      correct: true
    - de: Rot
      en: Red
  tip:
    de: Genau 5 g Zucker pro 100 ml sind in der App noch gelb, erst darüber wird es rot. Liegt deine Schorle knapp über der Grenze, hilft ein Schuss Wasser.
    en: Exactly 5 g of sugar per 100 ml is still yellow in the app; red starts above that. If your spritzer is just over the line, a splash of water helps.
  tipAlsoAnswers: [dilute-to-yellow]

- id: espresso-or-filter
  level: 4
  text:
    de: "Was enthält mehr Koffein: 30 ml Espresso oder 200 ml Filterkaffee?"
    en: "Which has more caffeine: 30 ml of espresso or 200 ml of filter coffee?"
  options:
    - de: Der Espresso, etwa doppelt so viel
      en: The espresso, about twice as much
    - de: Der Espresso, etwa dreimal so viel
      en: The espresso, about three times as much
    - de: Beide enthalten ungefähr gleich viel
      en: They both have roughly the same
    - de: Der Kaffee, gut doppelt so viel
      en: The filter coffee, over twice as much
      correct: true
  tip:
    de: "Espresso ist stärker, aber klein: 30 ml haben etwa 40 mg Koffein. Eine Tasse Filterkaffee mit 200 ml kommt auf etwa 90 mg."
    en: "Espresso is stronger, but small: 30 ml has about 40 mg of caffeine. A 200 ml cup of filter coffee comes to about 90 mg."

- id: alcohol-low-risk
  level: 4
  text:
    de: Die DGE rät, keinen Alkohol zu trinken. Bei welcher Menge nennt sie das Risiko gering, wenn jemand trotzdem trinkt?
    en: The DGE advises drinking no alcohol. If someone drinks anyway, at what amount does it call the risk low?
  options:
    - de: Unter 27 g pro Woche
      en: Under 27 g a week
      correct: true
    - de: Unter 81 g pro Woche
      en: Under 81 g a week
    - de: Unter 12 g pro Tag
      en: Under 12 g a day
    - de: Unter 24 g pro Tag
      en: Under 24 g a day
  tip:
    de: Am besten trinkst du keinen Alkohol. Wenn doch, meide große Mengen und jeden Rausch. Unter 27 g pro Woche ist das Risiko gering, aber nicht null.
    en: It is best to drink no alcohol. If you do, avoid large amounts and binges. Under 27 g a week the risk is low, but not zero.
  tipAlsoAnswers: [alcohol-no-safe-amount]

- id: total-water
  level: 4
  text:
    de: Die EFSA nennt 2,0 Liter Wasser am Tag für Frauen und 2,5 Liter für Männer. Warum ist das mehr als die 1,5 Liter der DGE?
    en: EFSA gives 2.0 litres of water a day for women and 2.5 for men. Why is that more than the DGE’s 1.5 litres?
  options:
    - de: Sie rechnet eine Stunde Sport mit
      en: It allows for an hour of sport
    - de: Sie zählt Wasser im Essen mit
      en: It includes the water in food
      correct: true
    - de: Sie geht von heißem Wetter aus
      en: It assumes hot weather
    - de: Sie zieht Kaffee und Tee ab
      en: It leaves out coffee and tea
  tip:
    de: "2,0 Liter für Frauen, 2,5 für Männer: Diese Werte der EU-Behörde EFSA schließen das Wasser im Essen ein. Obst, Gemüse und Suppe helfen also mit."
    en: "2.0 litres for women and 2.5 for men: these figures from the EU authority EFSA include the water in food. So fruit, vegetables and soup all help."

- id: caffeine-percent
  level: 4
  text:
    de: Auf einer Dose steht „Koffein 0,032 %“. Wie viel ist das pro 100 ml?
    en: A can says “caffeine 0.032%”. How much is that per 100 ml?
  options:
    - de: 0,32 mg
      en: 0.32 mg
    - de: 3,2 mg
      en: 3.2 mg
    - de: 32 mg
      en: 32 mg
      correct: true
    - de: 320 mg
      en: 320 mg
  tip:
    de: „Koffein 0,032 %“ auf der Dose bedeutet 32 mg pro 100 ml. In 250 ml stecken dann 80 mg, in 500 ml schon 160 mg.
    en: “Caffeine 0.032%” on a can means 32 mg per 100 ml. That makes 80 mg in 250 ml, and 160 mg in 500 ml.

- id: spot-the-sweetener
  level: 4
  text:
    de: Welche dieser Zutaten ist ein Süßstoff?
    en: Which of these ingredients is a sugar-free sweetener?
  options:
    - de: Saccharose
      en: Sucrose
    - de: Kaliumsorbat
      en: Potassium sorbate
    - de: Ascorbinsäure
      en: Ascorbic acid
    - de: Sucralose
      en: Sucralose
      correct: true
  tip:
    de: Sucralose (E 955) ist ein Süßstoff, Saccharose dagegen gewöhnlicher Zucker. Auch Kaliumsorbat und Ascorbinsäure sind keine Süßstoffe.
    en: Sucralose (E 955) is a sweetener, while sucrose is ordinary sugar. Potassium sorbate and ascorbic acid are not sweeteners either.

- id: who-sweeteners
  level: 4
  text:
    de: Was sagt die WHO seit 2023 über Süßstoffe?
    en: What has the WHO said about sweeteners since 2023?
  options:
    - de: Sie rät nicht dazu, um das Gewicht zu kontrollieren
      en: It does not advise them for weight control
      correct: true
    - de: Sie stuft sie schon in kleinen Mengen als giftig ein
      en: It rates them as toxic even in small amounts
    - de: Sie empfiehlt sie allen, die abnehmen möchten
      en: It recommends them for losing weight
  tip:
    de: Die WHO empfiehlt Süßstoffe nicht zur Gewichtskontrolle. Das ist kein Urteil über ihre Giftigkeit und gilt nicht für Menschen mit Diabetes.
    en: The WHO does not advise sweeteners for weight control. That is no ruling on toxicity, and it does not cover people with diabetes.

- id: caffeine-bedtime
  level: 4
  text:
    de: Koffein kurz vor dem Zubettgehen kann den Schlaf stören. Welche Menge nennt die EFSA dafür?
    en: Caffeine close to bedtime can disturb sleep. What amount does EFSA name for this?
  options:
    - de: 10 mg
      en: 10 mg
    - de: 100 mg
      en: 100 mg
      correct: true
    - de: 250 mg
      en: 250 mg
    - de: 400 mg
      en: 400 mg
  tip:
    de: Schon 100 mg Koffein kurz vor dem Zubettgehen können den Schlaf stören. Ein Becher mit 250 ml Filterkaffee liegt knapp darüber.
    en: As little as 100 mg of caffeine close to bedtime can disturb sleep. A 250 ml mug of filter coffee is just above that.
  tipAlsoAnswers: [night-shift-coffee]

- id: dge-not-counted
  level: 4
  text:
    de: Was zählt die DGE nicht als Getränk zur empfohlenen Trinkmenge?
    en: Which of these does the DGE not count as a drink towards the daily amount?
  options:
    - de: Schwarzen Kaffee
      en: Black coffee
    - de: Grünen Tee
      en: Green tea
    - de: Dünne Saftschorle
      en: Diluted juice
    - de: Fettarme Milch
      en: Low-fat milk
      correct: true
  tip:
    de: Milch und Alkoholisches zählt die Deutsche Gesellschaft für Ernährung nicht zur Trinkmenge. Der Ring in der App zeigt trotzdem alles, was du einträgst.
    en: The German Nutrition Society does not count milk or alcohol towards the daily amount. The ring in the app still shows everything you log.

- id: wine-grams
  level: 5
  text:
    de: Wie viel reiner Alkohol steckt in 200 ml Rotwein mit 11,6 % vol?
    en: How much pure alcohol is in 200 ml of red wine at 11.6%?
  options:
    - de: Rund 12 g
      en: About 12 g
    - de: Rund 18 g
      en: About 18 g
      correct: true
    - de: Rund 23 g
      en: About 23 g
    - de: Rund 30 g
      en: About 30 g
  tip:
    de: "200 ml Rotwein mit 11,6 % vol enthalten gut 23 ml Alkohol, das sind rund 18 g. Auch für Wein gilt: Keine Menge ist frei von Risiko."
    en: "200 ml of red wine at 11.6% holds just over 23 ml of alcohol, or about 18 g. Wine is no exception: no amount is free of risk."
  tipAlsoAnswers: [alcohol-no-safe-amount]

- id: caffeine-day-sum
  level: 5
  text:
    de: Du trinkst 600 ml Filterkaffee, 250 ml Energydrink und 500 ml Cola. Wie viel Koffein ist das ungefähr?
    en: You drink 600 ml of filter coffee, 250 ml of energy drink and 500 ml of cola. Roughly how much caffeine is that?
  options:
    - de: 205 mg
      en: 205 mg
    - de: 305 mg
      en: 305 mg
    - de: 405 mg
      en: 405 mg
      correct: true
    - de: 605 mg
      en: 605 mg
  tip:
    de: "Koffein summiert sich: 600 ml Filterkaffee (270 mg), 250 ml Energydrink (80 mg) und 500 ml Cola (55 mg) liegen mit 405 mg knapp über dem Tagesrichtwert."
    en: "Caffeine adds up: 600 ml of filter coffee (270 mg), 250 ml of energy drink (80 mg) and 500 ml of cola (55 mg) make 405 mg, just over the daily guide."
  tipAlsoAnswers: [caffeine-per-day, most-caffeine-per-100]

- id: zero-energy-class
  level: 5
  text:
    de: Ein Energydrink hat keinen Zucker, aber Süßstoff und genau 32 mg Koffein pro 100 ml. Wie stuft die App ihn ein?
    en: An energy drink has no sugar, but it has sweetener and exactly 32 mg of caffeine per 100 ml. How does the app rate it?
  options:
    - de: Gelb, denn kein Wert ist rot
      en: Yellow, as no value is red
      correct: true
    - de: Rot, denn zweimal Gelb ergibt Rot
      en: Red, as two yellows make a red
    - de: Rot, denn 32 mg sind zu viel
      en: Red, as 32 mg is too much
    - de: Grün, denn er ist zuckerfrei
      en: Green, as it has no sugar
  tip:
    de: Ein zuckerfreier Energydrink mit Süßstoff und genau 32 mg Koffein pro 100 ml ist in der App gelb. Auch zwei gelbe Werte ergeben kein Rot.
    en: A sugar-free energy drink with sweetener and exactly 32 mg of caffeine per 100 ml is yellow in the app. Two yellow values do not make a red.
  tipAlsoAnswers: [green-class, coffee-class]

- id: caffeine-warning
  level: 5
  text:
    de: Ab welchem Koffeingehalt pro 100 ml braucht ein Erfrischungsgetränk in der EU einen Warnhinweis?
    en: Above what caffeine level per 100 ml must a soft drink carry a warning in the EU?
  options:
    - de: Über 5 mg
      en: Above 5 mg
    - de: Über 11 mg
      en: Above 11 mg
    - de: Über 15 mg
      en: Above 15 mg
      correct: true
    - de: Über 32 mg
      en: Above 32 mg
  tip:
    de: "Über 15 mg Koffein pro 100 ml muss ein Getränk in der EU warnen: nicht für Kinder, Schwangere und Stillende. Kaffee und Tee brauchen den Hinweis nicht."
    en: "In the EU, a drink with over 15 mg of caffeine per 100 ml needs a warning: not for children, or in pregnancy and breastfeeding. Coffee and tea are exempt."

- id: period-score
  level: 5
  text:
    de: Am Montag trinkst du 1.000 ml, alles grün. Am Dienstag 3.000 ml, davon 1.000 ml grün. Welchen Qualitätswert haben beide Tage zusammen?
    en: On Monday you drink 1,000 ml, all green. On Tuesday you drink 3,000 ml, of which 1,000 ml is green. What is the score for both days together?
  options:
    - de: "33"
      en: "33"
    - de: "50"
      en: "50"
      correct: true
    - de: "67"
      en: "67"
    - de: "75"
      en: "75"
  tip:
    de: Der Qualitätswert mehrerer Tage ist die ganze grüne Menge geteilt durch die Gesamtmenge. 2.000 ml Grün von 4.000 ml ergeben 50.
    en: The quality score for several days is all the green you drank divided by the total. 2,000 ml of green out of 4,000 ml scores 50.
  tipAlsoAnswers: [score-meaning, score-sum]

- id: dilute-to-yellow
  level: 5
  text:
    de: Apfelsaft hat 10 g Zucker pro 100 ml. Wie viel Wasser brauchst du mindestens, damit aus 200 ml Saft ein gelbes Getränk wird?
    en: Apple juice has 10 g of sugar per 100 ml. What is the least water that turns 200 ml of it into a yellow drink?
  options:
    - de: 50 ml
      en: 50 ml
    - de: 100 ml
      en: 100 ml
    - de: 150 ml
      en: 150 ml
    - de: 200 ml
      en: 200 ml
      correct: true
  tip:
    de: Apfelsaft hat 10 g Zucker pro 100 ml. Mit ebenso viel Wasser sind es 5 g, also gerade noch Gelb. Jeder weitere Schuss Wasser macht die Schorle leichter.
    en: Apple juice has 10 g of sugar per 100 ml. With the same amount of water it has 5 g, which is just yellow. Each further splash of water makes it lighter.
  tipAlsoAnswers: [no-added-sugar, exactly-five-grams]

- id: alcohol-week-sum
  level: 5
  text:
    de: Jemand trinkt pro Woche dreimal 500 ml Bier mit 5 % vol. Wo liegt das nach der Einteilung der DGE?
    en: Someone has three 500 ml beers at 5% a week. Where is that on the DGE’s scale?
  options:
    - de: Rund 25 g, geringes Risiko
      en: About 25 g, low risk
    - de: Rund 36 g, moderates Risiko
      en: About 36 g, moderate risk
    - de: Rund 59 g, moderates Risiko
      en: About 59 g, moderate risk
      correct: true
    - de: Rund 95 g, riskanter Bereich
      en: About 95 g, in the risky range
  tip:
    de: Drei halbe Liter Bier mit 5 % vol enthalten rund 59 g Alkohol. Bei 27 bis 81 g pro Woche ist das Risiko schon moderat. Am besten trinkst du keinen Alkohol.
    en: Three half-litres of 5% beer hold about 59 g of alcohol. From 27 to 81 g a week, the risk is already moderate. It is best to drink no alcohol.
  tipAlsoAnswers: [alcohol-no-safe-amount, alcohol-low-risk]

- id: breastfeeding-extra
  level: 5
  text:
    de: Wie viel Wasser am Tag kommt laut EFSA in der Stillzeit dazu?
    en: How much extra water a day does EFSA give for breastfeeding?
  options:
    - de: 150 ml
      en: 150 ml
    - de: 300 ml
      en: 300 ml
    - de: 500 ml
      en: 500 ml
    - de: 700 ml
      en: 700 ml
      correct: true
  tip:
    de: In der Stillzeit kommen laut der EU-Behörde EFSA täglich 700 ml Wasser dazu, in der Schwangerschaft 300 ml. Ein Glas am Stillplatz hilft beim Drandenken.
    en: The EU authority EFSA adds 700 ml of water a day for breastfeeding, and 300 ml in pregnancy. A glass within reach at each feed is a good reminder.

- id: best-swap-for-score
  level: 5
  text:
    de: Du trinkst täglich Wasser, 500 ml Cola und 200 ml grünen Tee. Welcher Tausch bringt deiner Gesundheit am meisten?
    en: Each day you drink water, 500 ml of cola and 200 ml of green tea. Which swap does most for your health?
  options:
    - de: Dünne Saftschorle statt Cola
      en: Well-diluted juice instead of cola
      correct: true
    - de: Apfelsaft statt Cola
      en: Apple juice instead of cola
    - de: Rooibos statt grünem Tee
      en: Rooibos instead of green tea
    - de: Sprudel statt stillem Wasser
      en: Sparkling instead of still water
  tip:
    de: Tausch zuerst das Getränk, das dir den meisten Zucker bringt. 500 ml dünne Apfelschorle statt Cola sparen 41 g, purer Apfelsaft spart fast nichts.
    en: First swap the drink that brings you the most sugar. 500 ml of well-diluted apple juice instead of cola saves 41 g; neat juice saves next to nothing.
  tipAlsoAnswers: [no-added-sugar]

- id: most-sugar-per-serving
  level: 5
  text:
    de: Welche Portion enthält insgesamt am meisten Zucker? Die Gramm gelten jeweils pro 100 ml.
    en: Which serving has the most sugar in total? The grams are per 100 ml.
  options:
    - de: 200 ml Apfelsaft mit 10 g
      en: 200 ml of apple juice at 10 g
    - de: 750 ml Sportgetränk mit 4,3 g
      en: 750 ml of sports drink at 4.3 g
      correct: true
    - de: 250 ml Energydrink mit 10,7 g
      en: 250 ml of energy drink at 10.7 g
    - de: 330 ml Orangenlimonade mit 8,6 g
      en: 330 ml of fizzy orange at 8.6 g
  tip:
    de: "Auch Gelb kann viel Zucker liefern: 750 ml Sportgetränk mit 4,3 g pro 100 ml ergeben rund 32 g. Ein roter Energydrink hat in 250 ml rund 27 g."
    en: "Yellow can bring a lot of sugar too: 750 ml of sports drink at 4.3 g per 100 ml makes about 32 g. A red energy drink has about 27 g in 250 ml."
