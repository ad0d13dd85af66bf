# A challenge lasts seven days and is won on `days` of them. The app puts the rule into words itself, so
# title and text need no figures. The first is proposed to someone who has logged nothing yet.

- id: daily-target
  title:
    de: Tagesziel im Griff
    en: On target
  text:
    de: Verteil deine Gläser über den Tag, dann bleibt am Abend nichts nachzuholen. Eine Flasche in Sichtweite hilft.
    en: Spread your glasses over the day, and there is nothing to catch up on in the evening. A bottle in sight helps.
  measure: targetPct
  atLeast: 100
  days: 5

- id: green-litre
  title:
    de: Der grüne Liter
    en: The green litre
  text:
    de: Wasser und ungesüßter Kräuter- oder Früchtetee zählen. Füll dir morgens eine Karaffe oder Kanne.
    en: Water and unsweetened herbal or fruit tea count. Fill a jug or a pot when your day begins.
  measure: greenMl
  atLeast: 1000
  days: 5

- id: good-start
  title:
    de: Gut in den Tag
    en: A good start
  text:
    de: Ein Glas nach dem Aufstehen und eins in der ersten Pause, mehr braucht es nicht.
    en: One glass when you get up and one at your first break is all it takes.
  measure: amountMl
  atLeast: 500
  before: "12:00"
  days: 5

- id: less-sugar
  title:
    de: Weniger Zucker im Glas
    en: Less sugar in your glass
  text:
    de: Fang bei dem süßen Getränk an, das du am häufigsten trinkst. Nimm ein kleineres Glas, verdünne es oder tausch es gegen Sprudel.
    en: Start with the sweet drink that you have most often. Take a smaller glass, dilute it or swap it for sparkling water.
  measure: freeSugarG
  atMost: 25
  days: 5

- id: mostly-green
  title:
    de: Meistens grün
    en: Mostly green
  text:
    de: Lösch den Durst mit Wasser oder Kräutertee. Für Kaffee und einen kleinen Genuss bleibt trotzdem Platz.
    en: Quench your thirst with water or herbal tea. There is still room for coffee and a small treat.
  measure: score
  atLeast: 70
  days: 5

- id: no-late-caffeine
  title:
    de: Ruhig in die Nacht
    en: A quiet night
  text:
    de: Die Pause darf bleiben, nur die Tasse wechselt. Rooibos und Kräutertee sind frei von Koffein, Cola und Eistee meist nicht.
    en: Keep the break and change the cup. Rooibos and herbal tea are free of caffeine; cola and iced tea usually are not.
  measure: lateCaffeineMg
  atMost: 0
  days: 5

- id: less-caffeine
  title:
    de: Koffein mit Maß
    en: Easy on caffeine
  text:
    de: Behalte die Tassen, die du wirklich genießt. Für die übrigen gibt es Entkoffeinierten oder Kräutertee.
    en: Keep the cups that you really enjoy. For the others, there is decaf or herbal tea.
  measure: caffeineMg
  atMost: 300
  days: 6

- id: no-alcohol
  title:
    de: Eine Woche ohne Alkohol
    en: A week without alcohol
  text:
    de: Stell dir für den Feierabend etwas kalt, auf das du dich freust. Auch „alkoholfreies“ Bier gilt hier als Alkohol, außer es hat 0,0 % vol.
    en: Chill something that you look forward to after work. Even “alcohol-free” beer counts as alcohol here, unless it is 0.0%.
  measure: alcoholG
  atMost: 0
  days: 7
