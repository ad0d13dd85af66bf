import { isAllowedLink } from "@drinking-habit/core/services/links";
import { isEmbeddedPicture } from "@drinking-habit/core/services/sponsor";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Card, Row } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import { useLocale } from "../../../state/locale";
import LinkRow from "./LinkRow";
import Section from "./Section";

// In a narrower window, a word such as "Ernährungsberatung" does not fit beside a picture.
const SIDE_BY_SIDE_WIDTH = 350;

/** With `isLarge` the picture spans the card, and otherwise it stands beside the title. */
const Offer = ({ offer: { title, text, pictureUrl, url, validUntil }, brand, isLarge }) => {
  const { t, format } = useLocale();
  const [brokenUrl, setBrokenUrl] = useState(null);
  const hasLink = isAllowedLink(url);
  const picture = isEmbeddedPicture(pictureUrl) && pictureUrl !== brokenUrl && (
    <View style={[styles.picture, isLarge ? styles.large : styles.small]} testID="offer-picture">
      <Image
        source={{ uri: pictureUrl }}
        accessibilityLabel=""
        // The database holds the picture. A copy on disk would outlive "delete all".
        cachePolicy="none"
        onError={() => setBrokenUrl(pictureUrl)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );

  return (
    <Card style={styles.card} testID="sponsor-offer">
      {isLarge && picture}
      <View style={[styles.body, hasLink && styles.aboveLink]}>
        <Row gap="md">
          {!isLarge && picture}
          <View style={styles.heading}>
            <AppText variant="button" role="heading" aria-level={3}>
              {title}
            </AppText>
            {validUntil ? (
              <AppText variant="label" style={{ color: brand.accent }}>
                {t.sponsor.validUntil(format.fullDate(validUntil))}
              </AppText>
            ) : null}
          </View>
        </Row>
        <AppText variant="small" tone="muted" style={styles.text}>
          {text}
        </AppText>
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
      </View>
    </Card>
  );
};

const Offers = ({ offers, brand }) => {
  const { t } = useLocale();
  const needsFullWidth = useWindowDimensions().width / useTextScale() < SIDE_BY_SIDE_WIDTH;
  return (
    <Section title={t.sponsor.offers}>
      {offers.map((offer, index) => (
        <Offer key={index} offer={offer} brand={brand} isLarge={index === 0 || needsFullWidth} />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  picture: { overflow: "hidden", backgroundColor: colors.paper },
  large: { aspectRatio: 2 },
  small: { width: 92, height: 69, borderRadius: radius.control },
  body: { padding: space.card },
  aboveLink: { paddingBottom: space.sm },
  heading: { flex: 1 },
  text: { marginTop: space.sm },
});

export default Offers;
