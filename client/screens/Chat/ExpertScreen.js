import { usePreventRemove } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { EmptyState, IconButton, Notice, Screen, useAsk } from "../../components";
import { colors } from "../../constants/theme";
import { useTextScale } from "../../device/textScale";
import { hasUnsentText, useExpert } from "../../state/expert";
import { useLocale } from "../../state/locale";
import Queue from "./components/Queue";
import SignInForm from "./components/SignInForm";
import ThreadPane from "./components/ThreadPane";

const TWO_PANES_WIDTH = 760;

const ExpertScreen = () => {
  const { t } = useLocale();
  const ask = useAsk();
  const expert = useExpert();
  const { selected, threads } = expert;
  const hasTwoPanes = useWindowDimensions().width / useTextScale() >= TWO_PANES_WIDTH;
  const isThreadAlone = Boolean(selected) && !hasTwoPanes;
  const hasUnsent = threads.some(hasUnsentText);

  // On a phone, going back leads from a thread to the queue.
  usePreventRemove(isThreadAlone, () => expert.select(null));

  const signOut = async () => {
    const actions = [{ label: t.expert.signOut, value: true, kind: "danger", testID: "discard" }];
    if (!hasUnsent || (await ask({ title: t.expert.unsentTitle, actions }))) expert.signOut();
  };

  if (!expert.isSignedIn) {
    return (
      <Screen title={t.expert.title}>
        <SignInForm error={expert.error} isBusy={expert.code !== null} onSignIn={expert.signIn} />
      </Screen>
    );
  }

  const lostNotice = expert.isLost && (
    <Notice icon="wifi-off" testID="no-connection">
      {t.expert.noConnection}
    </Notice>
  );

  return (
    <Screen
      title={isThreadAlone ? selected.pseudonym : t.expert.title}
      action={
        <IconButton icon="log-out" label={t.expert.signOut} onPress={signOut} testID="expert-sign-out" />
      }
      isWide={hasTwoPanes}
      scrolls={false}
    >
      <View style={styles.panes}>
        {!isThreadAlone && (
          <View style={[styles.queue, hasTwoPanes && styles.divided]}>
            <Queue
              threads={threads}
              selectedId={expert.selectedId}
              onSelect={expert.select}
              notice={lostNotice || (expert.notice === "erased" && <Notice>{t.expert.erased}</Notice>)}
            />
          </View>
        )}
        {(selected || hasTwoPanes) && (
          <View style={styles.thread}>
            {selected ? (
              <ThreadPane key={selected.threadId} expert={expert} notice={isThreadAlone && lostNotice} />
            ) : (
              <EmptyState icon="message-circle" title={t.expert.pick} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  queue: { flex: 2 },
  divided: { borderRightWidth: 1, borderRightColor: colors.hairline },
  thread: { flex: 3 },
});

export default ExpertScreen;
