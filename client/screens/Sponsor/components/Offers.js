import { isAllowedLink } from "@drinking-habit/core/services/links";
import { StyleSheet } from "react-native";
import { AppText, Card } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import LinkRow from "./LinkRow";
import Section from "./Section";

const Offer = ({ offer: { title, text, url, validUntil }, brand }) => {
  const { t, format } = useLocale();
  const hasLink = isAllowedLink(url);
  return (
    <Card style={[styles.offer, hasLink && styles.aboveLink]} testID="sponsor-offer">
      <AppText variant="button" role="heading" aria-level={3}>
        {title}
      </AppText>
      {validUntil ? (
        <AppText variant="label" style={{ color: brand.accent }}>
          {t.sponsor.validUntil(format.fullDate(validUntil))}
        </AppText>
      ) : null}
      <AppText tone="muted">{text}</AppText>
      {hasLink && (
        <LinkRow
          text={t.sponsor.toOffer}
          label={`${t.sponsor.toOffer}: ${title}`}
          url={url}
          icon="external-link"
          color={brand.accent}
          testID="open-offer"
        />
      )}
    </Card>
  );
};

const Offers = ({ offers, brand }) => (
  <Section title={useLocale().t.sponsor.offers}>
    {offers.map((offer, index) => (
      <Offer key={index} offer={offer} brand={brand} />
    ))}
  </Section>
);

const styles = StyleSheet.create({ offer: { gap: space.xs }, aboveLink: { paddingBottom: space.sm } });

export default Offers;
