import { isAllowedLink } from "../../../core/services/links.js";
import { readPicture } from "../pictures/readPicture.js";
import * as fields from "../reading/fields.js";
import { checkMarkdownField, readMarkdownFiles } from "../reading/markdown.js";
import { readYaml } from "../reading/yamlFile.js";

const { group, link, matching, optional, optionalList, translated } = fields;

const contact = group({
  label: translated,
  phone: optional(
    matching(
      /^\+?(?:[ ()/–-]*\d){3,20}$/,
      "a phone number",
      "Write digits only, with spaces or hyphens if you like, such as +49 30 23125 100.",
    ),
  ),
  email: optional(
    fields.fieldWhere(
      (address) => isAllowedLink(`mailto:${address}`),
      "an email address",
      "Write one address, such as service@insurer.example.",
    ),
  ),
  url: optional(link),
  hours: optional(translated),
}).refine(
  ({ phone, email, url }) => Boolean(phone || email || url),
  fields.fault("gives no way to get in touch", "Add a phone, an email or a url."),
);

const sponsor = group({
  name: translated,
  logo: optional(fields.text),
  contactText: translated,
  brandColor: optional(matching(/^#[0-9a-f]{6}$/i, "a colour", 'Write it with quotes, like "#0B6E63".')),
  offers: optionalList(
    group({
      title: translated,
      text: translated,
      picture: optional(fields.text),
      url: optional(link),
      validUntil: optional(fields.day),
    }),
  ),
  questions: optionalList(group({ question: translated, answer: translated })),
  contacts: optionalList(contact),
  legalLinks: optionalList(group({ label: translated, url: link })),
});

const LOGO = { key: "logo", otherwise: "initials are shown" };
const OFFER_PICTURE = { key: "picture", otherwise: "the offer is shown without one" };

const readSponsor = (folder, id) => {
  const directory = `sponsors/${id}`;
  if (!fields.ID.pattern.test(id)) {
    folder
      .at(directory)
      .error("The folder's name is the sponsor's id, and is not a valid one.", fields.ID.remedy);
  }
  const description = readMarkdownFiles(folder, `${directory}/description`);
  const root = readYaml(folder, `${directory}/sponsor.yaml`);
  if (root === null) return { id };
  for (const question of root.at("questions").items()) checkMarkdownField(question.at("answer"));
  const logoUrl = readPicture(folder, directory, root.at("logo"), LOGO);
  const pictureUrls = root
    .at("offers")
    .items()
    .map((offer) => offer.at("picture"))
    .map((place) =>
      fields.isBlank(place.text) ? null : readPicture(folder, directory, place, OFFER_PICTURE),
    );
  const parsed = root.parse(sponsor);
  const offers = parsed?.offers.map((offer, index) => ({ ...offer, pictureUrl: pictureUrls[index] }));
  return { id, ...parsed, offers, description, logoUrl };
};

export const readSponsors = (folder) => folder.subfolders("sponsors").map((id) => readSponsor(folder, id));

export const sponsorIn = (language, sponsor) => ({
  id: sponsor.id,
  name: sponsor.name[language],
  logoUrl: sponsor.logoUrl,
  description: sponsor.description[language],
  contactText: sponsor.contactText[language],
  brandColor: sponsor.brandColor,
  offers: sponsor.offers.map(({ title, text, pictureUrl, url, validUntil }) => ({
    title: title[language],
    text: text[language],
    pictureUrl,
    url,
    validUntil,
  })),
  questions: sponsor.questions.map(({ question, answer }) => ({
    question: question[language],
    answer: answer[language],
  })),
  contacts: sponsor.contacts.map((entry) => ({
    ...entry,
    label: entry.label[language],
    hours: entry.hours?.[language] ?? null,
  })),
  legalLinks: sponsor.legalLinks.map(({ label, url }) => ({ label: label[language], url })),
});
