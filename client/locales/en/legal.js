export default {
  title: "Legal information",
  link: "Imprint",
  names: {
    imprint: "Imprint",
    controller: "Controller of your data",
    dataProtectionOfficer: "Data protection officer",
    accessibility: "Accessibility statement",
  },
  notLoaded: "The provider’s details could not be loaded. Check your connection.",
  notGiven: "The provider has not given its details yet. Please ask whoever hands out the programme code.",
};
