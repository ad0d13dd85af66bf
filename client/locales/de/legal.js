export default {
  title: "Rechtliches",
  link: "Impressum",
  names: {
    imprint: "Impressum",
    controller: "Verantwortlich für deine Daten",
    dataProtectionOfficer: "Datenschutzbeauftragte Person",
    accessibility: "Erklärung zur Barrierefreiheit",
  },
  notLoaded: "Die Angaben zum Anbieter konnten nicht geladen werden. Prüfe deine Verbindung.",
  notGiven:
    "Der Anbieter hat seine Angaben noch nicht hinterlegt. Frag bitte dort nach, wo du den Programmcode bekommst.",
};
