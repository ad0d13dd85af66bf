import { currentOffers } from "@drinking-habit/core/services/sponsor";
import { useNavigation } from "@react-navigation/native";
import { Card, Deferred, ListRow, Markdown, MissingContent, Screen } from "../../components";
import { useToday } from "../../state/clock";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";
import { brandOf } from "../../components/sponsor/brand";
import Contact from "./components/Contact";
import LegalLinks from "./components/LegalLinks";
import Masthead from "./components/Masthead";
import Offers from "./components/Offers";
import PrivacyPromise from "./components/PrivacyPromise";
import Questions from "./components/Questions";

const CertificateLink = () => {
  const texts = useLocale().t.certificate;
  const certificate = useContent().programme?.certificate;
  const navigation = useNavigation();
  if (!certificate) return null;
  return (
    <Card flush>
      <ListRow
        icon="award"
        title={texts.title}
        subtitle={texts.from(certificate.minUnits)}
        onPress={() => navigation.navigate("Certificate")}
        testID="open-certificate"
      />
    </Card>
  );
};

const SponsorPage = ({ sponsor }) => {
  const brand = brandOf(sponsor);
  const offers = currentOffers(sponsor, useToday());
  return (
    <>
      <Masthead sponsor={sponsor} brand={brand} />
      {offers.length > 0 && <Offers offers={offers} brand={brand} />}
      <CertificateLink />
      <Deferred>
        {() => (
          <>
            {sponsor.description !== "" && (
              <Card>
                <Markdown text={sponsor.description} testID="sponsor-description" />
              </Card>
            )}
            <PrivacyPromise />
            {sponsor.questions?.length > 0 && <Questions questions={sponsor.questions} brand={brand} />}
            <Contact text={sponsor.contactText} contacts={sponsor.contacts ?? []} brand={brand} />
            {sponsor.legalLinks?.length > 0 && <LegalLinks name={sponsor.name} links={sponsor.legalLinks} />}
          </>
        )}
      </Deferred>
    </>
  );
};

const SponsorScreen = () => {
  const { t } = useLocale();
  const { sponsor } = useContent();
  return (
    <Screen title={t.sponsor.title}>
      {sponsor ? <SponsorPage sponsor={sponsor} /> : <MissingContent />}
    </Screen>
  );
};

export default SponsorScreen;
