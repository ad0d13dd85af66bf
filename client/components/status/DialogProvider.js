import { createContext, useCallback, useContext, useState } from "react";
import { useLocale } from "../../state/locale";
import Dialog from "./Dialog";

const Ask = createContext(null);

/**
 * `ask({ title, message, actions })` resolves with the chosen action's value. A cancel button is added, which
 * resolves with undefined; `cancelLabel` renames it. `details` is an element to show below the message.
 */
export const useAsk = () => useContext(Ask);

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
          details={question.details}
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

export default DialogProvider;
