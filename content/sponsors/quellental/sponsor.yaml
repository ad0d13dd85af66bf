# A fictional sponsor that uses every key. Its phone numbers are reserved for fiction.
name: Quellental Beispielkasse
logo: logo.svg
brandColor: "#0B6E6B"
contactText:
  de: >-
    Fragen zu deiner Versicherung oder zu unseren Angeboten? Ruf uns unter +49 30 23125 100 an, schreib an
    service@quellental.example oder besuch uns auf https://www.quellental.example
  en: >-
    Questions about your insurance or our offers? Call us on +49 30 23125 100, write to
    service@quellental.example or visit us at https://www.quellental.example

offers:
  - title:
      de: Deine Trinkflasche für die Arbeit
      en: Your bottle for work
    text:
      de: 750 ml aus Edelstahl, kostenlos für alle im Programm. Zweimal gefüllt sind das 1,5 Liter.
      en: 750 ml in stainless steel, free for everyone on the programme. Fill it twice and you have 1.5 litres.
    picture: bottle.svg
    url: https://www.quellental.example/trinkflasche
    validUntil: 2032-12-31
  - title:
      de: Persönliche Ernährungsberatung
      en: Personal nutrition advice
    text:
      de: Drei Gespräche per Video oder Telefon, in denen es um deinen Alltag geht. Wir übernehmen die Kosten.
      en: Three conversations by video or phone about your everyday life. We cover the cost.
    picture: advice.svg
    url: https://www.quellental.example/beratung
  - title:
      de: Gesundheitstag für dein Team
      en: A health day for your team
    text:
      de: Wir kommen mit Wasserbar und Zuckerquiz in deinen Betrieb. Frag einfach deine Personalabteilung.
      en: We bring a water bar and a sugar quiz to your workplace. Just ask your HR department.
    picture: water-bar.svg
    validUntil: 2031-09-30

questions:
  - question:
      de: Kostet mich das Programm etwas?
      en: Does the programme cost me anything?
    answer:
      de: Nein. Training, Chat und Workshops sind für dich **kostenlos**.
      en: No. The training, the chat and the workshops are **free** for you.
  - question:
      de: Muss ich bei Quellental versichert sein?
      en: Do I have to be insured with Quellental?
    answer:
      de: Nein. Das Programm steht allen in deinem Betrieb offen, egal wo sie versichert sind.
      en: No. The programme is open to everyone at your workplace, whoever insures them.
  - question:
      de: Erfährt mein Arbeitgeber, was ich trinke?
      en: Will my employer find out what I drink?
    answer:
      de: Nein, und wir auch nicht. Dein Logbuch bleibt **auf deinem Handy**.
      en: No, and neither will we. Your logbook stays **on your phone**.
  - question:
      de: Was passiert nach den vier Wochen?
      en: What happens after the four weeks?
    answer:
      de: >-
        Du kannst weiter Getränke eintragen und alles nachlesen. Wenn du Lust auf mehr hast, schau dir
        [unsere Kurse](https://www.quellental.example/kurse) an.
      en: >-
        You can go on logging drinks and read everything again. If you fancy more, have a look at
        [our courses](https://www.quellental.example/kurse).

contacts:
  - label:
      de: Kundenservice
      en: Customer service
    phone: +49 30 23125 100
    email: service@quellental.example
    url: https://www.quellental.example
    hours:
      de: Mo–Fr 8–20 Uhr, Sa 9–13 Uhr
      en: Mon–Fri 8:00–20:00, Sat 9:00–13:00
  - label:
      de: Gesundheit im Betrieb
      en: Workplace health
    phone: +49 30 23125 240
    url: https://www.quellental.example/betrieb
    hours:
      de: Mo–Do 9–16 Uhr
      en: Mon–Thu 9:00–16:00

legalLinks:
  - label:
      de: Impressum
      en: Legal notice
    url: https://www.quellental.example/impressum
  - label:
      de: Datenschutz
      en: Privacy policy
    url: https://www.quellental.example/datenschutz
  - label:
      de: Barrierefreiheit
      en: Accessibility
    url: https://www.quellental.example/barrierefreiheit
