import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { AppText, Button, IconButton, Notice, Screen, useAsk } from "../../../components";
import useDiscardGuard from "../../../hooks/useDiscardGuard";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";

/**
 * A screen that edits one part of the plan and closes once that is stored. Save calls `onSave` if the form `isValid`,
 * and otherwise shows its errors through `children(showsErrors)`. `removal` is an optional { question, run }.
 */
const PlanForm = ({ title, isValid, hasChanges, onSave, removal, children }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const ask = useAsk();
  const release = useDiscardGuard(hasChanges);
  const [showsErrors, setShowsErrors] = useState(false);
  const writing = useGuardedMutation(async (write) => {
    await write();
    release();
    navigation.goBack();
  });

  const remove = async () => {
    const actions = [{ label: t.plan.remove, value: true, kind: "danger", testID: "confirm-remove" }];
    if (await ask({ title: removal.question, actions })) writing.mutate(removal.run);
  };

  return (
    <Screen
      title={title}
      action={
        removal && (
          <IconButton icon="trash-2" label={t.plan.remove} onPress={remove} testID="remove-from-plan" />
        )
      }
      footer={
        <>
          {writing.isError && <Notice isError>{t.common.saveFailed}</Notice>}
          {showsErrors && !isValid && (
            <AppText variant="small" tone="danger" centred>
              {t.plan.checkFields}
            </AppText>
          )}
          <Button
            label={t.common.save}
            busy={writing.isPending || writing.isSuccess}
            onPress={() => (isValid ? writing.mutate(onSave) : setShowsErrors(true))}
            testID="save-plan"
          />
        </>
      }
    >
      {children(showsErrors)}
    </Screen>
  );
};

export default PlanForm;
