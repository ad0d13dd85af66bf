import { isAllowedLink, schemeOf } from "@drinking-habit/core/services/links";
import { StyleSheet } from "react-native";
import { AppText, showToast, useAsk } from "../components";
import { unhyphenated } from "../constants/theme";
import { leaveTo } from "../device/links";
import { useLocale } from "../state/locale";

/** `openLink(url)` shows the address and leaves the app only once the user agrees. */
const useOpenLink = () => {
  const { t } = useLocale();
  const ask = useAsk();

  return async (url) => {
    if (!isAllowedLink(url)) return showToast(t.links.refused, { isError: true });
    const scheme = schemeOf(url);
    // Android finds an app only for a scheme in lower case.
    const address = scheme + url.slice(scheme.length);
    const texts = t.links[scheme];
    const agrees = await ask({
      title: texts.title,
      message: (
        <>
          <AppText variant="strong" selectable style={styles.address} testID="link-address">
            {address.replace(/^(mailto|tel):/, "")}
          </AppText>
          {`\n\n${texts.note}`}
        </>
      ),
      actions: [{ label: texts.open, value: true, testID: "open-link" }],
    });
    if (agrees) await leaveTo(address).catch(() => showToast(texts.failed, { isError: true }));
  };
};

const styles = StyleSheet.create({ address: unhyphenated });

export default useOpenLink;
