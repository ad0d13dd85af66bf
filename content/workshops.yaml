# A weekly series has "every", and a single session has "date". Times are in Europe/Berlin unless
# "timeZone" says otherwise. Everyone sees "joinInfo"; only those who registered see "link".
# Keep an id once people have registered, because their seats belong to it.

- id: desk-routines
  topic:
    de: Genug trinken am Schreibtisch
    en: Drinking enough at your desk
  every: Tuesday
  time: "12:15"
  capacity: 10
  joinInfo:
    de: Online per Video, 30 Minuten
    en: Online by video, 30 minutes
  link: https://workshops.quellental.example/schreibtisch

- id: hidden-sugar
  topic:
    de: Zucker in Getränken erkennen und ersetzen
    en: Spotting and swapping the sugar in drinks
  every: Thursday
  time: "17:00"
  capacity: 8
  joinInfo:
    de: Online per Video, 45 Minuten. Bring dein Lieblingsgetränk mit.
    en: Online by video, 45 minutes. Bring your favourite drink.
  link: https://workshops.quellental.example/zucker

- id: shift-work-and-caffeine
  topic:
    de: Kaffee, Schlaf und Schichtarbeit
    en: Coffee, sleep and shift work
  date: 2027-10-20
  time: "14:30"
  capacity: 10
  joinInfo:
    de: Online per Video, 60 Minuten
    en: Online by video, 60 minutes
  link: https://workshops.quellental.example/schicht

- id: working-in-the-heat
  topic:
    de: Richtig trinken bei Hitze und körperlicher Arbeit
    en: Drinking well in the heat and during physical work
  date: 2028-06-14
  time: "11:00"
  capacity: 12
  joinInfo:
    de: Online per Video, 60 Minuten
    en: Online by video, 60 minutes
  link: https://workshops.quellental.example/hitze
