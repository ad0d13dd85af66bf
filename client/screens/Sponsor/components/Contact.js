import { linksOfContact, splitContacts } from "@drinking-habit/core/services/contacts";
import { StyleSheet, View } from "react-native";
import { AppText, Card, TextLink } from "../../../components";
import { colors, space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";
import LinkRow from "./LinkRow";
import Section from "./Section";

const ContactText = ({ text }) => {
  // A phone number that breaks across lines reads as two, but large text leaves it no line of its own.
  const gap = useIsLargeText() ? " " : "\u00a0";
  return (
    <AppText testID="sponsor-contact-text">
      {splitContacts(text).map((piece, index) =>
        piece.url ? (
          <TextLink key={index} url={piece.url}>
            {piece.text.replaceAll(" ", gap)}
          </TextLink>
        ) : (
          piece.text
        ),
      )}
    </AppText>
  );
};

const ServiceContact = ({ contact, brand }) => (
  <View style={styles.contact} testID="sponsor-contact">
    <AppText variant="button" role="heading" aria-level={3}>
      {contact.label}
    </AppText>
    {contact.hours ? (
      <AppText variant="small" tone="muted">
        {contact.hours}
      </AppText>
    ) : null}
    {linksOfContact(contact).map(({ text, url }, index) => (
      <LinkRow key={index} text={text} label={`${contact.label}: ${text}`} url={url} color={brand.accent} />
    ))}
  </View>
);

const Contact = ({ text, contacts, brand }) => (
  <Section title={useLocale().t.sponsor.contact}>
    <Card>
      <ContactText text={text} />
      {contacts.map((contact, index) => (
        <ServiceContact key={index} contact={contact} brand={brand} />
      ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  contact: {
    marginBottom: -space.xs,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export default Contact;
