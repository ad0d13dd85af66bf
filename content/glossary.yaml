# The drinking A-Z. This content is model-written and has not been reviewed by an expert.
#
# Entries are in the order of their German terms. Each has:
#   id          lower-case English with hyphens, unique
#   term        the keyword, unique in each language
#   aliases     other words that people search for, in either language
#   body        about 40-80 words of Markdown; the lines under ">-" are joined, and two blank lines start a paragraph
#   relatedIds  the ids of 2-4 other entries

- id: alcohol
  term: { de: Alkohol, en: Alcohol }
  aliases: [Ethanol, alkoholische Getränke, booze, Sucht, Suchtberatung, Rausch, addiction, binge drinking]
  body:
    de: >-
      Die DGE rät, **keinen Alkohol zu trinken**. Keine Menge ist frei von Risiko, und Alkohol erhöht das
      Risiko für mehrere Krebsarten. Gar kein Alkohol gilt für Kinder und Jugendliche, in Schwangerschaft und
      Stillzeit, bei der Einnahme von Medikamenten und bei Krankheiten, die er verschlimmert.


      Wer trotzdem trinkt, sollte große Mengen und jeden Rausch meiden. Unter 27 g pro Woche ist das Risiko
      gering, von 27 bis 81 g moderat, mehr ist riskant. Eine erlaubte Menge ist das nicht.


      Fällt dir der Verzicht schwer, berät dich das Bundesinstitut für Öffentliche Gesundheit (BIÖG) anonym
      unter [0221 892031](tel:+49221892031). Trinkst du täglich viel, hör nur mit ärztlicher Begleitung auf.
    en: >-
      The German Nutrition Society (DGE) advises **drinking no alcohol**. No amount is free of risk, and
      alcohol raises the risk of several cancers. It is none at all for children and adolescents, in pregnancy
      and while breastfeeding, with medication, and with an illness that alcohol makes worse.


      Those who drink anyway should avoid large amounts and binges. Under 27 g a week the risk is low, from 27
      to 81 g it is moderate, and more is risky. This is not an allowance.


      If going without is hard, Germany's Federal Institute of Public Health (BIÖG) gives anonymous advice on
      [0221 892031](tel:+49221892031). If you drink heavily every day, stop only with a doctor's support.
  relatedIds: [standard-glass, abv, alcohol-free-beer, saying-no]

- id: alcohol-free-beer
  term: { de: Alkoholfreies Bier, en: Alcohol-free beer }
  aliases: [alkoholfrei, Restalkohol, Nullnull, non-alcoholic beer]
  body:
    de: >-
      „Alkoholfrei“ heißt nicht immer null: Solches Bier darf bis zu 0,5 % vol enthalten. Weil in der App
      jeder Alkohol zu Rot führt, ist auch eine Sorte mit 0,3 % vol rot, obwohl sie viel weniger enthält als
      normales Bier. Bei 0,0 % vol entscheidet der Zucker, meist ergibt das Gelb. Achte auf „0,0“, erst recht
      in Schwangerschaft und Stillzeit oder wenn du Medikamente nimmst.
    en: >-
      "Alcohol-free" does not always mean zero: in Germany such beer may hold up to 0.5% alcohol. As any
      alcohol means red in the app, a 0.3% beer is red too, although it has far less than ordinary beer. At
      0.0%, sugar decides the class, which usually gives yellow. Look for "0.0", above all if you are
      pregnant, breastfeeding or on medication.
  relatedIds: [beer, abv, red, after-work-drink]

- id: older-age
  term: { de: Älterwerden, en: Ageing }
  aliases: [Alter, Senioren, Angehörige, elderly, older people]
  body:
    de: >-
      Mit den Jahren lässt das Durstgefühl oft nach, obwohl der Körper weiterhin Wasser braucht. Feste
      Gewohnheiten werden dann wichtiger als das Bauchgefühl. Bewährt hat sich eine Kanne, die morgens
      gefüllt wird und gut sichtbar auf dem Tisch steht. Das hilft auch Angehörigen, um die du dich
      kümmerst. Wer krank ist oder regelmäßig Medikamente nimmt, bespricht die Menge am besten in der
      Arztpraxis.
    en: >-
      The sense of thirst often fades over the years, although the body still needs water. Fixed habits then
      become more useful than going by feel. A jug that is filled each morning and left in plain sight works
      well, also for relatives you look after. Where there is illness or regular medication, check the
      amount with a doctor.
  relatedIds: [thirst, anchor, fluid-restriction]

- id: anchor
  term: { de: Anker, en: Anchor }
  aliases: [Auslöser, Trinkanker, Erinnerung, cue, trigger, reminder, Moment]
  body:
    de: >-
      Ein Anker ist etwas, das du ohnehin jeden Tag tust und an das du das Trinken hängst: Zähne putzen, den
      Rechner starten, die Arbeitsschuhe anziehen. Anders als ein Wecker meldet er sich genau dann, wenn es
      passt. Such dir zunächst einen einzigen aus, stell dort ein Glas bereit und leg ihn unter „Mein Plan“
      als Moment an. Läuft er von selbst, nimm den nächsten dazu.
    en: >-
      An anchor is something you do every day anyway, to which you attach a drink: brushing your teeth,
      starting the computer, lacing your work boots. Unlike an alarm, it comes round just when the moment
      suits. Pick a single one to begin with, leave a glass there, and add it to My plan as a moment. Once it
      runs by itself, add another.
  relatedIds: [habit, if-then-plan, morning-glass]

- id: fluid-restriction
  term: { de: Ärztliche Trinkvorgabe, en: Fluid restriction }
  aliases: [Herzschwäche, Herzinsuffizienz, Dialyse, Leber, Medikamente, heart failure, dialysis, liver, medicines]
  body:
    de: >-
      Bei Herzschwäche, fortgeschrittener Nierenerkrankung, Dialyse oder einer Lebererkrankung gibt es keine
      allgemeine Trinkempfehlung. Was anderen guttut, kann dann zu viel sein. Deine Menge legt deine Ärztin
      oder dein Arzt fest, und diese Vorgabe geht jedem Tipp in der App vor. Das Tagesziel ist als
      Mindestmenge gedacht und warnt nicht vor einer Obergrenze. Schalte unter „Mein Plan“ „Trinkmenge
      ärztlich begrenzt“ ein, dann regt dich die App nicht mehr zum Trinken an.
    en: >-
      With heart failure, advanced kidney disease, dialysis or liver disease, there is no general advice on
      how much to drink. What suits others may be too much. Your doctor sets the amount, and that comes before
      every tip in this app. The daily target is meant as a minimum and does not warn you of an upper limit.
      Switch on "My doctor limits my fluids" in My plan, and the app stops urging you to drink.
  relatedIds: [daily-target, kidneys, expert-chat]

- id: aspartame
  term: { de: Aspartam, en: Aspartame }
  aliases: [E 951, E951, E 962, Phenylalanin, phenylalanine]
  body:
    de: >-
      Aspartam ist ein Süßstoff, der in vielen Light-Getränken steckt. Auf dem Etikett steht er mit Namen
      oder als E 951; auch E 962 enthält ihn. Der Hinweis auf Phenylalanin richtet sich an Menschen mit der
      Stoffwechselerkrankung Phenylketonurie, für die ihre ärztlichen Vorgaben gelten. Findest du Aspartam
      in der Zutatenliste, gib beim eigenen Getränk Süßungsmittel an: Es ist dann mindestens gelb.
    en: >-
      Aspartame is a sweetener found in many diet drinks. Labels give it by name or as E 951, and E 962
      contains it too. The note about phenylalanine is for people with the metabolic condition
      phenylketonuria, who follow their doctor's advice. If you spot aspartame among the ingredients, mark
      your custom drink as containing sweetener. It is then at least yellow.
  relatedIds: [sweeteners, e-numbers, zero-drinks]

- id: meetings
  term: { de: Besprechungen, en: Meetings }
  aliases: [Konferenz, Videokonferenz, Sitzung, video call]
  body:
    de: >-
      In Besprechungen trinkt man, was auf dem Tisch steht, und das ist oft Kaffee. Folgt ein Termin auf den
      nächsten, vergehen leicht Stunden ohne Wasser. Dabei sind Termine ideale Erinnerungen, denn sie stehen
      schon im Kalender. Nimm in jeden Termin ein volles Glas mit. Wenn du einlädst, stell Wasser für alle
      hin und mach ein paar Minuten früher Schluss.
    en: >-
      In meetings people drink whatever is on the table, and that is often coffee. When they run back to
      back, hours can pass without water. Yet meetings make ideal reminders, since they are already in your
      calendar. Take a full glass into each one. If you are the host, put out water for everyone and finish
      a few minutes early.
  relatedIds: [desk-work, anchor, team]

- id: beer
  term: { de: Bier, en: Beer }
  aliases: [Pils, Weizen, Helles, Radler, lager, shandy]
  body:
    de: >-
      Bier fühlt sich wie ein Durstlöscher an, doch ein halber Liter mit 5 % vol enthält knapp 20 g Alkohol.
      Auch Radler ist rot: Es hat weniger Alkohol, dafür meist Zucker. Die App rechnet jedes Getränk zur
      Menge, die DGE zählt alkoholische dagegen nicht mit. Sie rät, keinen Alkohol zu trinken. Lösch den Durst
      mit Wasser, und nimm für den Geschmack ein Bier mit 0,0 % vol.
    en: >-
      Beer feels like a thirst quencher, but half a litre at 5% holds nearly 20 g of alcohol. Shandy is red
      too: it has less alcohol, and usually sugar instead. The app adds every drink to your amount, whereas
      the German Nutrition Society (DGE) leaves alcoholic ones out. It advises drinking no alcohol. Have water
      for your thirst, and a 0.0% beer for the taste.
  relatedIds: [alcohol-free-beer, standard-glass, after-work-drink]

- id: desk-work
  term: { de: Büroarbeit, en: Desk work }
  aliases: [Schreibtisch, Bildschirmarbeit, office, computer]
  body:
    de: >-
      Am Schreibtisch ist Wasser selten weit weg und wird trotzdem vergessen, weil immer die nächste
      Nachricht wartet. Was du siehst, trinkst du eher: Die Flasche in der Tasche bleibt voll, die Karaffe
      neben dem Bildschirm wird leer. Füll sie, während der Rechner hochfährt, und noch einmal nach dem
      Mittagessen. Zweimal 500 ml sind schon zwei Drittel von 1,5 Litern.
    en: >-
      At a desk, water is rarely far away and still gets forgotten, because another message is always
      waiting. You drink what you can see: a jug beside the screen beats a bottle in your bag. Fill it while
      your computer starts, and again after lunch. Two lots of 500 ml are already two thirds of 1.5 litres.
  relatedIds: [meetings, home-office, bottle, concentration]

- id: milky-coffee
  term: { de: Cappuccino und Latte, en: Cappuccino and latte }
  aliases: [Milchkaffee, Latte macchiato, Flat White, white coffee]
  body:
    de: >-
      Milch verdünnt den Espresso, nimmt ihm aber kein Koffein. Weil die App pro 100 ml bewertet, kann ein
      großer Latte gelb sein, obwohl derselbe Espresso pur rot ist. Über 32 mg Koffein oder 5 g Zucker pro
      100 ml wird auch Milchkaffee rot, etwa durch einen Extra-Shot oder Sirup. Koste erst, bevor du süßt:
      Milchschaum schmeckt schon leicht süß.
    en: >-
      Milk dilutes an espresso but takes none of its caffeine away. As the app rates per 100 ml, a large
      latte can be yellow while the same espresso alone is red. Above 32 mg of caffeine or 5 g of sugar per
      100 ml, milky coffee turns red too, say with an extra shot or syrup. Taste before sweetening: steamed
      milk is already slightly sweet.
  relatedIds: [espresso, milk-sugar, syrup]

- id: expert-chat
  term: { de: Chat, en: Expert chat }
  aliases: [Expertenchat, Beratung, Sprechzeiten, Notfall, Hilfe, advice, emergency, help]
  body:
    de: >-
      Im Chat kannst du zu festen Zeiten einer Gesundheitsfachkraft Fragen zu deinen Trinkgewohnheiten
      stellen. Dafür ist deine Einwilligung nötig. Du schreibst unter einem Pseudonym, und dein Logbuch wird
      nicht übertragen. Der Chat ersetzt keinen Arztbesuch und ist kein Notdienst: Wähl im Notfall die 112,
      bei dringenden Beschwerden außerhalb der Praxiszeiten die 116117.
    en: >-
      In the chat you can ask a health expert about your drinking habits at set times. It needs your
      consent. You write under a pseudonym, and your logbook is not sent. The chat does not replace a doctor
      and is no emergency service: call 112 in an emergency, or 116117 in Germany for urgent problems
      outside surgery hours.
  relatedIds: [fluid-restriction, illness, training]

- id: cola
  term: { de: Cola, en: Cola }
  aliases: [Colamix, Cola-Mix, cola mix]
  body:
    de: >-
      Klassische Cola ist wegen ihres Zuckers rot. Das Koffein allein, laut EFSA etwa 11 mg pro 100 ml,
      ergäbe nur Gelb. Ein halber Liter kommt damit auf rund 55 mg, manche Marken auf deutlich mehr.
      Zuckerfreie Cola ist gelb, weil Süßungsmittel und meist auch Koffein bleiben. Gönn dir lieber ein Glas
      zum Essen, als den ganzen Tag daran zu nippen.
    en: >-
      Regular cola is red because of its sugar. Its caffeine alone, about 11 mg per 100 ml according to
      EFSA, would only make it yellow. Half a litre comes to about 55 mg, and some brands to much more.
      Sugar-free cola is yellow, as it has sweeteners and usually caffeine. Enjoy a glass with a meal
      instead of sipping all day.
  relatedIds: [zero-drinks, caffeine, lemonade]

- id: thirst
  term: { de: Durst, en: Thirst }
  aliases: [Durstgefühl, trockener Mund, thirsty, dry mouth]
  body:
    de: >-
      Mit Durst meldet dein Körper, dass er Nachschub braucht. Bei gesunden Erwachsenen klappt das gut, nur
      geht das Signal zwischen Terminen, Lärm und Zeitdruck leicht unter. Halte deshalb Wasser griffbereit
      und trink gleich, wenn du es bemerkst. Hast du über längere Zeit ungewöhnlich starken Durst, sprich
      mit deiner Ärztin oder deinem Arzt.
    en: >-
      Thirst is your body asking for a top-up. In healthy adults it works well, but the signal is easily
      lost among meetings, noise and deadlines. Keep water within reach and drink as soon as you notice it.
      If you are unusually thirsty for a long stretch, talk to your doctor.
  relatedIds: [dehydration, older-age, anchor]

- id: e-numbers
  term: { de: E-Nummern, en: E numbers }
  aliases: [Zusatzstoffe, Konservierungsstoffe, Kaliumsorbat, additives, preservatives]
  body:
    de: >-
      E-Nummern kennzeichnen Zusatzstoffe, die in der EU zugelassen sind. Für die Klasse zählen davon nur
      Süßungsmittel, etwa E 950 (Acesulfam K), E 952 (Cyclamat), E 954 (Saccharin) oder E 955 (Sucralose).
      Lass dich von ähnlichen Namen nicht täuschen: Sorbinsäure, Kaliumsorbat und Ascorbinsäure süßen nicht,
      und Saccharose ist gewöhnlicher Zucker. Achte auf das Wort „Süßungsmittel“ vor der Nummer.
    en: >-
      E numbers identify additives that are approved in the EU. Of these, only sweeteners affect the class,
      such as E 950 (acesulfame K), E 952 (cyclamate), E 954 (saccharin) or E 955 (sucralose). Do not be
      misled by similar names: sorbic acid, potassium sorbate and ascorbic acid are not sweeteners, and
      sucrose is ordinary sugar. Look for the word "sweetener" before the number.
  relatedIds: [sweeteners, ingredient-list, polyols]

- id: custom-drink
  term: { de: Eigenes Getränk, en: Custom drink }
  aliases: [Getränk anlegen, Getränk fehlt, own drink, add a drink]
  body:
    de: >-
      Fehlt dein Getränk im Katalog, legst du es selbst an. Du brauchst einen Namen, Zucker und Koffein pro
      100 ml, den Alkoholgehalt und die Angabe, ob Süßungsmittel enthalten sind. Die App kann die Werte auch
      aus dem Text des Etiketts lesen oder für eine Mischung ausrechnen. Ein eigenes Getränk lohnt sich auch
      für deine Lieblingsmarke, denn Rezepturen unterscheiden sich. Nimm bei Sirup und Pulver die Werte des
      fertig gemischten Getränks.
    en: >-
      If your drink is missing from the catalogue, add it yourself. You need a name, the sugar and caffeine
      per 100 ml, the alcohol content and whether it has sweeteners. The app can also read the values from a
      label's text, or work them out for a mix. A custom drink is worth it for your favourite brand too, since
      recipes differ. For syrups and powders, use the values of the drink once mixed.
  relatedIds: [nutrition-table, ingredient-list, quality-class]

- id: iced-tea
  term: { de: Eistee, en: Iced tea }
  aliases: [Ice Tea, Pfirsichtee, Zitronentee, peach tea]
  body:
    de: >-
      Fertiger Eistee ist der Limonade meist näher als der Teekanne: Er enthält Zucker oder Süßungsmittel
      und mit Schwarztee-Extrakt auch Koffein. Bei mehr als 5 g Zucker pro 100 ml ist er rot, sonst in der
      Regel gelb. Die grüne Variante machst du selbst: Früchte- oder Minztee kräftig aufbrühen und über
      viele Eiswürfel gießen.
    en: >-
      Bottled iced tea is usually closer to a soft drink than to the teapot. It contains sugar or
      sweeteners, plus caffeine if made with black tea extract. Above 5 g of sugar per 100 ml it is red;
      otherwise it is generally yellow. For a green version, brew fruit or mint tea strong and pour it over
      plenty of ice.
  relatedIds: [fruit-tea, lemonade, sugar]

- id: electrolytes
  term: { de: Elektrolyte, en: Electrolytes }
  aliases: [Mineralstoffe, Natrium, Magnesium, Kalium, Salz, minerals, sodium, salt]
  body:
    de: >-
      Elektrolyte sind gelöste Mineralstoffe wie Natrium, Kalium und Magnesium. Sie regeln, wie sich das
      Wasser im Körper verteilt, und werden von Nerven und Muskeln gebraucht. Was du an einem gewöhnlichen
      Tag ausschwitzt, ersetzen deine Mahlzeiten; Pulver und Brausetabletten sind dafür nicht nötig.
      Schwitzt du stundenlang, denk neben dem Trinken auch ans Essen, etwa an ein belegtes Brot.
    en: >-
      Electrolytes are dissolved minerals such as sodium, potassium and magnesium. They distribute water
      around the body and keep nerves and muscles working. Your meals replace what you sweat out on an
      ordinary day, with no need for powders or fizzy tablets. If you sweat for hours, remember to eat as
      well as drink: a sandwich is a good start.
  relatedIds: [sweating, isotonic-drinks, mineral-water]

- id: energy-drink
  term: { de: Energydrink, en: Energy drink }
  aliases: [Energy-Drink, Taurin, Booster, taurine]
  body:
    de: >-
      Energydrinks sind **nichts für Kinder, Schwangere und Stillende**; davor warnt auch die Dose. Sie
      enthalten meist 32 mg Koffein pro 100 ml, das Höchste, was in Deutschland für Erfrischungsgetränke
      erlaubt ist. Das ist noch gelb; rot werden die üblichen Sorten durch ihren Zucker. 250 ml liefern 80 mg
      Koffein, 500 ml schon 160 mg. Wenn du einen trinkst, nimm die kleine Dose und misch ihn nie mit Alkohol.
    en: >-
      Energy drinks are **not for children, or in pregnancy and while breastfeeding**, as the warning on the
      can says. Most have 32 mg of caffeine per 100 ml, the most that Germany allows in a soft drink. That is
      still yellow; sugar turns the regular kinds red. 250 ml supplies 80 mg of caffeine, and 500 ml 160 mg.
      If you have one, pick the small can and never mix it with alcohol.
  relatedIds: [caffeine, caffeine-warning, guarana, night-shift]

- id: decaf
  term: { de: Entkoffeinierter Kaffee, en: Decaffeinated coffee }
  aliases: [Decaf, koffeinfreier Kaffee, entkoffeiniert]
  body:
    de: >-
      Ganz ohne Koffein ist auch entkoffeinierter Kaffee nicht: Laut US-Landwirtschaftsministerium (USDA)
      bleibt etwa 1 mg pro 100 ml übrig, ein Bruchteil des üblichen Gehalts. Weil für Grün gar kein Koffein
      enthalten sein darf, ist er gelb. Duft, Tasse und Pause bleiben dir erhalten. Fang mit dem letzten
      Kaffee des Tages an oder misch das Pulver halb und halb.
    en: >-
      Decaf is not entirely free of caffeine. About 1 mg per 100 ml remains, according to the US Department
      of Agriculture (USDA), a fraction of the usual amount. Green requires none at all, so decaf is yellow.
      You keep the aroma, the cup and the break. Start with your last coffee of the day, or mix the grounds
      half and half.
  relatedIds: [filter-coffee, sleep, yellow]

- id: caffeine-warning
  term: { de: Erhöhter Koffeingehalt, en: High caffeine content }
  aliases: [Warnhinweis, Höchstmenge, warning label]
  body:
    de: >-
      Den Warnhinweis „Erhöhter Koffeingehalt“ tragen Getränke in der EU, wenn sie mehr als 15 mg Koffein pro
      100 ml enthalten. Er sagt auch, dass sie für Kinder, Schwangere und Stillende nicht empfohlen sind.
      Kaffee und Tee sind ausgenommen, obwohl sie stärker sein können. Erfrischungsgetränke dürfen in
      Deutschland höchstens 32 mg pro 100 ml enthalten. Steht in der Zutatenliste „0,032 %“, sind genau diese
      32 mg gemeint. Die Zahl fürs eigene Getränk findest du meist direkt beim Hinweis.
    en: >-
      Drinks in the EU carry the warning "High caffeine content" when they have more than 15 mg of caffeine
      per 100 ml. It adds that they are not for children, or in pregnancy and breastfeeding. Coffee and tea
      are exempt, although they can be stronger. In Germany, soft drinks may hold at most 32 mg per 100 ml,
      and "0.032%" among the ingredients means exactly that. For a custom drink, you will usually find the
      figure next to the warning.
  relatedIds: [caffeine, energy-drink, ingredient-list]

- id: espresso
  term: { de: Espresso, en: Espresso }
  aliases: [Doppio, Ristretto, Mokka]
  body:
    de: >-
      Espresso ist mit etwa 133 mg Koffein pro 100 ml (EFSA) sehr konzentriert und deshalb rot. Weil die
      Tasse klein ist, kommt trotzdem weniger zusammen, als viele denken: 30 ml enthalten rund 40 mg, eine
      200-ml-Tasse Filterkaffee dagegen 90 mg. Zur Trinkmenge trägt er kaum bei. Mach es wie im Kaffeehaus
      und nimm ein Wasser dazu.
    en: >-
      At about 133 mg of caffeine per 100 ml (EFSA), espresso is very concentrated and therefore red. The
      cup is so small that it adds up to less than many expect: 30 ml holds about 40 mg, against 90 mg in a
      200 ml cup of filter coffee. It adds little to your amount, so do as good cafés do and serve water
      with it.
  relatedIds: [filter-coffee, milky-coffee, caffeine]

- id: after-work-drink
  term: { de: Feierabendbier, en: After-work drink }
  aliases: [Feierabend, Afterwork, Abschalten, unwinding]
  body:
    de: >-
      Das Feierabendbier ist oft vor allem ein Signal: Die Arbeit ist geschafft. Als tägliches Ritual summiert
      es sich allerdings. Fünf halbe Liter mit 5 % vol ergeben knapp 99 g Alkohol pro Woche. Das stuft die DGE
      als riskant ein; sie rät, keinen Alkohol zu trinken. Behalte das Ritual und wechsle den Inhalt: derselbe
      Lieblingsplatz, ein schönes Glas, etwas Kaltes ohne Alkohol.
    en: >-
      An after-work drink is often mainly a signal that the day is done. As a daily ritual it adds up, though.
      Five half-litres of 5% beer make nearly 99 g of alcohol a week. The DGE rates that as risky, and advises
      drinking no alcohol. Keep the ritual and change the contents: the same favourite seat, a good glass,
      something cold without alcohol.
  relatedIds: [habit, alcohol-free-beer, sleep]

- id: illness
  term: { de: Fieber und Durchfall, en: Fever and diarrhoea }
  aliases: [Krankheit, krank, Erbrechen, Infekt, illness, sick, vomiting]
  body:
    de: >-
      Bei Fieber, Durchfall oder Erbrechen verliert der Körper mehr Wasser und Salz als sonst. Dein
      gewohntes Tagesziel ist dafür nicht gemacht, und deine Serie darf warten. Hol dir ärztlichen Rat, wenn
      die Beschwerden stark sind oder anhalten oder wenn du nichts bei dir behältst. Außerhalb der
      Sprechzeiten hilft der Bereitschaftsdienst unter 116117, im Notfall die 112.
    en: >-
      With fever, diarrhoea or vomiting, the body loses more water and salt than usual. Your everyday target
      is not made for this, and your streak can wait. Ask a doctor if symptoms are severe, if they last, or
      if you cannot keep anything down. Outside surgery hours in Germany, ring 116117. In an emergency, call
      112.
  relatedIds: [dehydration, electrolytes, expert-chat]

- id: filter-coffee
  term: { de: Filterkaffee, en: Filter coffee }
  aliases: [Kaffee, schwarzer Kaffee, Bohnenkaffee, black coffee]
  body:
    de: >-
      Kaffee zählt laut DGE als Flüssigkeit; dass er dich austrocknet, ist ein Mythos. Trotzdem ist auch
      schwarzer Filterkaffee in der App rot: Mit etwa 45 mg Koffein pro 100 ml (EFSA) liegt er über der
      Schwelle von 32 mg. Ein Verbot ist das nicht. Eine Tasse mit 200 ml liefert rund 90 mg. Genieß sie und
      stell ein Glas Wasser daneben.
    en: >-
      Coffee counts as fluid, says the German Nutrition Society (DGE); that it dries you out is a myth. Even
      so, black filter coffee is red in the app: at about 45 mg of caffeine per 100 ml (EFSA), it is above
      the 32 mg threshold. That is no ban. A 200 ml cup holds about 90 mg. Enjoy it, with a glass of water
      alongside.
  relatedIds: [caffeine, decaf, espresso, red]

- id: liquid-calories
  term: { de: Flüssige Kalorien, en: Liquid calories }
  aliases: [Abnehmen, Gewicht, Energie, kcal, weight]
  body:
    de: >-
      Energie aus Getränken sättigt meist weniger als dieselbe Menge aus fester Nahrung. Saft, Limonade,
      süßer Milchkaffee und Alkohol kommen deshalb oft zum Essen hinzu, statt etwas zu ersetzen. Kalorien
      zählen musst du hier nicht. Such dir lieber ein Getränk, das du eher aus Gewohnheit als aus Genuss
      trinkst, und tausch es gegen Wasser oder ungesüßten Tee.
    en: >-
      Energy from drinks tends to fill you less than the same amount from solid food. Juice, fizzy drinks,
      sweet lattes and alcohol therefore often come on top of meals instead of replacing anything. There is
      no need to count calories here. Find one drink that you have more from habit than for pleasure, and
      swap it for water or unsweetened tea.
  relatedIds: [sugar, alcohol, swap]

- id: dehydration
  term: { de: Flüssigkeitsmangel, en: Dehydration }
  aliases: [Dehydrierung, Austrocknung, Wassermangel, zu wenig trinken]
  body:
    de: >-
      Verlierst du mehr Wasser, als du aufnimmst, fehlt dem Körper Flüssigkeit. Das kann sich durch Durst,
      dunklen Urin, Müdigkeit oder Kopfschmerzen zeigen. Weniger als 1 Liter Getränke am Tag ist laut DGE zu
      wenig. Beuge mit festen Trinkpausen vor. Wirkt jemand verwirrt oder ist nicht ansprechbar, ist das ein
      Notfall: Ruf die 112.
    en: >-
      When you lose more water than you take in, your body runs short. It may show as thirst, dark urine,
      tiredness or a headache. The German Nutrition Society (DGE) regards less than 1 litre of drinks a day
      as too little. Regular drink breaks help prevent it. If someone seems confused or does not respond, it
      is an emergency: call 112.
  relatedIds: [thirst, urine-colour, headache, drinking-amount]

- id: free-sugar
  term: { de: Freier Zucker, en: Free sugar }
  aliases: [zugesetzter Zucker, Zuckergrenze, added sugar, sugar limit]
  body:
    de: >-
      Freier Zucker ist zugesetzter Zucker plus der Zucker in Honig, Sirup und Saft. Ganzes Obst und
      Milchzucker gehören nicht dazu. WHO und DGE raten zu höchstens 10 Prozent der Energie, bei 2.000 kcal
      also 50 g am Tag; besser sind laut WHO unter 25 g. Das gilt für Essen und Trinken zusammen. Bei
      Getränken lässt sich oft am leichtesten sparen. Hast du Diabetes, geht der ärztliche Rat vor.
    en: >-
      Free sugar is added sugar plus the sugar in honey, syrup and juice. Whole fruit and milk's own sugar do
      not count. The WHO and DGE advise at most 10 per cent of energy, or 50 g a day at 2,000 kcal; under 25 g
      is better, says the WHO. That covers food and drink together. Drinks are often the easiest place to cut
      back. If you have diabetes, your doctor's advice comes first.
  relatedIds: [sugar, juice, milk-sugar, honey]

- id: fruit-tea
  term: { de: Früchtetee, en: Fruit tea }
  aliases: [Hagebuttentee, Hibiskus, rosehip, hibiscus]
  body:
    de: >-
      Früchtetee aus Hagebutte, Hibiskus oder Apfel schmeckt kräftig, hat kein Koffein und zählt ungesüßt
      grün. Damit ist er ein guter Einstieg, wenn dir Wasser nach Jahren mit Saft zu leer vorkommt.
      Instantpulver und Mischungen mit kandierten Früchten bringen allerdings oft Zucker mit. Koch im Sommer
      morgens eine Kanne und stell sie kalt.
    en: >-
      Fruit tea made from rosehip, hibiscus or apple has plenty of flavour, no caffeine, and counts as green
      when unsweetened. That makes it a good first step if water tastes empty after years of juice. Instant
      powders and blends with candied fruit often bring sugar, though. In summer, brew a pot in the morning
      and chill it.
  relatedIds: [herbal-tea, iced-tea, swap]

- id: juice
  term: { de: Fruchtsaft, en: Juice }
  aliases: [Apfelsaft, Orangensaft, Direktsaft, O-Saft, apple juice, orange juice]
  body:
    de: >-
      Saft besteht ganz aus Frucht und enthält trotzdem oft ähnlich viel Zucker wie Limonade. Für die WHO
      ist das freier Zucker, auch wenn nichts zugesetzt ist. Apfel- und Orangensaft liegen über 5 g pro
      100 ml und sind deshalb rot. Genieß Saft im kleinen Glas oder mach daraus eine Schorle mit drei Teilen
      Wasser.
    en: >-
      Juice is all fruit, yet it often holds about as much sugar as a fizzy drink. The WHO counts that as
      free sugar, even when nothing has been added. Apple and orange juice are above 5 g per 100 ml and
      therefore red. Enjoy juice in a small glass, or turn it into a spritzer with three parts water.
  relatedIds: [spritzer, nectar, smoothie, vegetable-juice]

- id: fructose
  term: { de: Fruchtzucker, en: Fructose }
  aliases: [Fruktose, Fruchtsüße, Traubensüße, fruit sugar]
  body:
    de: >-
      Fruchtzucker klingt gesünder als Haushaltszucker, ist aber ebenfalls Zucker und zählt in der App
      genauso. Im ganzen Apfel kommt er mit Ballaststoffen und muss gekaut werden; im Saft gilt er als
      freier Zucker. Auch hinter „Fruchtsüße“ oder „Traubensüße“ auf dem Etikett steckt Zucker. Wenn du Lust
      auf Obst hast, iss es und trink Wasser dazu.
    en: >-
      Fructose, or fruit sugar, sounds healthier than table sugar, but it is still sugar and the app treats
      it the same. In a whole apple it comes with fibre and needs chewing; in juice it counts as free sugar.
      "Sweetened with fruit" on a label means sugar too. When you fancy fruit, eat it and have water
      alongside.
  relatedIds: [juice, free-sugar, ingredient-list]

- id: yellow
  term: { de: Gelb, en: Yellow }
  aliases: [gelbe Klasse, gelbe Getränke, yellow class, amber]
  body:
    de: >-
      Gelb ist ein Getränk ohne Alkohol, das Süßungsmittel, etwas Zucker oder etwas Koffein enthält:
      höchstens 5 g Zucker und höchstens 32 mg Koffein pro 100 ml. Genau 5 g oder 32 mg sind also noch gelb.
      Beispiele sind grüner Tee, dünne Schorle und Cola ohne Zucker. Sie zählen zur Menge, heben den
      Qualitätswert aber nicht. Nutz sie als Abwechslung zum Wasser.
    en: >-
      A yellow drink has no alcohol but contains sweetener, some sugar or some caffeine: at most 5 g of
      sugar and at most 32 mg of caffeine per 100 ml. Exactly 5 g or 32 mg is still yellow. Examples are
      green tea, a weak spritzer and sugar-free cola. They add to your amount without raising your score.
      Use them as a change from water.
  relatedIds: [quality-class, green-tea, spritzer, zero-drinks]

- id: vegetable-juice
  term: { de: Gemüsesaft, en: Vegetable juice }
  aliases: [Tomatensaft, Karottensaft, Möhrensaft, tomato juice, carrot juice]
  body:
    de: >-
      Auch Gemüse enthält von Natur aus Zucker, nur sehr unterschiedlich viel. Tomatensaft bleibt meist unter
      5 g pro 100 ml und ist dann gelb; Karottensaft und Rote-Bete-Saft liegen meist darüber und sind rot. Oft
      werden außerdem Salz, Honig oder Fruchtsaft zugesetzt. Vergleich die Etiketten und nimm ein kleines Glas
      als herzhafte Abwechslung.
    en: >-
      Vegetables contain natural sugar too, in very different amounts. Tomato juice usually stays below 5 g
      per 100 ml and is then yellow; carrot and beetroot juice are usually above that and red. Salt, honey or
      fruit juice is often added as well. Compare the labels, and have a small glass as a savoury change.
  relatedIds: [juice, nutrition-table, yellow]

- id: total-water
  term: { de: Gesamtwasserzufuhr, en: Total water intake }
  aliases: [Wasserbedarf, zwei Liter, two litres, water needs]
  body:
    de: >-
      Mal liest du 1,5 Liter, mal 2 oder mehr. Oft ist einfach Verschiedenes gemeint. Die EFSA nennt 2,0
      Liter am Tag für Frauen und 2,5 Liter für Männer, rechnet aber das Wasser im Essen mit. Die rund 1,5
      Liter der DGE meinen nur Getränke. Weil du hier nur Getränke einträgst, passt der DGE-Wert besser als
      Tagesziel.
    en: >-
      One source says 1.5 litres, another 2 or more. Often they are simply measuring different things. EFSA
      gives 2.0 litres a day for women and 2.5 litres for men, including the water in food. The DGE's figure
      of about 1.5 litres means drinks alone. As you log only drinks here, the DGE figure makes the better
      daily target.
  relatedIds: [drinking-amount, water-in-food, reference-values]

- id: swap
  term: { de: Getränketausch, en: Swapping drinks }
  aliases: [Alternative, Ersatz, Umsteigen, swap, substitute, Hebel, lever]
  body:
    de: >-
      Ersetzen fällt leichter als Weglassen. Überleg, was du an einem Getränk eigentlich magst: das Prickeln,
      die Wärme, die Frucht oder die Pause? Such dann etwas, das genau das bietet, etwa Sprudel statt Limonade
      oder Früchtetee statt Saft. Auch der Schritt von Rot zu Gelb lohnt sich, selbst wenn dein Qualitätswert
      gleich bleibt. Fang mit einem Glas am Tag an. Unter „Mein Plan“ siehst du, wie dein Tausch läuft.
    en: >-
      Replacing is easier than going without. Ask what you really like about a drink: the fizz, the warmth,
      the fruit or the break? Then find something that offers just that, such as sparkling water for lemonade
      or fruit tea for juice. Moving from red to yellow is worthwhile too, even though your quality score
      stays the same. Start with one glass a day. My plan shows how your swap is going.
  relatedIds: [sweet-tooth, spritzer, quality-score]

- id: habit
  term: { de: Gewohnheit, en: Habit }
  aliases: [Routine, Ritual, Motivation]
  body:
    de: >-
      Eine Gewohnheit entsteht, wenn du dasselbe in derselben Situation so oft tust, dass du nicht mehr
      darüber nachdenkst. Wie lange das dauert, ist sehr verschieden; eine magische Zahl von Tagen gibt es
      nicht. Wiederholung bringt dabei mehr als Ehrgeiz. Wähl einen Schritt, der selbst an einem stressigen
      Tag klappt, zum Beispiel ein Glas Wasser zum Frühstück.
    en: >-
      A habit forms when you do the same thing in the same situation so often that you stop thinking about
      it. How long that takes varies a great deal; there is no magic number of days. Repetition does more
      than ambition. Choose a step that works even on a stressful day, such as a glass of water with
      breakfast.
  relatedIds: [anchor, if-then-plan, setback, weekend]

- id: morning-glass
  term: { de: Glas am Morgen, en: Morning glass }
  aliases: [Frühstück, Aufstehen, morgens, breakfast, waking up]
  body:
    de: >-
      Über Nacht verlierst du Wasser, ohne etwas nachzufüllen. Ein Glas nach dem Aufstehen ist deshalb ein
      leichter Anfang: Mit 250 ml hast du ein Sechstel von 1,5 Litern geschafft, bevor der Tag hektisch
      wird. Warm, kalt oder mit Zitrone ist reine Geschmackssache. Stell das Glas schon abends neben den
      Wasserkocher oder die Kaffeemaschine.
    en: >-
      Overnight you lose water without replacing any, so a glass after getting up is an easy start. With
      250 ml you have a sixth of 1.5 litres behind you before the day gets busy. Warm, cold or with lemon is
      purely a matter of taste. Put the glass beside the kettle or coffee machine the night before.
  relatedIds: [anchor, habit, daily-target]

- id: green
  term: { de: Grün, en: Green }
  aliases: [grüne Klasse, grüne Getränke, Durstlöscher, green class]
  body:
    de: >-
      Grün ist ein Getränk, das weder Zucker noch Koffein, Alkohol oder Süßungsmittel enthält. Dazu gehören
      Wasser mit und ohne Kohlensäure sowie ungesüßter Kräuter- und Früchtetee, also die Durstlöscher, die
      auch die DGE empfiehlt. Nur grüne Getränke heben deinen Qualitätswert. Such dir ein kaltes und ein
      warmes, die du wirklich magst, und hab beide immer da.
    en: >-
      A drink is green when it has no sugar, caffeine, alcohol or sweetener. That means still or sparkling
      water and unsweetened herbal or fruit tea, the thirst quenchers that the German Nutrition Society
      (DGE) also recommends. Only green drinks raise your quality score. Find a cold one and a hot one that
      you really like, and keep both to hand.
  relatedIds: [quality-class, quality-score, tap-water, herbal-tea]

- id: green-tea
  term: { de: Grüner Tee, en: Green tea }
  aliases: [Grüntee, Sencha, Matcha]
  body:
    de: >-
      Trotz seines Namens ist grüner Tee in der App gelb: Er enthält laut US-Landwirtschaftsministerium
      (USDA) etwa 12 mg Koffein pro 100 ml. Für deine Trinkmenge zählt er voll, den Qualitätswert hebt er
      nicht. Matcha kann so viel stärker sein, dass er rot wird. Lass das Wasser vor dem Aufgießen etwas
      abkühlen, dann wird der Tee weniger bitter und braucht keinen Zucker.
    en: >-
      Despite its name, green tea is yellow in the app: it has about 12 mg of caffeine per 100 ml, according
      to the US Department of Agriculture (USDA). It counts fully towards your amount but does not raise
      your quality score. Matcha can be strong enough to be red. Let the water cool a little before pouring,
      and the tea will be less bitter and need no sugar.
  relatedIds: [black-tea, caffeine, yellow]

- id: guarana
  term: { de: Guarana, en: Guarana }
  aliases: [Kolanuss, natürliches Koffein, kola nut, natural caffeine]
  body:
    de: >-
      Guarana ist eine Kletterpflanze aus dem Amazonasgebiet, deren Samen viel Koffein enthalten. Die
      Werbung spricht gern von natürlicher oder sanfter Energie. Das Koffein ist aber dasselbe wie im Kaffee
      und zählt genauso zu deiner Tagesmenge. Ein Getränk damit ist also mindestens gelb. Entdeckst du
      Guarana in einer Limonade oder Teemischung, such nach der Koffeinangabe.
    en: >-
      Guarana is a climbing plant from the Amazon whose seeds are rich in caffeine. Adverts like to call it
      natural or gentle energy. The caffeine is the same as in coffee, though, and adds to your daily total
      in the same way, so a drink with it is at least yellow. If you spot guarana in a soft drink or tea
      blend, look for the caffeine figure.
  relatedIds: [caffeine, mate, energy-drink]

- id: heat
  term: { de: Hitze, en: Heat }
  aliases: [Sommer, Hitzewelle, Sonne, summer, hot weather, heatwave]
  body:
    de: >-
      Bei Hitze schwitzt du mehr, auch im Sitzen, und brauchst entsprechend mehr Flüssigkeit. Fang schon vor
      der Arbeit an und trink dann regelmäßig kleinere Mengen, am besten Wasser, kalten Kräutertee oder
      dünne Schorle. Trinken allein reicht nicht: Schatten und Pausen gehören dazu. Achtet im Team
      aufeinander. Ist jemand verwirrt oder bricht zusammen, ruf sofort die 112.
    en: >-
      In the heat you sweat more, even sitting down, and need more fluid to match. Start before work, then
      drink smaller amounts regularly, ideally water, cold herbal tea or a weak spritzer. Drinking alone is
      not enough: shade and breaks matter too. Look out for one another. If someone is confused or
      collapses, call 112 at once.
  relatedIds: [sweating, physical-work, dehydration]

- id: home-office
  term: { de: Homeoffice, en: Working from home }
  aliases: [Telearbeit, mobiles Arbeiten, remote work, WFH]
  body:
    de: >-
      Zu Hause fehlen viele Anstöße, die dich im Betrieb ans Trinken erinnern: der Weg am Wasserspender
      vorbei, die gemeinsame Pause, die Kantine. Dafür steht die Kaffeemaschine gleich nebenan. Gib deinem
      Tag einen eigenen Rahmen. Koch zum Arbeitsbeginn eine Kanne Kräutertee, iss mittags nicht am Rechner
      und spül die Kanne aus, wenn Feierabend ist.
    en: >-
      At home you lose many of the nudges that remind you to drink at work: passing the water cooler, shared
      breaks, the canteen. The coffee machine, meanwhile, is right next door. Give the day a frame of its
      own. Brew a pot of herbal tea when you start, have lunch away from the screen, and rinse the pot when
      you finish.
  relatedIds: [desk-work, anchor, drink-break]

- id: honey
  term: { de: Honig, en: Honey }
  aliases: [Agavendicksaft, Ahornsirup, Kandis, agave, maple syrup]
  body:
    de: >-
      Honig, Agavendicksaft und Ahornsirup wirken natürlicher als weißer Zucker, zählen aber genauso zum
      freien Zucker. Ihre Vitamine und Mineralstoffe fallen bei einem Löffel kaum ins Gewicht. In der App
      wird ein Kräutertee mit etwas Honig gelb statt grün. Nimm ihn, wenn du den Geschmack magst, und
      probier aus, ob ein halber Löffel reicht.
    en: >-
      Honey, agave and maple syrup seem more natural than white sugar, but they count as free sugar all the
      same. The vitamins and minerals in a spoonful make hardly any difference. In the app, a little honey
      turns herbal tea from green to yellow. Use it if you love the flavour, and see whether half a spoon
      will do.
  relatedIds: [free-sugar, herbal-tea, sweet-tooth]

- id: infused-water
  term: { de: Infused Water, en: Infused water }
  aliases: [Zitronenwasser, Gurkenwasser, Ingwerwasser, Minze, lemon water, cucumber water]
  body:
    de: >-
      Gurkenscheiben, Minze, Ingwer oder etwas Zitrone geben Wasser Aroma, ohne es süß zu machen. Solange
      die Zutaten nur darin ziehen und weder Saft noch Sirup dazukommt, kannst du es als Wasser eintragen.
      Es entgiftet nicht, aber Abwechslung bringt es allemal. Wasch die Zutaten, stell die Karaffe kühl und
      setz sie jeden Tag frisch an.
    en: >-
      Cucumber slices, mint, ginger or a little lemon give water flavour without making it sweet. As long as
      they only steep and you add no juice or syrup, you can log it as water. It will not detox you, but it
      does make a change. Wash the ingredients, keep the jug cool and make it fresh each day.
  relatedIds: [flavoured-water, still-water, swap]

- id: isotonic-drinks
  term: { de: Isotonische Getränke, en: Isotonic drinks }
  aliases: [Isodrink, Sportgetränk, sports drink]
  body:
    de: >-
      Isotonisch heißt, dass ein Getränk ähnlich viele gelöste Teilchen enthält wie dein Blut. Dafür sorgen
      meist Zucker und Salze. Gedacht ist das für lange, schweißtreibende Belastungen; ein Gesundheitssiegel
      ist es nicht. Die meisten sind gelb, bei mehr als 5 g Zucker pro 100 ml rot. Für den Schreibtisch und
      die lockere Joggingrunde reicht Wasser völlig aus.
    en: >-
      Isotonic means that a drink has about the same concentration of dissolved particles as your blood,
      usually thanks to sugar and salts. It is designed for long, sweaty efforts and is no badge of health.
      Most of these drinks are yellow, or red above 5 g of sugar per 100 ml. At a desk, or on an easy run
      after work, water is all you need.
  relatedIds: [sport, electrolytes, spritzer]

- id: yoghurt-drinks
  term: { de: Joghurtdrinks, en: Yoghurt drinks }
  aliases: [Trinkjoghurt, Ayran, Kefir, Buttermilch, Lassi, buttermilk]
  body:
    de: >-
      Ayran, Kefir und Buttermilch enthalten pur nur den Zucker der Milch und sind meist gelb. In
      Trinkjoghurt mit Frucht oder Vanille kommt oft so viel Zucker dazu, dass er rot wird. Das gilt auch
      für kleine Fläschchen mit gesundem Image. Kauf die Naturvariante und iss ein paar Beeren dazu, dann
      bestimmst du die Süße selbst.
    en: >-
      Plain ayran, kefir and buttermilk contain only milk's own sugar and are usually yellow. Fruit or
      vanilla yoghurt drinks often have enough added sugar to turn red, and that includes the little bottles
      with a healthy image. Buy the plain kind and eat a few berries with it, so that you decide how sweet
      it gets.
  relatedIds: [milk, milk-sugar, free-sugar]

- id: cocoa
  term: { de: Kakao, en: Hot chocolate }
  aliases: [Heiße Schokolade, Trinkschokolade, Schokomilch, cocoa, chocolate milk]
  body:
    de: >-
      Kakaogetränkepulver besteht oft zum größten Teil aus Zucker. Zusammen mit dem Milchzucker liegt die
      fertige Tasse meist über 5 g pro 100 ml und ist rot, auch die aus dem Automaten. Ein wenig Koffein
      bringt die Kakaobohne ebenfalls mit. Rühr dein Getränk einmal mit ungesüßtem Backkakao an und gib nur
      so viel Zucker dazu, wie du wirklich brauchst.
    en: >-
      Drinking chocolate powder is often mostly sugar. Together with milk's own sugar, the finished cup is
      usually above 5 g per 100 ml and red, including the one from the vending machine. The cocoa bean
      brings a little caffeine too. Try making it with unsweetened cocoa powder, and add only as much sugar
      as you really want.
  relatedIds: [milk, free-sugar, sweet-tooth]

- id: cold-weather
  term: { de: Kälte, en: Cold weather }
  aliases: [Winter, Kühlhaus, Heizungsluft, Thermoskanne, cold store, flask]
  body:
    de: >-
      In der Kälte hast du oft weniger Durst, verlierst aber weiter Wasser: mit jeder Atemwolke und unter
      dicker Kleidung auch durch Schweiß. Auf ein kaltes Getränk hat dann kaum jemand Lust. Alkohol wärmt
      nur gefühlt, tatsächlich kühlst du damit schneller aus. Arbeitest du draußen oder im Kühlhaus, pack
      für die Pausen eine Thermoskanne ungesüßten Tee ein.
    en: >-
      In the cold you often feel less thirsty, but you keep losing water with every cloud of breath and by
      sweating under thick clothes. A cold drink hardly appeals. Alcohol only feels warming; in fact it
      makes you lose heat faster. If you work outdoors or in a cold store, bring a flask of unsweetened tea
      for your breaks.
  relatedIds: [herbal-tea, thirst, protective-clothing]

- id: canteen
  term: { de: Kantine, en: Canteen }
  aliases: [Mittagessen, Mensa, Getränkeautomat, Restaurant, lunch, vending machine]
  body:
    de: >-
      Das Mittagessen ist eine der einfachsten Gelegenheiten zu trinken: Du sitzt, hast Zeit und kommst
      ohnehin an Getränken vorbei. Allerdings stehen die süßen oft genau in Griffhöhe oder gehören zum Menü.
      Entscheide dich deshalb, bevor du in der Schlange stehst. Stell zuerst ein Glas Wasser aufs Tablett
      und füll es vor dem Gehen noch einmal auf.
    en: >-
      Lunch is one of the easiest chances to drink: you are sitting down, you have time, and you pass the
      drinks anyway. The sweet ones are often right at hand or part of the meal deal, though, so decide
      before you join the queue. Put a glass of water on your tray first, and refill it before you leave.
  relatedIds: [anchor, swap, digestion]

- id: caffeine
  term: { de: Koffein, en: Caffeine }
  aliases: [Coffein, Teein, Tein, Wachmacher, theine]
  body:
    de: >-
      Koffein macht vorübergehend wacher, ersetzt aber keinen Schlaf. Für gesunde Erwachsene nennt die EFSA
      bis zu 400 mg am Tag und 200 mg auf einmal, in Schwangerschaft und Stillzeit 200 mg am Tag. In der App
      ist ein Getränk mit Koffein mindestens gelb, bei mehr als 32 mg pro 100 ml rot. Zähl einmal alles
      zusammen: Neben Kaffee liefern auch Tee, Cola, Mate und Energydrinks Koffein.
    en: >-
      Caffeine makes you more alert for a while, but is no substitute for sleep. For healthy adults, EFSA
      gives up to 400 mg a day and 200 mg at once; when pregnant or breastfeeding, 200 mg a day. In the app,
      a drink with caffeine is at least yellow, and red above 32 mg per 100 ml. Add up a whole day: tea,
      cola, mate and energy drinks count alongside coffee.
  relatedIds: [filter-coffee, sleep, energy-drink, pregnancy]

- id: concentration
  term: { de: Konzentration, en: Concentration }
  aliases: [Leistung, Gehirn, Aufmerksamkeit, focus, brain]
  body:
    de: >-
      Wer zu wenig getrunken hat, fühlt sich oft müder und ist weniger aufmerksam. Umgekehrt macht dich ein
      Extraliter nicht klüger, wenn du schon gut versorgt bist. Tückisch ist, dass man gerade beim
      vertieften Arbeiten das Trinken vergisst. Füll dein Glas deshalb, bevor du eine knifflige Aufgabe
      anfängst, und stell es in Sichtweite.
    en: >-
      People who have drunk too little often feel more tired and less attentive. An extra litre will not
      make you any sharper if you have had enough, though. The catch is that deep concentration is exactly
      when drinking slips your mind. Fill your glass before you start a tricky task, and put it where you
      can see it.
  relatedIds: [afternoon-dip, dehydration, desk-work]

- id: headache
  term: { de: Kopfschmerzen, en: Headache }
  aliases: [Kopfweh, Brummschädel, sore head]
  body:
    de: >-
      Kopfschmerzen haben viele Ursachen, und zu wenig Flüssigkeit kann eine davon sein. Auch wer seinen
      gewohnten Kaffee von heute auf morgen weglässt, spürt das manchmal im Kopf. Dein Logbuch zeigt dir,
      was du an solchen Tagen getrunken hast. Häufige Beschwerden gehören in die Arztpraxis. Bei
      plötzlichen, ungewohnt heftigen Kopfschmerzen ruf die 112.
    en: >-
      Headaches have many causes, and too little fluid can be one of them. Dropping your usual coffee from
      one day to the next can bring one on too. Your logbook shows what you drank on such days. Take
      frequent headaches to your doctor. If one is sudden and unusually severe, call 112.
  relatedIds: [dehydration, caffeine, drink-break]

- id: physical-work
  term: { de: Körperliche Arbeit, en: Physical work }
  aliases: [Baustelle, Handwerk, Lager, Produktion, manual labour, building site, warehouse]
  body:
    de: >-
      Wer hebt, trägt oder schaufelt, braucht mehr als die üblichen rund 1,5 Liter. Die DGE rechnet bei
      schwerer Arbeit mit 0,5 bis 1 Liter zusätzlich pro Stunde. Das lässt sich nicht in der Mittagspause
      nachholen. Ein Becher mit 250 ml alle 15 bis 30 Minuten ergibt genau diese Menge. Stell deinen Vorrat
      dorthin, wo du ohnehin vorbeikommst.
    en: >-
      If you lift, carry or dig, you need more than the usual 1.5 litres or so. For hard work, the German
      Nutrition Society (DGE) adds 0.5 to 1 litre an hour. You cannot make that up at lunch. A 250 ml cup
      every 15 to 30 minutes comes to just that amount. Keep your supply somewhere that you pass anyway.
  relatedIds: [sweating, heat, protective-clothing, drinking-amount]

- id: body-water
  term: { de: Körperwasser, en: Body water }
  aliases: [Wasserhaushalt, Flüssigkeitshaushalt, Hydration, fluid balance]
  body:
    de: >-
      Dein Körper besteht zu einem großen Teil aus Wasser. Es transportiert Nährstoffe, schafft Abbaustoffe
      fort und hält deine Temperatur stabil. Über Urin, Haut und Atem verlierst du ständig etwas davon,
      sogar im Schlaf. Auf Vorrat trinken kannst du nicht. Verteile deine Gläser deshalb über den Tag, statt
      abends alles nachzuholen.
    en: >-
      A large part of your body is water. It carries nutrients, clears away waste and keeps your temperature
      steady. You lose a little all the time through urine, skin and breath, even in your sleep. You cannot
      drink ahead and store it, so spread your glasses across the day instead of catching up in the evening.
  relatedIds: [thirst, sweating, kidneys, total-water]

- id: herbal-tea
  term: { de: Kräutertee, en: Herbal tea }
  aliases: [Pfefferminztee, Kamillentee, Fencheltee, peppermint, camomile, infusion]
  body:
    de: >-
      Pfefferminze, Kamille oder Melisse: Ungesüßten Kräutertee empfiehlt die DGE neben Wasser als
      Durstlöscher, und in der App ist er grün. Aufpassen musst du nur bei Mischungen mit Mate, Guarana oder
      Grüntee, denn sie enthalten Koffein. Gieß ihn immer mit sprudelnd kochendem Wasser auf und wechsle ab
      und zu die Sorte.
    en: >-
      Peppermint, camomile or lemon balm: the German Nutrition Society (DGE) recommends unsweetened herbal
      tea alongside water, and it is green in the app. Just watch for blends with mate, guarana or green
      tea, which contain caffeine. Always brew it with water at a rolling boil, and change the variety now
      and then.
  relatedIds: [fruit-tea, rooibos, cold-weather, green]

- id: tap-water
  term: { de: Leitungswasser, en: Tap water }
  aliases: [Trinkwasser, Hahnwasser, Kranwasser, drinking water]
  body:
    de: >-
      Leitungswasser wird in Deutschland streng überwacht, kostet fast nichts und muss nicht geschleppt
      werden. In der App ist es grün, genau wie Mineralwasser. Für die letzten Meter kommt es auf die Rohre
      im Haus an; frag im Altbau nach, ob noch Blei verbaut ist. Hat das Wasser länger gestanden, lass es
      laufen, bis es kühl aus dem Hahn kommt.
    en: >-
      Tap water in Germany is closely monitored, costs next to nothing and never needs carrying home. It is
      green in the app, just like mineral water. The last few metres depend on the building's plumbing, so
      in an old house ask whether any lead pipes remain. If the water has been standing, let it run until it
      feels cool.
  relatedIds: [mineral-water, water-hardness, bottle, green]

- id: zero-drinks
  term: { de: Light- und Zero-Getränke, en: Zero and diet drinks }
  aliases: [Cola light, Cola Zero, Diätlimonade, light drinks, diet cola]
  body:
    de: >-
      Zero-Getränke ersetzen Zucker durch Süßungsmittel und sind deshalb in der Regel gelb. Bei „light“ kann
      noch Zucker enthalten sein. Säure und Koffein bleiben oft wie im Original. Wechselst du von
      klassischer Limonade, sparst du viel Zucker, dein Qualitätswert steigt aber erst mit grünen Getränken.
      Ersetz als nächsten Schritt jedes zweite Glas durch Sprudel.
    en: >-
      Zero drinks replace sugar with sweeteners, so they are generally yellow. "Light" versions may still
      hold some sugar. The acid and caffeine often match the original. Switching from a regular soft drink
      saves a lot of sugar, but only green drinks raise your quality score. As a next step, make every other
      glass sparkling water.
  relatedIds: [sweeteners, sugar-free, teeth, yellow]

- id: lemonade
  term: { de: Limonade, en: Fizzy drinks }
  aliases: [Limo, Softdrink, Brause, Tonic, Erfrischungsgetränk, lemonade, soft drinks, pop]
  body:
    de: >-
      Limonade besteht vor allem aus Wasser, Zucker, Säure und Aroma. Säure und Kälte überdecken, wie süß sie
      ist, und auch herbes Tonic enthält viel Zucker. Orangenlimonade ist mit 8,6 g pro 100 ml rot, und ein
      halber Liter liefert 43 g. Nimm die kleine Flasche und lösch den ersten Durst vorher mit Wasser.
    en: >-
      Fizzy drinks are mainly water, sugar, acid and flavouring. Acidity and cold hide how sweet they are, and
      even bitter tonic holds a lot of sugar. At 8.6 g per 100 ml, fizzy orange is red, and half a litre
      supplies 43 g. Choose the small bottle, and take the edge off your thirst with water first.
  relatedIds: [sugar-cube, cola, teeth, swap]

- id: logbook
  term: { de: Logbuch, en: Logbook }
  aliases: [Trinktagebuch, Trinkprotokoll, Statistik, Nachtragen, diary, statistics, Sicherung, backup, Export]
  body:
    de: >-
      Im Logbuch siehst du Menge und Qualität für einen Tag, eine Woche oder vier Wochen. Einträge kannst du
      ändern, löschen und bis zu sieben Tage rückwirkend ergänzen. Sie bleiben auf deinem Gerät; weder
      Krankenkasse noch Arbeitgeber sehen sie. Erstelle deshalb ab und zu in den Einstellungen eine Sicherung;
      mit ihr ziehst du auch auf ein neues Handy um. Schau einmal pro Woche nach, wann du regelmäßig lange
      nichts trinkst, und setz dort an.
    en: >-
      The logbook shows your amount and quality for a day, a week or four weeks. You can edit and delete
      entries, and add them up to seven days back. They stay on your device, unseen by your insurer or
      employer. So make a backup in Settings now and then; it also takes your data to a new phone. Once a
      week, look for times when you regularly go without a drink, and start there.
  relatedIds: [quality-score, streak, serving-size]

- id: sweet-tooth
  term: { de: Lust auf Süßes, en: Sweet tooth }
  aliases: [Heißhunger, Süßgeschmack, Zucker reduzieren, cravings]
  body:
    de: >-
      Süßes zu mögen ist angeboren und keine Willensschwäche. Wie süß dein Kaffee oder deine Schorle sein
      soll, ist aber auch Gewohnheit. Vielen fällt es leichter, in kleinen Stufen zu reduzieren, als von
      heute auf morgen zu verzichten. Nimm etwas weniger Zucker oder etwas mehr Wasser und bleib dabei, bis
      es normal schmeckt. Erst dann kommt die nächste Stufe.
    en: >-
      Liking sweet things is inborn and no lack of willpower. How sweet you want your coffee or spritzer is
      partly habit, though. Many people find small steps easier than stopping overnight. Use a little less
      sugar or a little more water, and stay there until it tastes normal. Only then take the next step.
  relatedIds: [spritzer, swap, sweeteners]

- id: milk
  term: { de: Milch, en: Milk }
  aliases: [Kuhmilch, Vollmilch, whole milk, dairy]
  body:
    de: >-
      Milch liefert Eiweiß, Calcium und Energie. Die DGE rechnet sie deshalb zu den Lebensmitteln und nicht
      zu den Getränken. In der App zählt dagegen alles, was du trinkst, zur Menge. Pure Kuhmilch ist gelb,
      weil sie Milchzucker enthält; als freier Zucker gilt der nicht. Sieh ein Glas Milch als Teil einer
      Mahlzeit und trink gegen den Durst Wasser.
    en: >-
      Milk supplies protein, calcium and energy, so the German Nutrition Society (DGE) treats it as a food
      and not as a drink. The app, by contrast, adds everything you drink to your amount. Plain cow's milk
      is yellow because of its own sugar, which is not free sugar. See a glass as part of a meal, and have
      water for thirst.
  relatedIds: [milk-sugar, plant-drinks, cocoa]

- id: milk-sugar
  term: { de: Milchzucker, en: Lactose }
  aliases: [Laktose, laktosefrei, milk sugar, lactose-free]
  body:
    de: >-
      Milchzucker kommt von Natur aus in Milch vor und zählt laut WHO nicht zum freien Zucker. Die App weist
      ihn deshalb getrennt aus. Für die Klasse gilt trotzdem der gesamte Zucker, darum ist pure Milch gelb.
      Auch laktosefreie Milch ist nicht zuckerfrei: Ihr Milchzucker ist nur aufgespalten. Ob zusätzlich
      gesüßt wurde, verrät dir die Zutatenliste.
    en: >-
      Lactose occurs naturally in milk, and the WHO does not count it as free sugar, so the app shows it
      separately. The class still goes by total sugar, which is why plain milk is yellow. Lactose-free milk
      is not sugar-free either: its lactose has simply been split. The ingredient list tells you whether
      anything sweet was added.
  relatedIds: [milk, free-sugar, yoghurt-drinks]

- id: mineral-water
  term: { de: Mineralwasser, en: Mineral water }
  aliases: [Flaschenwasser, Heilwasser, bottled water]
  body:
    de: >-
      Natürliches Mineralwasser stammt aus geschützten unterirdischen Vorkommen, wird am Quellort abgefüllt
      und muss amtlich anerkannt sein. Wie viel Calcium, Magnesium oder Natrium es enthält, unterscheidet
      sich stark, und das schmeckt man. Für deine Trinkmenge ist es weder besser noch schlechter als
      Leitungswasser. Wenn dir Wasser langweilig vorkommt, probier zwei oder drei Sorten nebeneinander.
    en: >-
      Natural mineral water comes from protected underground sources, is bottled where it emerges and must
      be officially recognised. Its calcium, magnesium and sodium vary widely, and you can taste the
      difference. For your daily amount it is no better or worse than tap water. If you find water dull, try
      two or three kinds side by side.
  relatedIds: [tap-water, spring-water, electrolytes, sparkling-water]

- id: afternoon-dip
  term: { de: Mittagstief, en: Afternoon dip }
  aliases: [Müdigkeit, Nachmittagstief, müde, tiredness, slump]
  body:
    de: >-
      Dass du am frühen Nachmittag müde wirst, gehört zum Takt der inneren Uhr. Eine kurze Nacht, ein
      schweres Essen oder zu wenig Flüssigkeit können das Tief verstärken. Der Griff zu Kaffee oder Cola
      läuft dann oft automatisch. Probier zuerst ein Glas Wasser und ein paar Minuten Bewegung bei
      Tageslicht. Möchtest du danach noch Kaffee, trink ihn mit Genuss.
    en: >-
      Feeling sleepy in the early afternoon is part of your body clock's rhythm. A short night, a heavy
      lunch or too little fluid can deepen the dip, and reaching for coffee or cola often happens on
      autopilot. Try a glass of water and a few minutes of walking in daylight first. If you still want
      coffee afterwards, enjoy it.
  relatedIds: [concentration, caffeine, drink-break]

- id: night-shift
  term: { de: Nachtschicht, en: Night shift }
  aliases: [Nachtdienst, Nachtarbeit, working nights]
  body:
    de: >-
      Nachts ist Koffein besonders verlockend, doch die letzte Tasse kann den Schlaf am Morgen stören. Leg
      Kaffee deshalb eher an den Anfang der Schicht und wechsle später zu Wasser oder Kräutertee. Stell unter
      „Mein Plan“ deine Schlafenszeit ein, dann richten sich Hinweise und Erinnerungen danach. Die Menge zählt
      weiter nach Kalendertagen: Was du nach Mitternacht trinkst, gehört zum neuen Tag. Schau in
      Nachtdienstwochen also lieber auf die Wochenansicht als auf einzelne Tage.
    en: >-
      Caffeine is especially tempting at night, but the last cup can disturb your sleep in the morning. Have
      coffee early in the shift and move on to water or herbal tea later. Set your bedtime in My plan, and
      hints and reminders follow it. The amount still counts by calendar day, so anything after midnight
      belongs to the new one. When you work nights, the week view tells you more than single days.
  relatedIds: [shift-work, sleep, caffeine, streak]

- id: nutrition-table
  term: { de: Nährwerttabelle, en: Nutrition table }
  aliases: [Nährwerte, Etikett, davon Zucker, label, of which sugars]
  body:
    de: >-
      Für die Klasse brauchst du aus der Nährwerttabelle nur eine Zeile: „davon Zucker“, direkt unter den
      Kohlenhydraten. Sie umfasst natürlichen und zugesetzten Zucker. Lies immer die Spalte pro 100 ml,
      nicht die pro Portion. Koffein, Alkohol und Süßungsmittel stehen an anderer Stelle auf dem Etikett.
      Merk dir für den Einkauf die Fünf: Mehr als 5 g Zucker bedeutet Rot.
    en: >-
      To find a drink's class you need just one line of the nutrition table: "of which sugars", under
      carbohydrate. It covers both natural and added sugar. Always read the column per 100 ml, not per
      serving. Caffeine, alcohol and sweeteners appear elsewhere on the label. When shopping, remember the
      number five: more than 5 g of sugar means red.
  relatedIds: [ingredient-list, serving-size, sugar, custom-drink]

- id: saying-no
  term: { de: Nein sagen, en: Saying no }
  aliases: [Feier, Party, Anstoßen, Gruppendruck, peer pressure, celebration]
  body:
    de: >-
      Ob Einstand, Geburtstag oder Betriebsfeier: Oft hast du ein Glas in der Hand, bevor du dich
      entschieden hast. Für ein Nein brauchst du keine Begründung. „Danke, ich nehme ein Wasser“ reicht, und
      anstoßen kannst du damit genauso. Überleg dir vorher, was du trinken möchtest, und hol es dir gleich.
      Wer ein volles Glas hält, wird seltener gefragt.
    en: >-
      At a birthday, leaving do or office party, a glass often lands in your hand before you have decided.
      You owe nobody a reason for saying no. "Thanks, I'll have a water" is enough, and you can toast with
      it just as well. Decide beforehand what you want and fetch it straight away. People holding a full
      glass get asked less.
  relatedIds: [alcohol, if-then-plan, team]

- id: nectar
  term: { de: Nektar, en: Nectar }
  aliases: [Fruchtnektar, Fruchtsaftgetränk, juice drink]
  body:
    de: >-
      Nektar klingt edel, besteht aber aus Saft oder Fruchtmark mit Wasser und darf gesüßt werden. In einem
      Fruchtsaftgetränk steckt meist noch weniger Frucht. Weniger Frucht bedeutet dabei nicht weniger
      Zucker: Viele Sorten liegen über 5 g pro 100 ml und sind rot. Such auf der Packung nach der genauen
      Bezeichnung und vergleich die Zuckerwerte.
    en: >-
      Nectar sounds luxurious, but it is juice or fruit purée thinned with water, and it may be sweetened. A
      "juice drink" usually has less fruit still. Less fruit does not mean less sugar: many kinds are above
      5 g per 100 ml and red. Look for the exact product name on the carton and compare the sugar values.
  relatedIds: [juice, ingredient-list, sugar]

- id: kidneys
  term: { de: Nieren, en: Kidneys }
  aliases: [Niere, Entgiften, Detox, renal]
  body:
    de: >-
      Die Nieren filtern dein Blut und regeln, wie viel Wasser im Körper bleibt. Trinkst du wenig, halten
      sie Wasser zurück; trinkst du viel, scheiden sie mehr aus. Besondere Detox-Getränke brauchen sie dafür
      nicht. Bei einer fortgeschrittenen Nierenerkrankung oder Dialyse gelten die allgemeinen Richtwerte
      nicht: Dann legt deine Ärztin oder dein Arzt die Trinkmenge fest.
    en: >-
      Your kidneys filter your blood and control how much water stays in your body. Drink little and they
      hold water back; drink plenty and they pass more. They need no special detox drinks to do it. With
      advanced kidney disease or on dialysis, the general guide values do not apply: your doctor sets how
      much you drink.
  relatedIds: [body-water, urine-colour, overhydration, fluid-restriction]

- id: no-added-sugar
  term: { de: Ohne Zuckerzusatz, en: No added sugar }
  aliases: [ungesüßt, ohne zugesetzten Zucker, unsweetened]
  body:
    de: >-
      „Ohne Zuckerzusatz“ sagt nur, dass bei der Herstellung kein Zucker hinzugekommen ist. Was die Zutaten
      selbst mitbringen, bleibt drin. Ein Getränk aus Früchten kann deshalb über 5 g pro 100 ml liegen und
      rot sein. Der kleine Hinweis „enthält von Natur aus Zucker“ deutet darauf hin. Wie viel es wirklich
      ist, steht in der Zeile „davon Zucker“.
    en: >-
      "No added sugar" only says that none was put in during production. Whatever the ingredients bring with
      them stays. A drink made from fruit can therefore be above 5 g per 100 ml and red. The small print
      "contains naturally occurring sugars" is your clue. To see how much there really is, read the line "of
      which sugars".
  relatedIds: [juice, sugar-free, plant-drinks]

- id: plant-drinks
  term: { de: Pflanzendrinks, en: Plant-based drinks }
  aliases: [Hafermilch, Haferdrink, Sojamilch, Mandelmilch, oat milk, soya milk, almond milk]
  body:
    de: >-
      Drinks aus Hafer, Soja, Mandel oder Reis unterscheiden sich stark. Bei Hafer und Reis entsteht während
      der Herstellung oft Zucker aus Stärke, auch wenn keiner zugesetzt wird. Ungesüßte Soja- und
      Mandeldrinks enthalten meist wenig davon. Schon eine kleine Menge ergibt Gelb, mehr als 5 g pro 100 ml
      Rot. Leg deine Sorte am besten mit den Packungswerten als eigenes Getränk an.
    en: >-
      Oat, soya, almond and rice drinks differ widely. With oats and rice, production often turns starch
      into sugar even when none is added. Unsweetened soya and almond drinks usually have little. Even a
      small amount means yellow, and more than 5 g per 100 ml means red. Save your brand as a custom drink,
      using the values on the carton.
  relatedIds: [milk, no-added-sugar, nutrition-table]

- id: customer-contact
  term: { de: Pflege und Service, en: Care and service jobs }
  aliases: [Kasse, Verkauf, Kundenkontakt, Callcenter, Station, retail, nursing, call centre]
  body:
    de: >-
      Auf Station, an der Kasse oder am Telefon kommen die anderen zuerst, und die eigene Pause rutscht nach
      hinten. Auf einen ruhigen Moment zu warten klappt dann selten. Nutz die kleinen Lücken: nach der
      Dokumentation, beim Kassenwechsel, zwischen zwei Anrufen. Vereinbart im Team einen erlaubten Platz für
      beschriftete Flaschen, der auf euren üblichen Wegen liegt.
    en: >-
      On a ward, at a till or on the phones, other people come first and your own break keeps slipping.
      Waiting for a quiet moment rarely works. Use the small gaps: after writing notes, at a till change,
      between two calls. As a team, agree on a permitted spot for named bottles, somewhere along your usual
      route.
  relatedIds: [drink-break, team, shift-work]

- id: serving-size
  term: { de: Portionsgröße, en: Serving size }
  aliases: [Glasgröße, Tasse, Becher, Milliliter, portion, glass size, mug]
  body:
    de: >-
      Die Portion auf dem Etikett ist oft kleiner als die Flasche, die du austrinkst. Für einen halben Liter
      musst du die Werte pro 100 ml mit fünf malnehmen. Auch bei Gläsern und Tassen verschätzt man sich
      leicht. Füll deine Lieblingsgefäße einmal mit Wasser und gieß es in einen Messbecher. Leg sie unter
      „Mein Plan“ als deine Gläser an, dann stimmen deine Einträge, ohne dass du raten musst.
    en: >-
      The serving on a label is often smaller than the bottle that you finish. For half a litre, multiply the
      values per 100 ml by five. Glasses and mugs are easy to misjudge too. Fill your favourites with water
      once and tip it into a measuring jug. Add them to My plan as your glasses, and your entries will be
      right without any guessing.
  relatedIds: [nutrition-table, bottle, logbook]

- id: quality-class
  term: { de: Qualitätsklasse, en: Quality class }
  aliases: [Ampel, Farben, Bewertung, traffic light, rating]
  body:
    de: >-
      Jedes Getränk ist grün, gelb oder rot. Dafür prüft die App vier Dinge: Zucker und Koffein pro 100 ml,
      Alkohol und Süßungsmittel. Der ungünstigste Wert entscheidet; die Portionsgröße spielt keine Rolle.
      Die Klassen sind eine einfache Orientierung dieses Programms und kein medizinisches Urteil. Überrascht
      dich eine Farbe, schau beim Getränk nach, was den Ausschlag gegeben hat.
    en: >-
      Every drink is green, yellow or red. The app checks four things: sugar and caffeine per 100 ml,
      alcohol and sweeteners. The least favourable result decides, and serving size plays no part. The
      classes are this programme's simple guide, not a medical verdict. If a colour surprises you, look at
      the drink to see which value decided it.
  relatedIds: [green, yellow, red, quality-score]

- id: quality-score
  term: { de: Qualitätswert, en: Quality score }
  aliases: [Score, Punkte, Trinkqualität, points]
  body:
    de: >-
      Der Qualitätswert ist der Anteil grüner Getränke an deiner Trinkmenge, gerundet auf einer Skala von 0
      bis 100. Sind von 1.500 ml genau 1.200 ml grün, steht er bei 80. Gelb und Rot zählen nur zur
      Gesamtmenge; ohne Einträge siehst du einen Strich. Du musst nicht auf 100 kommen. Am schnellsten
      steigt er, wenn du ein großes gelbes oder rotes Getränk gegen Wasser tauschst.
    en: >-
      Your quality score is the green share of what you drank, rounded, from 0 to 100. If 1,200 ml out of
      1,500 ml is green, it stands at 80. Yellow and red add only to the total, and with no entries you see
      a dash. You do not have to reach 100. It rises fastest when you swap a large yellow or red drink for
      water.
  relatedIds: [quality-class, green, swap]

- id: spring-water
  term: { de: Quellwasser, en: Spring water }
  aliases: [Quelle, Brunnen, Bergquelle, fountain]
  body:
    de: >-
      Quellwasser aus dem Handel kommt aus unterirdischen Vorkommen und wird an der Quelle abgefüllt. Anders
      als Mineralwasser braucht es keine amtliche Anerkennung. In der App ist es grün. Die Quelle am
      Wanderweg ist etwas anderes: Klares Wasser ist nicht automatisch sauber. Füll deine Flasche draußen
      nur dort auf, wo ausdrücklich „Trinkwasser“ steht.
    en: >-
      Spring water sold in shops comes from underground and is bottled at the source. Unlike mineral water,
      it needs no official recognition. It is green in the app. A spring beside a footpath is another
      matter, because clear water is not necessarily clean. Outdoors, refill your bottle only where a sign
      says that it is drinking water.
  relatedIds: [mineral-water, table-water, tap-water]

- id: reference-values
  term: { de: Richtwerte, en: Reference values }
  aliases: [DGE, EFSA, WHO, Referenzwerte, Empfehlungen, Quellen, guidelines, sources]
  body:
    de: >-
      Die Richtwerte in dieser App stammen vor allem von der Deutschen Gesellschaft für Ernährung (DGE), der
      Europäischen Behörde für Lebensmittelsicherheit (EFSA) und der Weltgesundheitsorganisation (WHO). Sie
      beschreiben, was für gesunde Erwachsene im Allgemeinen gilt, und ändern weder Klasse noch Qualitätswert.
      Für Alkohol gibt es keine empfohlene Menge: Die DGE rät, keinen zu trinken. Eine persönliche ärztliche
      Empfehlung hat immer Vorrang.
    en: >-
      The reference values in this app come mainly from the German Nutrition Society (DGE), the European Food
      Safety Authority (EFSA) and the World Health Organization (WHO). They describe what holds for healthy
      adults in general, and they change neither a drink's class nor your score. For alcohol there is no
      recommended amount: the DGE advises drinking none. Your own doctor's advice always comes first.
  relatedIds: [drinking-amount, free-sugar, caffeine, alcohol]

- id: rooibos
  term: { de: Rooibos, en: Rooibos }
  aliases: [Rotbuschtee, Roibusch, redbush]
  body:
    de: >-
      Rooibos wird aus einem südafrikanischen Strauch gewonnen und ist mit der Teepflanze nicht verwandt. Er
      enthält von Natur aus kein Koffein, schmeckt mild und wird auch nach langem Ziehen kaum bitter. Ohne
      Zucker und Milch ist er grün. Probier ihn abends oder gegen Ende der Nachtschicht, wenn du sonst zu
      Schwarztee greifen würdest.
    en: >-
      Rooibos comes from a South African shrub and is unrelated to the tea plant. It is naturally free of
      caffeine, tastes mellow and hardly turns bitter however long it brews. Without sugar or milk it is
      green. Try it in the evening, or towards the end of a night shift, when you would otherwise reach for
      black tea.
  relatedIds: [herbal-tea, black-tea, sleep]

- id: red
  term: { de: Rot, en: Red }
  aliases: [rote Klasse, rote Getränke, red class]
  body:
    de: >-
      Rot ist ein Getränk, wenn es Alkohol enthält oder pro 100 ml mehr als 5 g Zucker oder mehr als 32 mg
      Koffein. Ein Grund genügt. So landen sehr verschiedene Getränke in einer Klasse: Bier, Apfelsaft und
      auch schwarzer Filterkaffee. Rot ist kein Verbot und heißt nicht, dass sie alle gleich wirken: Bei
      Kaffee und Saft kommt es auf die Menge an, Alkohol lässt du laut DGE am besten ganz weg. Lösch den Durst
      mit grünen Getränken.
    en: >-
      A drink is red if it contains alcohol, or more than 5 g of sugar or more than 32 mg of caffeine per
      100 ml. One reason is enough. Very different drinks therefore share the class: beer, apple juice and
      even black filter coffee. Red is no ban, and their effects differ: with coffee and juice the amount
      matters, while the DGE advises drinking no alcohol. Quench your thirst with green drinks.
  relatedIds: [quality-class, filter-coffee, juice, alcohol]

- id: setback
  term: { de: Rückschlag, en: Setback }
  aliases: [Rückfall, Ausrutscher, Dranbleiben, slip, lapse]
  body:
    de: >-
      Ein Tag mit zu wenig Wasser oder viel Cola macht nicht zunichte, was du geübt hast. Solche Tage
      gehören dazu und zeigen dir, wo dein Plan noch eine Lücke hat. War die Flasche leer, der Ablauf
      anders, der Stress groß? Ändere eine Kleinigkeit und mach mit dem nächsten Glas weiter. Nachholen oder
      wiedergutmachen musst du nichts.
    en: >-
      A day with too little water or a lot of cola does not undo what you have practised. Such days are part
      of it, and they show where your plan has a gap. Was the bottle empty, the schedule different, the
      pressure high? Change one small thing and carry on with the next glass. There is nothing to make up
      for.
  relatedIds: [habit, streak, if-then-plan]

- id: shift-work
  term: { de: Schichtarbeit, en: Shift work }
  aliases: [Frühschicht, Spätschicht, Wechselschicht, Schichtdienst, early shift, late shift, rota]
  body:
    de: >-
      Wenn deine Arbeitszeit ständig wechselt, helfen feste Uhrzeiten wenig. Der Ablauf einer Schicht bleibt
      dagegen gleich: umziehen, Übergabe, Pause, Heimweg. Knüpf an jede dieser Stationen ein Glas, dann
      wandert deine Routine von der Früh- in die Spätschicht mit. Füll deine Flasche schon zu Hause, damit
      du nachts oder frühmorgens nicht auf den Automaten angewiesen bist.
    en: >-
      When your hours keep changing, fixed times of day are little help. The shape of a shift stays the
      same, though: get changed, handover, break, journey home. Tie a glass to each of those points and your
      routine will follow you from earlies to lates. Fill your bottle at home, so that you never depend on
      the vending machine.
  relatedIds: [night-shift, anchor, bottle]

- id: sleep
  term: { de: Schlaf, en: Sleep }
  aliases: [Einschlafen, Abend, Schlummertrunk, bedtime, evening, nightcap]
  body:
    de: >-
      Was du abends trinkst, wirkt in die Nacht hinein. Laut EFSA können schon 100 mg Koffein kurz vor dem
      Zubettgehen den Schlaf stören; so viel steckt in gut 220 ml Filterkaffee. Eine feste Stundenzahl als
      Abstand nennt sie nicht; die App nimmt sechs Stunden als Faustregel. Alkohol macht zwar müde, den Schlaf
      aber unruhiger. Probier eine Woche lang aus, wie du schläfst, wenn du deinen letzten Kaffee vorverlegst.
    en: >-
      What you drink in the evening carries into the night. According to EFSA, 100 mg of caffeine close to
      bedtime can disturb sleep; just over 220 ml of filter coffee holds that much. It names no set number of
      hours to leave; the app takes six as a rule of thumb. Alcohol makes you drowsy, but your sleep more
      restless. Try having your last coffee earlier for a week and see how you sleep.
  relatedIds: [caffeine, night-shift, rooibos, alcohol]

- id: spritzer
  term: { de: Schorle, en: Spritzer }
  aliases: [Apfelschorle, Saftschorle, verdünnter Saft, diluted juice]
  body:
    de: >-
      Die DGE empfiehlt für Schorle einen Teil Saft auf drei Teile Wasser. So bleibt pro Schluck ein Viertel
      des Zuckers: Aus Apfelsaft mit 10 g pro 100 ml wird eine gelbe Schorle mit 2,5 g. Gekaufte Apfelschorle
      enthält meist viel mehr Saft und ist oft rot. Misch selbst: Für einen halben Liter brauchst du 125 ml
      Saft und 375 ml Wasser.
    en: >-
      For a spritzer, the German Nutrition Society (DGE) recommends one part juice to three parts water. Each
      sip then has a quarter of the sugar: apple juice with 10 g per 100 ml becomes a yellow drink with 2.5 g.
      Bottled apple spritzer usually has far more juice and is often red. Mix your own: half a litre takes
      125 ml of juice and 375 ml of water.
  relatedIds: [juice, sparkling-water, sweet-tooth]

- id: protective-clothing
  term: { de: Schutzkleidung, en: Protective clothing }
  aliases: [PSA, Maske, Labor, Reinraum, Trinkverbot, PPE, mask, laboratory]
  body:
    de: >-
      Unter Schutzanzug, Maske und Handschuhen staut sich Wärme, und jeder Schluck wird umständlich. Im
      Labor, im Reinraum oder bei Gefahrstoffen ist Trinken am Platz zudem oft verboten. Diese Regeln gehen
      vor. Nutz dafür die Übergänge: ein Glas vor dem Anziehen, eins nach dem Ablegen und Händewaschen.
      Fehlt ein sauberer Platz für Getränke, sprich es im Betrieb an.
    en: >-
      Heat builds up under a protective suit, mask and gloves, and every sip becomes a chore. In
      laboratories, clean rooms or near hazardous substances, drinking is often forbidden, and those rules
      come first. Use the changeovers: one glass before you suit up, another once the gear is off and your
      hands are washed. If there is no clean place for drinks, raise it at work.
  relatedIds: [sweating, drink-break, physical-work]

- id: pregnancy
  term: { de: Schwangerschaft, en: Pregnancy }
  aliases: [schwanger, pregnant, expecting]
  body:
    de: >-
      In der Schwangerschaft gilt laut DGE: **gar kein Alkohol**. Für Koffein nennt die EFSA höchstens 200 mg
      am Tag; Tee und Cola zählen mit, und Energydrinks sind jetzt nichts für dich. An Wasser kommen täglich
      300 ml dazu, aus Getränken und Essen zusammen. Schalte unter „Mein Plan“ „Schwanger oder stillend“ ein,
      dann passt die App die Hinweise zu Koffein und Alkohol an. Persönliche Fragen, auch zu Kräutertees,
      klärst du mit deiner Hebamme oder in der Arztpraxis.
    en: >-
      In pregnancy it is **no alcohol at all**, says the DGE. For caffeine, EFSA gives at most 200 mg a day;
      tea and cola count, and energy drinks are not for you now. Water goes up by 300 ml a day, from drinks
      and food together. Switch on "Pregnant or breastfeeding" in My plan, and the app adjusts what it says
      about caffeine and alcohol. Take personal questions, about herbal teas too, to your midwife or doctor.
  relatedIds: [breastfeeding, alcohol, caffeine, total-water]

- id: black-tea
  term: { de: Schwarzer Tee, en: Black tea }
  aliases: [Schwarztee, Earl Grey, Ostfriesentee, Çay, breakfast tea]
  body:
    de: >-
      Schwarzer Tee liefert laut EFSA etwa 23 mg Koffein pro 100 ml, rund halb so viel wie Filterkaffee.
      Ungesüßt ist er deshalb gelb und zählt ganz normal als Flüssigkeit. Sorte und Ziehzeit verändern den
      Gehalt. Möchtest du weniger Koffein, aber nicht gleich gar keins, tausch einen Becher Kaffee am Tag
      gegen Tee.
    en: >-
      Black tea has about 23 mg of caffeine per 100 ml according to EFSA, roughly half as much as filter
      coffee. Unsweetened, it is therefore yellow, and it counts as fluid like any other drink. Variety and
      brewing time change the figure. If you want less caffeine without giving it up, swap one mug of coffee
      a day for tea.
  relatedIds: [green-tea, filter-coffee, rooibos]

- id: sweating
  term: { de: Schwitzen, en: Sweating }
  aliases: [Schweiß, sweat, perspiration]
  body:
    de: >-
      Schweiß ist deine Klimaanlage: Wenn er auf der Haut verdunstet, kühlt er dich. Dabei verlierst du
      Wasser und etwas Salz. Wie viel, ist von Mensch zu Mensch sehr verschieden, und bei Wind oder
      trockener Luft merkst du es kaum. Nimm ein feuchtes Shirt als Erinnerung und trink schon während der
      Anstrengung, nicht erst danach.
    en: >-
      Sweat is your air conditioning: it cools you as it evaporates from your skin. In the process you lose
      water and some salt. The amount varies a lot from person to person, and in wind or dry air you barely
      notice it. Take a damp shirt as your reminder, and drink during the effort as well as afterwards.
  relatedIds: [heat, electrolytes, physical-work, sport]

- id: streak
  term: { de: Serie, en: Streak }
  aliases: [Tage in Folge, days in a row]
  body:
    de: >-
      Deine Serie zählt, an wie vielen Tagen in Folge du dein Tagesziel erreicht hast. Sie darf heute oder
      gestern enden, reißt also nicht, nur weil der heutige Tag noch läuft. Die Klasse der Getränke spielt
      keine Rolle. Hast du bloß das Eintragen vergessen, kannst du es bis zu sieben Tage später nachholen.
      Und endet eine Serie, bleibt dir die Übung trotzdem.
    en: >-
      Your streak counts the days in a row on which you met your daily target. It may end today or
      yesterday, so it does not break just because today is still under way. The class of your drinks makes
      no difference. If you only forgot to log, you can add drinks up to seven days later. When a streak
      ends, the practice stays with you.
  relatedIds: [daily-target, setback, logbook]

- id: syrup
  term: { de: Sirup, en: Syrup and squash }
  aliases: [Holunderblütensirup, Getränkesirup, Konzentrat, cordial]
  body:
    de: >-
      Sirup ist im Wesentlichen Zucker mit Geschmack, auch der selbst gemachte aus Holunderblüten.
      Entscheidend ist, wie stark du verdünnst: Üblich gemischt hat das Getränk etwa 8 g Zucker pro 100 ml und
      ist rot. Mit halb so viel Sirup im selben Glas sind es 4 g, und es wird gelb. Miss deinen Schuss einmal
      ab und leg die Mischung als eigenes Getränk an.
    en: >-
      Syrup is essentially flavoured sugar, even homemade elderflower cordial. What matters is how far you
      dilute it. Mixed as usual, the drink has about 8 g of sugar per 100 ml and is red. With half the syrup
      in the same glass it has 4 g and turns yellow. Measure your splash once, and save the mix as a custom
      drink.
  relatedIds: [free-sugar, custom-drink, milky-coffee]

- id: smoothie
  term: { de: Smoothie, en: Smoothie }
  aliases: [Fruchtpüree, Obstdrink, fruit shake]
  body:
    de: >-
      In einem Smoothie steckt oft mehr Obst, als du am Stück essen würdest, und er ist in wenigen Schlucken
      weg. Der Zucker der Früchte kommt mit, deshalb sind die meisten rot. Auch grüne Smoothies bestehen
      häufig vor allem aus Apfel und Banane. Sieh einen Smoothie als Zwischenmahlzeit und lösch den Durst
      mit Wasser.
    en: >-
      A smoothie often holds more fruit than you would eat whole, and it is gone in a few gulps. The sugar
      from the fruit comes along too, so most are red. Even green smoothies are often mainly apple and
      banana. Think of one as a snack, and have water for your thirst.
  relatedIds: [juice, fructose, liquid-calories]

- id: spirits
  term: { de: Spirituosen und Cocktails, en: Spirits and cocktails }
  aliases: [Schnaps, Likör, Longdrink, Wodka, Gin, vodka, whisky, liqueur]
  body:
    de: >-
      Kleines Glas, viel Alkohol: 40 ml Whisky oder Gin mit rund 40 % vol enthalten knapp 13 g. In Cocktails
      stecken oft mehrere solcher Portionen, und Saft oder Sirup überdecken den Geschmack. Der Schnaps nach
      dem Essen hilft übrigens nicht beim Verdauen. Die DGE rät, keinen Alkohol zu trinken; wer es trotzdem
      tut, sollte große Mengen und jeden Rausch meiden. Frag an der Bar nach einer Variante ohne.
    en: >-
      Small glass, lots of alcohol: 40 ml of whisky or gin at about 40% holds nearly 13 g. Cocktails often
      contain several such measures, with juice or syrup hiding the taste. A shot after dinner does not help
      digestion, by the way. The DGE advises drinking no alcohol; those who do anyway should avoid large
      amounts and binges. At the bar, ask for a version without.
  relatedIds: [alcohol, abv, standard-glass]

- id: sport
  term: { de: Sport, en: Exercise }
  aliases: [Fitness, Joggen, Laufen, workout, running, gym]
  body:
    de: >-
      Beim Sport brauchst du laut DGE etwa 0,5 bis 1 Liter zusätzlich pro Stunde, je nachdem, wie stark du
      schwitzt. Für die übliche Freizeitrunde genügt Wasser, bei längerer Belastung passt auch eine dünne
      Schorle. Wer direkt von der Arbeit kommt, startet oft schon durstig. Trink deshalb am Nachmittag ein
      Glas und pack die Flasche zu den Sportschuhen.
    en: >-
      Exercise adds about 0.5 to 1 litre an hour, says the German Nutrition Society (DGE), depending on how
      much you sweat. Water is enough for an ordinary workout, and a weak spritzer suits longer efforts.
      People who come straight from work often start out thirsty. Have a glass in the afternoon, and pack
      your bottle with your trainers.
  relatedIds: [sweating, isotonic-drinks, spritzer]

- id: sparkling-water
  term: { de: Sprudel, en: Sparkling water }
  aliases: [Kohlensäure, Selters, Soda, Medium, Wassersprudler, fizzy water, carbonated water]
  body:
    de: >-
      Das Prickeln kommt von gelöstem Kohlendioxid. Sprudel versorgt dich genauso gut wie stilles Wasser und
      ist ebenfalls grün, ob gekauft oder selbst gesprudelt. Manche bekommen davon schneller ein
      Völlegefühl; dann passt Medium besser. Wenn du an Limonade vor allem das Kalte und Spritzige magst,
      ist eiskalter Sprudel einen Versuch wert.
    en: >-
      The bubbles in sparkling water are dissolved carbon dioxide. It hydrates you just as well as still
      water and is green too, whether bought or made at home. Some people feel full sooner and prefer a
      gentler fizz. If what you like about soft drinks is mainly the chill and the tingle, ice-cold
      sparkling water is worth a try.
  relatedIds: [still-water, spritzer, swap]

- id: standard-glass
  term: { de: Standardglas, en: Standard drink }
  aliases: [Alkoholeinheit, Standardgetränk, standard glass, alcohol units]
  body:
    de: >-
      Das Standardglas macht Bier, Wein und Schnaps vergleichbar: Es enthält 10 bis 12 g reinen Alkohol. So
      viel steckt in 300 ml Pils mit 5 % vol oder 125 ml Rotwein mit 11,6 % vol. Ausgeschenkt wird oft mehr.
      Es ist ein Maß und keine empfohlene Menge: Die DGE rät, keinen Alkohol zu trinken, denn schon ein Glas
      ist nicht frei von Risiko. Trinkst du trotzdem, trag die tatsächlichen Milliliter ein.
    en: >-
      A standard drink lets you compare beer, wine and spirits. In Germany it holds 10 to 12 g of pure
      alcohol, as in 300 ml of pilsner at 5% or 125 ml of red wine at 11.6%. Real servings are often larger.
      It is a measure, not a recommended amount: the DGE advises drinking no alcohol, as even one glass is not
      free of risk. If you drink anyway, log the millilitres that you actually had.
  relatedIds: [abv, beer, wine, spirits]

- id: stevia
  term: { de: Stevia, en: Stevia }
  aliases: [Steviolglycoside, E 960, E960, steviol glycosides]
  body:
    de: >-
      Was als Stevia beworben wird, ist meist kein Blatt, sondern ein aufwendig gewonnener Süßstoff:
      Steviolglycoside, auf dem Etikett E 960 oder E 960a bis d. Die App behandelt ihn wie jedes andere
      Süßungsmittel, das Getränk ist also mindestens gelb. Wegen des lakritzartigen Nachgeschmacks wird er
      oft mit Zucker kombiniert. Wirf deshalb auch einen Blick in die Nährwerttabelle.
    en: >-
      What is advertised as stevia is usually not a leaf but a highly refined sweetener: steviol glycosides,
      labelled E 960 or E 960a to d. The app treats it like any other sweetener, so the drink is at least
      yellow. Because of its liquorice-like aftertaste it is often combined with sugar, so look at the
      nutrition table as well.
  relatedIds: [sweeteners, e-numbers, nutrition-table]

- id: still-water
  term: { de: Stilles Wasser, en: Still water }
  aliases: [Naturell, ohne Kohlensäure, plain water, flat water]
  body:
    de: >-
      Stilles Wasser enthält keine oder kaum Kohlensäure. Viele trinken davon leichter ein ganzes Glas, weil
      es nicht im Bauch drückt und man nicht aufstoßen muss. Das ist praktisch beim Sport, bei körperlicher
      Arbeit und wenn du viel sprichst. Die Temperatur ist Geschmackssache. Findest du es fad, probier es
      gut gekühlt oder mit einem Zweig Minze.
    en: >-
      Still water has little or no fizz. Many people find a whole glass easier to finish, since there is no
      bloating or burping. That helps during sport, physical work or a day of talking. Temperature is a
      matter of taste. If it seems bland, try it well chilled or with a sprig of mint.
  relatedIds: [sparkling-water, infused-water, green]

- id: breastfeeding
  term: { de: Stillzeit, en: Breastfeeding }
  aliases: [Stillen, Muttermilch, nursing, breast milk]
  body:
    de: >-
      In der Stillzeit gilt laut DGE wie in der Schwangerschaft: **gar kein Alkohol**. Beim Koffein nennt die
      EFSA höchstens 200 mg am Tag, und Energydrinks sind nichts für Stillende. Weil Muttermilch größtenteils
      aus Wasser besteht, kommen täglich 700 ml dazu, Wasser im Essen eingeschlossen. Stell dir an deinem
      Stillplatz ein Glas bereit, das du mit einer Hand erreichst. Persönliche Fragen klärst du mit deiner
      Hebamme oder in der Arztpraxis.
    en: >-
      While breastfeeding, as in pregnancy, it is **no alcohol at all**, says the DGE. For caffeine, EFSA
      gives at most 200 mg a day, and energy drinks are not for this time. As breast milk is mostly water, you
      need an extra 700 ml a day, including the water in food. Keep a glass where you usually feed, within
      reach of one hand. Take personal questions to your midwife or doctor.
  relatedIds: [pregnancy, alcohol, caffeine, anchor]

- id: sweeteners
  term: { de: Süßungsmittel, en: Sweeteners }
  aliases: [Süßstoff, Sucralose, Saccharin, Cyclamat, Acesulfam K, artificial sweetener]
  body:
    de: >-
      Süßungsmittel machen Getränke ohne Zucker süß. In der App führen sie mindestens zu Gelb, für sich
      allein aber nie zu Rot. Die WHO rät seit 2023 davon ab, Süßstoffe zur Gewichtskontrolle einzusetzen.
      Das ist keine Bewertung ihrer Sicherheit und gilt nicht für Menschen mit Diabetes. Nutz sie, wenn du
      magst, als Zwischenschritt auf dem Weg zu Ungesüßtem.
    en: >-
      Sweeteners make drinks sweet without sugar. In the app they mean at least yellow, but never red on
      their own. Since 2023 the WHO has advised against using non-sugar sweeteners for weight control. That
      is no ruling on toxicity, and it does not cover people with diabetes. If you like, use them as a
      stepping stone towards unsweetened drinks.
  relatedIds: [zero-drinks, aspartame, stevia, polyols]

- id: table-water
  term: { de: Tafelwasser, en: Table water }
  aliases: [Wasserspender, Zapfanlage, water cooler, water dispenser]
  body:
    de: >-
      Tafelwasser wird hergestellt, meist aus Trinkwasser, dem Kohlensäure und Mineralsalze zugesetzt werden
      können. Es ist an keine Quelle gebunden und darf auch aus der Zapfanlage kommen, etwa in der Kantine.
      Als Durstlöscher taugt es so gut wie jedes andere Wasser und zählt grün. Trag es einfach als stilles
      Wasser oder Sprudel ein.
    en: >-
      Table water is a made product, usually drinking water to which carbon dioxide and mineral salts may be
      added. It is not tied to a source and can be served on tap, in a canteen for example. It quenches
      thirst as well as any other water and counts as green. Simply log it as still or sparkling water.
  relatedIds: [mineral-water, tap-water, canteen]

- id: daily-target
  term: { de: Tagesziel, en: Daily target }
  aliases: [Trinkziel, Zielmenge, goal]
  body:
    de: >-
      Dein Tagesziel ist die Menge, die du täglich trinken möchtest. Voreingestellt sind 1.500 ml, möglich
      sind 1.000 bis 4.000 ml. Jedes eingetragene Getränk zählt mit. Änderst du das Ziel in den
      Einstellungen, gilt es ab heute; frühere Tage behalten ihres. Wähl eines, das zu einem normalen Tag
      passt. Bei Herz-, Nieren- oder Lebererkrankungen legt deine Ärztin oder dein Arzt die Menge fest.
    en: >-
      Your daily target is the amount that you aim to drink each day. The default is 1,500 ml, and you can
      set 1,000 to 4,000 ml. Every logged drink counts. A change in Settings applies from today, and earlier
      days keep their own target. Choose one that fits an ordinary day. With heart, kidney or liver disease,
      your doctor sets the amount.
  relatedIds: [drinking-amount, streak, fluid-restriction]

- id: team
  term: { de: Team, en: Colleagues }
  aliases: [Kollegen, Kolleginnen, gemeinsam, Teeküche, workmates]
  body:
    de: >-
      Gute Gewohnheiten stecken an: Schenkt sich jemand Wasser ein, greifen oft auch die anderen zum Glas.
      Eine gemeinsame Karaffe oder eine Teekiste für alle bewirkt deshalb mehr als gute Ratschläge.
      Verzichtet auf Ranglisten und Kommentare, denn der Bedarf ist verschieden und manches privat. Frag
      beim nächsten Gang zum Wasserhahn einfach, wem du etwas mitbringen kannst.
    en: >-
      Good habits are catching: when one person pours some water, others often reach for their glass too. A
      shared jug or a box of teas for everyone therefore does more than good advice. Skip league tables and
      comments, since needs differ and some reasons are private. Next time you head for the tap, simply ask
      who else would like some.
  relatedIds: [meetings, saying-no, drink-break]

- id: toilet-breaks
  term: { de: Toilettenpausen, en: Toilet breaks }
  aliases: [Harndrang, Blase, WC, Klo, bladder, loo]
  body:
    de: >-
      Wer mehr trinkt, muss öfter zur Toilette. Das ist normal, bringt aber manche dazu, bei der Arbeit
      absichtlich wenig zu trinken. Verteil lieber kleinere Mengen über den Tag und nimm das große Glas,
      wenn eine Pause absehbar ist. Fehlt die Gelegenheit, ist das ein Thema für den Betrieb. Schmerzen oder
      ständigen Harndrang solltest du ärztlich abklären lassen.
    en: >-
      Drink more and you will need the toilet more often. That is normal, but it leads some people to hold
      back on purpose at work. Instead, spread smaller amounts over the day and have the big glass when a
      break is in sight. If you never get the chance to go, raise it at work. See your doctor about pain or
      a constant urge.
  relatedIds: [urine-colour, on-the-road, kidneys]

- id: bottle
  term: { de: Trinkflasche, en: Water bottle }
  aliases: [Flasche, Karaffe, Wasserflasche, reusable bottle, jug]
  body:
    de: >-
      Eine eigene Flasche ist Vorrat, Erinnerung und Messbecher zugleich. Fasst sie 750 ml, hast du mit zwei
      Füllungen 1,5 Liter geschafft. Wichtiger als das Material ist, dass sie dicht hält, in deine Tasche
      passt und sich gut reinigen lässt. Spül sie täglich samt Deckel, lass sie offen trocknen und trag sie
      ein, sobald sie leer ist.
    en: >-
      Your own bottle is a supply, a reminder and a measuring jug in one. If it holds 750 ml, two fills make
      1.5 litres. The material matters less than whether it seals, fits your bag and is easy to clean. Wash
      it daily, lid included, leave it open to dry, and log it each time you empty it.
  relatedIds: [serving-size, tap-water, on-the-road]

- id: drinking-amount
  term: { de: Trinkmenge, en: Amount to drink }
  aliases: [Flüssigkeitsbedarf, wie viel trinken, Liter, how much, fluid intake]
  body:
    de: >-
      Die DGE empfiehlt Erwachsenen rund 1,5 Liter Getränke am Tag; weniger als 1 Liter ist zu wenig. Bei
      schwerer Arbeit oder Sport kommen 0,5 bis 1 Liter pro Stunde dazu. Für Menschen mit Herz-, Nieren-
      oder Lebererkrankungen gilt die ärztliche Vorgabe. Rechne am besten in Gläsern: sechs zu 250 ml, je
      zwei am Vormittag, am Nachmittag und gegen Abend.
    en: >-
      The German Nutrition Society (DGE) advises adults to drink about 1.5 litres a day; under 1 litre is
      too little. Hard work or sport adds 0.5 to 1 litre an hour. People with heart, kidney or liver disease
      follow their doctor's figure. It is easier to think in glasses: six of 250 ml, two each in the
      morning, afternoon and early evening.
  relatedIds: [daily-target, total-water, physical-work, fluid-restriction]

- id: drink-break
  term: { de: Trinkpause, en: Drink break }
  aliases: [Pause, Mikropause, Stress, Zeitdruck, short break]
  body:
    de: >-
      Eine Trinkpause dauert kaum eine Minute: Arbeit ablegen, aufstehen, einschenken, in Ruhe trinken.
      Nebenbei erholen sich Augen, Rücken und Kopf. Gerade unter Zeitdruck fällt sie als Erstes weg, weil
      sie sich so leicht verschieben lässt. Leg sie deshalb an einen natürlichen Übergang: Immer wenn eine
      Aufgabe fertig ist, kommt vor der nächsten ein Glas.
    en: >-
      A drink break takes barely a minute: put your work down, stand up, pour, and drink without hurrying.
      Your eyes, back and mind get a rest as well. Under pressure it is the first thing to go, because it is
      so easy to put off. Place it at a natural gap: finish one task, have a glass, start the next.
  relatedIds: [anchor, desk-work, customer-contact]

- id: on-the-road
  term: { de: Unterwegs, en: On the road }
  aliases: [Außendienst, Autofahren, Pendeln, Dienstreise, Lkw, driving, commuting, travel]
  body:
    de: >-
      Im Auto, im Zug oder auf Tour entscheidet oft das Angebot an der Tankstelle oder am Kiosk, was du
      trinkst. Viele sparen außerdem am Wasser, um nicht anhalten zu müssen. Pack deshalb vor der Abfahrt
      eine volle Flasche ein und plane Stopps mit Toilette gleich mit. Trink bei jedem Halt ein paar
      Schlucke, bevor es weitergeht.
    en: >-
      In the car, on the train or on your rounds, what you drink often depends on what the petrol station or
      kiosk sells. Many people also skimp on water to avoid stopping. Pack a full bottle before you leave,
      and plan stops with a toilet from the start. Each time you pull up, have a drink before moving on.
  relatedIds: [bottle, toilet-breaks, if-then-plan]

- id: urine-colour
  term: { de: Urinfarbe, en: Urine colour }
  aliases: [Harn, Pipi, pee, wee]
  body:
    de: >-
      Die Farbe deines Urins verrät grob, ob du genug trinkst. Hellgelb spricht dafür, Dunkelgelb eher
      dagegen. Morgenurin ist von Natur aus kräftiger gefärbt, und auch Rote Bete, Vitaminpräparate oder
      Medikamente können den Ton verändern. Achte deshalb lieber tagsüber darauf. Eine auffällige Farbe, die
      du dir nicht erklären kannst, lässt du am besten ärztlich abklären.
    en: >-
      The colour of your urine is a rough guide to whether you drink enough. Pale yellow suggests you do;
      dark yellow suggests you could use more. It is naturally darker in the morning, and beetroot, vitamin
      supplements or medicines can change it too, so look during the day. See your doctor about any unusual
      colour that you cannot explain.
  relatedIds: [dehydration, kidneys, toilet-breaks]

- id: weekend
  term: { de: Urlaub und Wochenende, en: Weekends and holidays }
  aliases: [Freizeit, freie Tage, Ferien, days off, vacation]
  body:
    de: >-
      Viele Trinkgewohnheiten hängen am Arbeitstag und nehmen sich mit dir frei. Die Flasche steht im Spind,
      das Frühstück ist später, abends gibt es eher Wein oder Bier. Vergleich im Logbuch einmal deine freien
      Tage mit den übrigen. Siehst du einen Unterschied, such dir einen Anker, der überall funktioniert, zum
      Beispiel ein Glas Wasser zu jeder Mahlzeit.
    en: >-
      Many drinking habits belong to the working day and take time off when you do. The bottle is in your
      locker, breakfast is later, and evenings are more likely to bring wine or beer. Compare your days off
      with the rest in your logbook. If they differ, choose an anchor that works anywhere, such as water
      with every meal.
  relatedIds: [anchor, morning-glass, logbook]

- id: digestion
  term: { de: Verdauung, en: Digestion }
  aliases: [Darm, Magen, Ballaststoffe, Verstopfung, gut, fibre, constipation]
  body:
    de: >-
      Ballaststoffe aus Vollkorn, Gemüse und Hülsenfrüchten quellen im Darm auf und brauchen dafür Wasser.
      Wer mehr davon isst, sollte also auch ans Trinken denken. Dass ein Getränk zum Essen der Verdauung
      schadet, ist ein Mythos. Stell dir ruhig zu jeder Mahlzeit ein Glas hin. Anhaltende Beschwerden
      besprichst du am besten in deiner Arztpraxis.
    en: >-
      Fibre from whole grains, vegetables and pulses swells in the gut, and it needs water to do so. If you
      eat more of it, remember to drink too. The idea that drinking with food harms digestion is a myth, so
      do put a glass beside every meal. Talk to your doctor about any trouble that lasts.
  relatedIds: [water-in-food, canteen, polyols]

- id: training
  term: { de: Vier-Wochen-Training, en: Four-week training }
  aliases: [Programm, Kurs, Tagesaufgabe, Einheit, programme, course, daily task, Challenges]
  body:
    de: >-
      Das Training besteht aus 28 kurzen Einheiten mit Text, Video und einer Aufgabe für den Alltag. Ab deinem
      Startdatum öffnet sich jeden Tag eine neue. Verpasste Einheiten bleiben offen, du kannst sie also in
      Ruhe nachholen. Dazu kommen dein Plan, ein Rückblick auf jede Woche und Challenges, bei denen du dir für
      sieben Tage eine Sache vornimmst. Sie gehen wie das Logbuch nach den vier Wochen weiter.
    en: >-
      The training has 28 short units, each with a text, a video and an everyday task. From your start date, a
      new one opens each day. Missed units stay open, so you can catch up at your own pace. Alongside them
      come your plan, a recap of each week, and challenges, which give you one aim for seven days. Like the
      logbook, these go on after the four weeks.
  relatedIds: [habit, logbook, setback]

- id: vitamin-drinks
  term: { de: Vitamingetränke, en: Vitamin drinks }
  aliases: [Multivitaminsaft, ACE, Vitaminwasser, Ingwershot, vitamin water, ginger shot]
  body:
    de: >-
      Zugesetzte Vitamine lassen ein Getränk gesund aussehen, ändern aber nichts an seinem Zucker. Für die
      Klasse spielen sie keine Rolle: Multivitaminsaft ist meist rot, gesüßtes Vitaminwasser gelb oder rot.
      Wer abwechslungsreich isst, braucht solche Getränke in der Regel nicht. Frag dich vor dem Regal, ob du
      es auch ohne das Versprechen auf der Vorderseite kaufen würdest.
    en: >-
      Added vitamins make a drink look healthy but do nothing about its sugar. They play no part in the
      class: multivitamin juice is usually red, and sweetened vitamin water yellow or red. People who eat a
      varied diet generally have no need of such drinks. In the shop, ask yourself whether you would buy it
      without the promise on the front.
  relatedIds: [flavoured-water, nutrition-table, juice]

- id: abv
  term: { de: Volumenprozent, en: Alcohol by volume }
  aliases: [Alkoholgehalt, Vol.-%, Gramm Alkohol, ABV, alcohol content]
  body:
    de: >-
      Die Angabe „% vol“ sagt, welcher Anteil eines Getränks reiner Alkohol ist. In Gramm rechnest du so um:
      Milliliter mal Volumenprozent, geteilt durch 100, mal 0,789. Für 330 ml Bier mit 5 % vol ergibt das
      rund 13 g. Bei einem eigenen Getränk genügt es, die Prozentzahl vom Etikett zu übernehmen. Jeder Wert
      über null führt zu Rot.
    en: >-
      The "% vol" on a label says what share of a drink is pure alcohol. To get grams, multiply the
      millilitres by that figure, divide by 100 and multiply by 0.789. For 330 ml of 5% beer, that makes
      about 13 g. For a custom drink, just copy the percentage from the label. Any value above zero means
      red.
  relatedIds: [alcohol, standard-glass, custom-drink]

- id: water-in-food
  term: { de: Wasser im Essen, en: Water in food }
  aliases: [Obst, Gemüse, Suppe, Melone, fruit, vegetables, soup]
  body:
    de: >-
      Einen guten Teil deines Wassers isst du: Gurken, Tomaten, Melonen und Suppen bestehen größtenteils
      daraus, und selbst gekochte Nudeln liefern etwas. Der Richtwert von rund 1,5 Litern Getränken setzt
      das schon voraus. Eintragen musst du dein Essen deshalb nicht. Denk aber an ein zusätzliches Glas,
      wenn du wenig oder vor allem Trockenes isst.
    en: >-
      You eat a fair share of your water. Cucumbers, tomatoes, melons and soups are mostly made of it, and
      even cooked pasta supplies some. The guide value of about 1.5 litres of drinks already allows for
      this, so there is no need to log food. Do think of an extra glass on days when you eat little, or
      mainly dry things.
  relatedIds: [total-water, digestion, drinking-amount]

- id: flavoured-water
  term: { de: Wasser mit Geschmack, en: Flavoured water }
  aliases: [Near Water, Aromawasser, aromatisiertes Wasser]
  body:
    de: >-
      Klare Flasche, Frucht auf dem Etikett: Das sieht nach Wasser aus, ist aber oft ein gesüßtes
      Erfrischungsgetränk. Ist bloß Aroma zugesetzt, bleibt es grün. Mit Süßungsmitteln oder bis zu 5 g
      Zucker pro 100 ml wird es gelb, mit mehr Zucker rot. Dreh die Flasche vor dem Kauf um und lies
      Zutatenliste und Nährwerttabelle.
    en: >-
      A clear bottle with fruit on the label looks like water, but is often a sweetened soft drink. With
      flavouring alone it stays green. Sweeteners, or up to 5 g of sugar per 100 ml, make it yellow, and
      more sugar makes it red. Turn the bottle round before you buy, and read the ingredients and the
      nutrition table.
  relatedIds: [infused-water, vitamin-drinks, ingredient-list, yellow]

- id: water-hardness
  term: { de: Wasserhärte, en: Hard water }
  aliases: [Kalk, Wasserfilter, Calcium, limescale, water filter]
  body:
    de: >-
      Hartes Wasser enthält viel Calcium und Magnesium. Im Wasserkocher werden daraus Kalkränder, dein
      Körper dagegen nutzt beide als Mineralstoffe. Einen Filter brauchst du wegen des Kalks also nicht,
      auch wenn Tee mit weichem Wasser oft feiner schmeckt. Wie hart dein Wasser ist, verrät dir dein
      Versorger. Falls du filterst, wechsle die Kartusche nach Anleitung.
    en: >-
      Hard water is rich in calcium and magnesium. They leave scale in the kettle, but your body uses both
      as minerals. Limescale is therefore no reason to need a filter, although tea often tastes finer with
      soft water. Your supplier can tell you how hard yours is. If you do filter it, change the cartridge as
      instructed.
  relatedIds: [tap-water, electrolytes, black-tea]

- id: wine
  term: { de: Wein und Sekt, en: Wine }
  aliases: [Rotwein, Weißwein, Weinschorle, Prosecco, Glühwein, sparkling wine]
  body:
    de: >-
      200 ml trockener Rotwein mit 11,6 % vol enthalten rund 18 g Alkohol, deutlich mehr als ein Standardglas.
      Auch Rotwein ist keine Ausnahme: Keine Menge ist frei von Risiko, und die DGE rät, keinen Alkohol zu
      trinken. Weinschorle bleibt rot, denn Wasser verdünnt den Alkohol nur. Anstoßen kannst du auch mit Sekt
      mit 0,0 % vol. Trinkst du trotzdem Wein, nimm das kleine Glas und lass nicht nachschenken.
    en: >-
      200 ml of dry red wine at 11.6% holds about 18 g of alcohol, well over one standard drink. Red wine is
      no exception: no amount is free of risk, and the DGE advises drinking no alcohol. A wine spritzer stays
      red, as water only dilutes the alcohol. A toast works just as well with 0.0% sparkling wine. If you have
      wine anyway, take the small glass and skip top-ups.
  relatedIds: [alcohol, standard-glass, saying-no]

- id: if-then-plan
  term: { de: Wenn-dann-Plan, en: If-then plan }
  aliases: [Vorsatz, Trinkplan, resolution, intention, Mein Plan, My plan]
  body:
    de: >-
      „Ich will mehr trinken“ lässt offen, wann und wie. Ein Wenn-dann-Plan entscheidet das vorab: „Wenn ich
      auf den Kaffee warte, dann trinke ich ein Glas Wasser.“ Das funktioniert auch für Hindernisse: „Wenn ich
      meine Flasche vergessen habe, dann hole ich mir gleich einen Becher.“ Leg dein Wenn unter „Mein Plan“
      als Moment an. Hat er eine Uhrzeit, erinnert dich die App auf Wunsch daran.
    en: >-
      "I want to drink more" leaves open when and how. An if-then plan settles that in advance: "If I am
      waiting for the coffee, then I will drink a glass of water." It works for obstacles too: "If I forget my
      bottle, then I will fetch a cup straight away." Add your "if" to My plan as a moment. Give it a time,
      and the app can remind you.
  relatedIds: [anchor, habit, saying-no]

- id: sugar-cube
  term: { de: Würfelzucker, en: Sugar cube }
  aliases: [Zuckerwürfel, Stück Zucker, sugar lump]
  body:
    de: >-
      Unter Gramm kann man sich wenig vorstellen, unter Zuckerwürfeln schon. Ein Würfel wiegt ungefähr 3 g.
      Teil also den Zucker deiner Portion durch drei: Ein halber Liter Cola mit 10,7 g pro 100 ml enthält rund
      54 g, das sind etwa 18 Würfel. Stapel sie einmal neben deinem Lieblingsgetränk auf. Das Bild bleibt
      länger im Kopf als jede Zahl.
    en: >-
      Grams are hard to picture; sugar cubes are easy. One cube weighs roughly 3 g, so divide the sugar in
      your serving by three. Half a litre of cola at 10.7 g per 100 ml holds about 54 g, or roughly 18 cubes.
      Stack them up next to your favourite drink one day. The picture will stay with you longer than any
      number.
  relatedIds: [sugar, serving-size, free-sugar]

- id: polyols
  term: { de: Xylit und Erythrit, en: Xylitol and erythritol }
  aliases: [Zuckeralkohole, Zuckeraustauschstoffe, Birkenzucker, Sorbit, Polyole, polyols, sugar alcohols, sorbitol]
  body:
    de: >-
      Xylit (E 967), Erythrit (E 968) und Sorbit (E 420) gehören zu den Zuckeralkoholen. Trotz des Namens
      machen sie nicht betrunken und zählen auch nicht als Zucker, sondern als Süßungsmittel. Größere Mengen
      können blähen oder abführend wirken. Süßt du deinen Tee damit, trag ihn als Getränk mit Süßungsmittel
      ein; er ist dann mindestens gelb.
    en: >-
      Xylitol (E 967), erythritol (E 968) and sorbitol (E 420) are polyols, also called sugar alcohols.
      Despite that name they do not make you drunk, and they count as sweeteners, not as sugar. Larger
      amounts can cause wind or have a laxative effect. If you stir them into tea, log it as a drink with
      sweetener; it is then at least yellow.
  relatedIds: [sweeteners, e-numbers, digestion]

- id: mate
  term: { de: Yerba Mate, en: Yerba mate }
  aliases: [Matetee, Mate-Limonade, mate tea]
  body:
    de: >-
      Mate wird aus den Blättern eines südamerikanischen Strauchs aufgegossen. Er sieht aus wie Kräutertee,
      enthält aber Koffein und ist deshalb nie grün. Wie stark er ist, hängt sehr von der Zubereitung ab. In
      Mate-Limonade kommt meist Zucker dazu, auch wenn sie herb schmeckt. Lies dort beide Werte ab und
      rechne sie auf die ganze Flasche hoch.
    en: >-
      Mate is brewed from the leaves of a South American shrub. It may pass for a herbal tea, but it
      contains caffeine and so is never green. Its strength depends greatly on how it is made. Fizzy mate
      drinks usually add sugar, even when they taste dry. Read both values on the label and scale them up to
      the whole bottle.
  relatedIds: [caffeine, guarana, lemonade]

- id: teeth
  term: { de: Zähne, en: Teeth }
  aliases: [Karies, Zahnschmelz, Säure, tooth decay, enamel, acid]
  body:
    de: >-
      Zucker füttert die Bakterien, die Karies verursachen, und Säure greift den Zahnschmelz an. Limonade
      und Saft bringen beides mit, Light-Getränke meist immer noch die Säure. Dabei zählt auch, wie oft
      deine Zähne damit in Berührung kommen. Trink Süßes und Saures also lieber zu einer Mahlzeit und nimm
      für die vielen Schlucke zwischendurch Wasser.
    en: >-
      Sugar feeds the bacteria that cause decay, and acid wears at enamel. Fizzy drinks and juice bring
      both, and most diet drinks still bring the acid. How often your teeth meet them matters as well as how
      much you have. Keep sweet and sour drinks for mealtimes, and use water for all the sips in between.
  relatedIds: [sugar, lemonade, zero-drinks]

- id: overhydration
  term: { de: Zu viel trinken, en: Overhydration }
  aliases: [Überwässerung, Wasservergiftung, drinking too much, water intoxication]
  body:
    de: >-
      Mehr ist nicht automatisch besser. Gesunde Nieren scheiden überschüssiges Wasser zwar aus, brauchen
      dafür aber Zeit. Sehr große Mengen auf einmal können das Salz im Blut gefährlich verdünnen. Im Alltag
      kommt das selten vor. Mach aus dem Trinken trotzdem keinen Wettbewerb und stürz abends nichts
      hinunter, nur um dein Tagesziel noch zu erreichen.
    en: >-
      More is not automatically better. Healthy kidneys get rid of spare water, but they need time to do it.
      Very large amounts at once can dilute the salt in your blood to a dangerous degree. That is rare in
      everyday life. Even so, do not turn drinking into a contest, or force water down at night just to
      reach your target.
  relatedIds: [kidneys, electrolytes, daily-target]

- id: sugar
  term: { de: Zucker, en: Sugar }
  aliases: [Saccharose, Haushaltszucker, Glukose, sucrose, glucose]
  body:
    de: >-
      Für die Klasse eines Getränks zählt sein gesamter Zucker, egal ob er aus Rüben, Obst oder Milch
      stammt. Schon wenig Zucker macht es mindestens gelb. Rot wird es bei mehr als 5 g pro 100 ml; genau
      5 g reichen dafür nicht. Getrunken fällt Zucker kaum auf, weil er schnell geschluckt ist und wenig
      sättigt. Schau zuerst bei dem süßen Getränk nach, das du am häufigsten trinkst.
    en: >-
      A drink's class depends on all its sugar, whether that comes from beet, fruit or milk. Any sugar makes
      it at least yellow. It turns red above 5 g per 100 ml, but not at exactly 5 g. Sugar in drinks is easy
      to miss, as it goes down quickly and hardly fills you. Start by checking the sweet drink that you have
      most often.
  relatedIds: [free-sugar, sugar-cube, nutrition-table, quality-class]

- id: low-sugar
  term: { de: Zuckerarm, en: Low sugar }
  aliases: [wenig Zucker, zuckerreduziert, weniger süß, reduced sugar]
  body:
    de: >-
      Als „zuckerarm“ gilt in der EU ein Getränk mit höchstens 2,5 g Zucker pro 100 ml. Auch wenig Zucker
      macht es mindestens gelb, und ein Liter kann immerhin 25 g enthalten. „Zuckerreduziert“ heißt dagegen
      nur, dass vergleichbare Produkte mehr haben; so ein Getränk kann trotzdem rot sein. Verlass dich im
      Zweifel auf die Zahl in der Nährwerttabelle.
    en: >-
      In the EU, a "low sugar" drink has at most 2.5 g of sugar per 100 ml. Even a little sugar makes it at
      least yellow, and a whole litre can still hold 25 g. "Reduced sugar" is different: it only says that
      similar products have more, and the drink may still be red. When in doubt, trust the number in the
      nutrition table.
  relatedIds: [sugar-free, no-added-sugar, serving-size]

- id: sugar-free
  term: { de: Zuckerfrei, en: Sugar-free }
  aliases: [ohne Zucker, no sugar]
  body:
    de: >-
      „Zuckerfrei“ darf in der EU auf Getränken stehen, die höchstens 0,5 g Zucker pro 100 ml enthalten.
      Über Süßungsmittel und Koffein sagt das Wort nichts. Zuckerfrei bedeutet deshalb nicht automatisch
      grün: Schon ein kleiner Rest Zucker oder ein Süßstoff führt zu Gelb. Schmeckt ein zuckerfreies Getränk
      süß, findest du den Grund meist in der Zutatenliste.
    en: >-
      In the EU, a drink may be called "sugar-free" if it has at most 0.5 g of sugar per 100 ml. The term
      says nothing about sweeteners or caffeine. Sugar-free is therefore not automatically green: a trace of
      sugar or any sweetener means yellow. If a sugar-free drink tastes sweet, the ingredient list will
      usually tell you why.
  relatedIds: [low-sugar, no-added-sugar, zero-drinks]

- id: ingredient-list
  term: { de: Zutatenliste, en: Ingredient list }
  aliases: [Zutaten, Inhaltsstoffe, Etikett, ingredients, label]
  body:
    de: >-
      Die Zutaten stehen nach Gewicht geordnet auf dem Etikett, die größte Menge zuerst. Zucker hat dort
      viele Namen, etwa Saccharose, Dextrose oder Glukose-Fruktose-Sirup. Verteilt er sich auf mehrere
      Zutaten, rutscht jede weiter nach hinten. Die Summe zeigt nur die Nährwerttabelle. Nutz die Liste vor
      allem, um nach zwei Wörtern zu suchen: „Süßungsmittel“ und „Koffein“.
    en: >-
      Ingredients are listed by weight, largest first. Sugar goes by many names there, such as sucrose,
      dextrose or glucose-fructose syrup. When it is split across several ingredients, each slips further
      down the list, and only the nutrition table shows the total. Use the list mainly to look for two
      words: "sweetener" and "caffeine".
  relatedIds: [nutrition-table, e-numbers, fructose]
