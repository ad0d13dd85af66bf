import { ClockProvider } from "./clock";
import { ContentProvider } from "./content";
import { DrinksProvider } from "./drinks";
import { LocaleProvider } from "./locale";
import { LogProvider } from "./log";
import { ProfileProvider } from "./profile";
import { StartupUses } from "./usualDrinks";

const Providers = ({ startup, children }) => (
  <ClockProvider>
    <LocaleProvider initialChoice={startup.chosenLanguage}>
      <ProfileProvider profile={startup.profile} targets={startup.targets}>
        <ContentProvider initialCache={startup.contentCache}>
          <LogProvider initialLog={startup.log}>
            <DrinksProvider initialCustomDrinks={startup.customDrinks}>
              <StartupUses value={startup.uses}>{children}</StartupUses>
            </DrinksProvider>
          </LogProvider>
        </ContentProvider>
      </ProfileProvider>
    </LocaleProvider>
  </ClockProvider>
);

export default Providers;
