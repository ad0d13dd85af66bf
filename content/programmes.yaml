# One entry for each programme code. Both are samples with fictional sponsors.
# Once an expert has reviewed the content, add:  review: { by: Their name, on: 2027-03-31 }

- code: DEMO
  sponsorId: quellental
  weeks: 4
  timeZone: Europe/Berlin
  certificate: { minUnits: 20 }
  chatHours:
    - { weekday: Monday, from: "00:00", to: "24:00" }
    - { weekday: Tuesday, from: "00:00", to: "24:00" }
    - { weekday: Wednesday, from: "00:00", to: "24:00" }
    - { weekday: Thursday, from: "00:00", to: "24:00" }
    - { weekday: Friday, from: "00:00", to: "24:00" }
    - { weekday: Saturday, from: "00:00", to: "24:00" }
    - { weekday: Sunday, from: "00:00", to: "24:00" }

- code: MUSTER
  sponsorId: musterkasse
  weeks: 4
  chatHours:
    - { weekday: Monday, from: "09:00", to: "12:00" }
    - { weekday: Monday, from: "14:00", to: "17:00" }
    - { weekday: Tuesday, from: "09:00", to: "12:00" }
    - { weekday: Tuesday, from: "14:00", to: "17:00" }
    - { weekday: Wednesday, from: "09:00", to: "12:00" }
    - { weekday: Wednesday, from: "14:00", to: "17:00" }
    - { weekday: Thursday, from: "09:00", to: "12:00" }
    - { weekday: Thursday, from: "14:00", to: "17:00" }
    - { weekday: Friday, from: "09:00", to: "12:00" }
    - { weekday: Friday, from: "14:00", to: "17:00" }
