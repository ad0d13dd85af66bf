import { AppText, Button, Card, useAsk } from "../../../components";
import { deleteAll } from "../../../state/deleteAll";
import { useLocale } from "../../../state/locale";
import { useRestart } from "../../../state/startup";

const DeleteSection = () => {
  const texts = useLocale().t.settings.deletion;
  const ask = useAsk();
  const restart = useRestart();

  const confirm = async () => {
    const isSure = await ask({
      title: texts.question,
      message: texts.warning,
      actions: [{ label: texts.confirm, value: true, kind: "danger", testID: "delete-all-confirm" }],
    });
    if (isSure) restart(deleteAll);
  };

  return (
    <Card title={texts.title}>
      <AppText variant="small" tone="muted">
        {texts.intro}
      </AppText>
      <Button kind="danger" icon="trash-2" label={texts.button} onPress={confirm} testID="delete-all" />
    </Card>
  );
};

export default DeleteSection;
