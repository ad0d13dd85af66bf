import { useCallback, useState } from "react";
import { useLocale } from "../../state/locale";
import { createTopic } from "../../state/topic";
import Dialog from "./Dialog";

/**
 * `ask({ title, message, actions })` resolves with the chosen action's value. A cancel button is added, which
 * resolves with undefined; `cancelLabel` renames it.
 */
const [Ask, useAsk] = createTopic();

const DialogProvider = ({ children }) => {
  const { t } = useLocale();
  const [question, setQuestion] = useState(null);
  const ask = useCallback((props) => new Promise((resolve) => setQuestion({ ...props, resolve })), []);

  const answer = (value) => {
    setQuestion(null);
    question.resolve(value);
  };

  return (
    <Ask value={ask}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          actions={[
            ...question.actions,
            { label: question.cancelLabel ?? t.common.cancel, kind: "secondary", testID: "dialog-cancel" },
          ]}
          onAnswer={answer}
        />
      )}
    </Ask>
  );
};

export { useAsk };
export default DialogProvider;
