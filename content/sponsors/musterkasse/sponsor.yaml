# A fictional sponsor with only what every sponsor needs.
name: Musterkasse Nord
logo: logo.png
contactText:
  de: Du erreichst uns montags bis freitags von 8 bis 18 Uhr unter 040 66969 100 oder per E-Mail an hallo@musterkasse.example.
  en: You can reach us from Monday to Friday, 8:00 to 18:00, on 040 66969 100 or by email at hallo@musterkasse.example.
