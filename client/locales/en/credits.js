export default {
  title: "Sources and credits",
  sections: [
    {
      title: "Figures for drinks",
      facts: [
        [
          "BLS 4.0",
          "Max Rubner-Institut (2025), Bundeslebensmittelschlüssel 4.0, DOI 10.25826/Data20251217-134202-0. Licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0). We selected the figures, converted them to 100 ml, rounded them and calculated mixed drinks from them.",
        ],
        [
          "USDA FNDDS",
          "USDA Agricultural Research Service, Food and Nutrient Database for Dietary Studies 2021–2023. In the public domain (CC0).",
        ],
        ["EFSA", "Caffeine in some drinks follows the European Food Safety Authority (2015)."],
        [
          "“typ.”",
          "Figures marked like this are typical label values, written by an AI model and not measured. The label on your bottle is more exact.",
        ],
      ],
    },
    {
      title: "Texts",
      facts: [
        [
          "Reference values",
          "From the World Health Organization (WHO), EFSA and the German Nutrition Society (DGE); for sugar also from the German societies for obesity (DAG) and diabetes (DDG).",
        ],
        [
          "Training, A–Z, quiz and videos",
          "The texts that come with the app were written by an AI model. They do not replace medical advice.",
        ],
      ],
    },
    {
      title: "Type and icons",
      facts: [
        ["Inter", "© The Inter Project Authors. SIL Open Font License 1.1."],
        ["Feather", "© Cole Bemis. MIT License."],
      ],
    },
  ],
};
