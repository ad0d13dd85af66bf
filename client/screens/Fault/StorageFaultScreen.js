import { useEffect } from "react";
import { Button } from "../../components";
import { isLockedElsewhere, retryOpening } from "../../device/databaseLock";
import { useRestart } from "../../state/restart";
import FaultPage from "./FaultPage";

const StorageFaultScreen = ({ error }) => {
  const restart = useRestart();
  useEffect(() => console.error(error), [error]);
  return (
    <FaultPage fault={isLockedElsewhere(error) ? "otherTab" : "storage"}>
      {(t) => <Button label={t.common.retry} onPress={() => retryOpening(restart)} />}
    </FaultPage>
  );
};

export default StorageFaultScreen;
