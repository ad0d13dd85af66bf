const units = (count) => (count === 1 ? "unit" : "units");

export default {
  title: "Certificate",
  from: (count) => `For the bonus scheme, after ${count} ${units(count)}`,
  missing: (count) => `${count} more ${units(count)} to your certificate`,
  progress: (done, needed) => `${done} of ${needed} done`,
  toTraining: "Go to the training",
  notOffered: "Your programme offers no certificate",
  askSponsor: "Your health insurer can tell you what proof it accepts.",
  name: "Your name",
  nameHint: "For the PDF only. It is never stored or sent.",
  nameError: {
    blank: () => "Please enter your name.",
    tooLong: (max) => `The certificate has room for ${max} characters.`,
  },
  disclosure:
    "Whoever you hand the certificate to learns that you took part. It says nothing about what you drink.",
  make: "Print or share the PDF",
  failed: "The PDF could not be made. Check your free storage and try again.",
  page: {
    title: "Certificate of participation",
    kind: "Participant’s own declaration",
    statement: "has taken part in a four-week\nworkplace health promotion programme.",
    units,
    programme: "Programme",
    programmeName: (code) => `Drinking Habit Training (${code})`,
    fundedBy: "Funded by",
    period: "Dates",
    unitsDone: "Done",
    countOf: (done, all) => `${done} of ${all} units`,
    declaration:
      "This is my own declaration. I made it in the app on my device. Neither the health insurer nor the app’s provider has checked it.",
    date: "Date",
    signature: "Signature",
  },
};
