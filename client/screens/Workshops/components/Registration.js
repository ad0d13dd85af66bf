import { NICKNAME_MAX } from "@drinking-habit/core/limits";
import { readNickname } from "@drinking-habit/core/services/messages";
import { useState } from "react";
import { Button, Field } from "../../../components";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import { useLocale } from "../../../state/locale";

const Registration = ({ workshop: { topic, startsAt, freeSeats }, isBusy, onSubmit }) => {
  const { t, format } = useLocale();
  const [wasOpened, setWasOpened] = useState(false);
  const [text, setText] = useState("");
  const [wasTried, setWasTried] = useState(false);
  const nickname = readNickname(text);
  const isOpen = wasOpened && freeSeats !== 0;
  useDiscardGuard(isOpen && text.trim() !== "");

  const submit = () => {
    setWasTried(true);
    if (!nickname.error) onSubmit({ nickname: nickname.value });
  };

  if (!isOpen) {
    return (
      <Button
        kind="secondary"
        label={t.workshops.register}
        aria-label={`${t.workshops.register}: ${topic}, ${format.dateAndTime(startsAt)}`}
        disabled={!freeSeats}
        onPress={() => setWasOpened(true)}
        testID="register"
      />
    );
  }

  return (
    <>
      <Field
        label={t.workshops.nickname}
        hint={t.workshops.nicknameHint}
        error={wasTried && t.workshops.nicknameError[nickname.error]?.(NICKNAME_MAX)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        testID="nickname"
      />
      <Button label={t.workshops.confirm} busy={isBusy} onPress={submit} testID="confirm-registration" />
      <Button kind="quiet" label={t.common.cancel} onPress={() => setWasOpened(false)} />
    </>
  );
};

export default Registration;
