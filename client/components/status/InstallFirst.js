import { installsWithoutData } from "../../device/install";
import { useLocale } from "../../state/locale";
import Card from "../layout/Card";
import AppText from "../text/AppText";
import InstallSteps from "./InstallSteps";

/** In a browser on iOS, advises installing before joining. The installed app will ask for `code` again. */
const InstallFirst = ({ code }) => {
  const { t } = useLocale();
  if (!installsWithoutData()) return null;
  return (
    <Card hero title={t.install.firstTitle} testID="install-first">
      <AppText variant="small" tone="muted">
        {t.install.first}
      </AppText>
      <InstallSteps steps={["share", "enterCode"]} />
      {code?.trim() ? (
        <AppText variant="figure" tone="accentLight" centred selectable testID="install-code">
          {code.trim().toUpperCase()}
        </AppText>
      ) : null}
    </Card>
  );
};

export default InstallFirst;
