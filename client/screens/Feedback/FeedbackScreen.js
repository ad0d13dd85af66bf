import { FEEDBACK_TEXT_MAX } from "@drinking-habit/core/limits";
import { readFeedbackText } from "@drinking-habit/core/services/messages";
import { useState } from "react";
import { Button, Card, EmptyState, Field, Note, Notice, Screen } from "../../components";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { queueFeedback, useFeedback, useFeedbackDelivery } from "../../state/feedback";
import { useLocale } from "../../state/locale";
import { useIsOnline } from "../../state/queries";
import EarlierFeedback from "./components/EarlierFeedback";
import RatingField from "./components/RatingField";

const OUTCOME_ICONS = { queued: "clock", stuck: "wifi-off", sent: "check", refused: "alert-circle" };

const FeedbackForm = ({ onSubmit }) => {
  const { t, format } = useLocale();
  const isOnline = useIsOnline();
  const [rating, setRating] = useState(null);
  const [typed, setTyped] = useState("");
  const [wasTried, setWasTried] = useState(false);
  const text = readFeedbackText(typed);
  const max = format.number(FEEDBACK_TEXT_MAX);
  useDiscardGuard(typed.trim() !== "");

  const sending = useGuardedMutation(async () => {
    setWasTried(true);
    if (rating !== null && !text.error) await onSubmit({ rating, text: text.value });
  });

  return (
    <>
      <Note>{t.feedback.intro}</Note>
      <Card>
        <RatingField
          value={rating}
          error={wasTried && rating === null && t.feedback.noRating}
          onChange={setRating}
        />
        <Field
          multiline
          label={t.feedback.text}
          hint={t.feedback.length(format.number([...typed.trim()].length), max)}
          error={t.chat.textError[text.error]?.(max)}
          value={typed}
          onChangeText={setTyped}
          testID="feedback-text"
        />
      </Card>
      {!isOnline && (
        <Notice icon="wifi-off" testID="no-connection">
          {t.feedback.noConnection}
        </Notice>
      )}
      {sending.error && <Notice isError>{t.common.saveFailed}</Notice>}
      <Button
        label={t.feedback.send}
        busy={sending.isPending}
        onPress={sending.mutate}
        testID="send-feedback"
      />
    </>
  );
};

const FeedbackScreen = ({ navigation }) => {
  const { t } = useLocale();
  const items = useFeedback();
  const { isStuck } = useFeedbackDelivery();
  const [submittedId, setSubmittedId] = useState(null);
  const status = items.find(({ id }) => id === submittedId)?.status;
  const outcome = status === "queued" && isStuck ? "stuck" : status;

  return (
    // The key scrolls back to the top, where the outcome is.
    <Screen key={submittedId} title={t.home.feedback}>
      {outcome ? (
        <Card aria-live="polite">
          <EmptyState
            icon={OUTCOME_ICONS[outcome]}
            {...t.feedback.outcome[outcome]}
            testID="feedback-outcome"
          />
          <Button label={t.feedback.done} onPress={navigation.goBack} testID="feedback-done" />
        </Card>
      ) : (
        <FeedbackForm onSubmit={async (feedback) => setSubmittedId(await queueFeedback(feedback))} />
      )}
      {items.length > 0 && <EarlierFeedback items={items} />}
    </Screen>
  );
};

export default FeedbackScreen;
