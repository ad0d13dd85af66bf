export default {
  title: "Quellen und Lizenzen",
  sections: [
    {
      title: "Werte der Getränke",
      facts: [
        [
          "BLS 4.0",
          "Max Rubner-Institut (2025), Bundeslebensmittelschlüssel 4.0, DOI 10.25826/Data20251217-134202-0. Lizenz: CC BY 4.0 (creativecommons.org/licenses/by/4.0). Wir haben die Werte ausgewählt, auf 100 ml umgerechnet, gerundet und Mischgetränke daraus berechnet.",
        ],
        [
          "USDA FNDDS",
          "USDA Agricultural Research Service, Food and Nutrient Database for Dietary Studies 2021–2023. Gemeinfrei (CC0).",
        ],
        [
          "EFSA",
          "Das Koffein einiger Getränke folgt der Europäischen Behörde für Lebensmittelsicherheit (2015).",
        ],
        [
          "„typ.“",
          "So markierte Werte sind typische Etikettangaben, von einem KI-Modell geschrieben und nicht gemessen. Das Etikett deiner Flasche ist genauer.",
        ],
      ],
    },
    {
      title: "Texte",
      facts: [
        [
          "Richtwerte",
          "Von der Weltgesundheitsorganisation (WHO), der EFSA und der Deutschen Gesellschaft für Ernährung (DGE); für Zucker auch von den Fachgesellschaften für Adipositas (DAG) und Diabetes (DDG).",
        ],
        [
          "Training, A–Z, Quiz und Videos",
          "Die mitgelieferten Texte hat ein KI-Modell geschrieben. Sie ersetzen keinen ärztlichen Rat.",
        ],
      ],
    },
    {
      title: "Schrift und Symbole",
      facts: [
        ["Inter", "© The Inter Project Authors. SIL Open Font License 1.1."],
        ["Feather", "© Cole Bemis. MIT License."],
      ],
    },
  ],
};
