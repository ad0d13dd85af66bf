import { useEffect } from "react";
import { Button } from "../../components";
import { retryOpening, storageFaultOf } from "../../device/storage";
import { useRestart } from "../../state/startup";
import FaultPage from "./FaultPage";

const StorageFaultScreen = ({ error }) => {
  const restart = useRestart();
  useEffect(() => console.error(error), [error]);
  return (
    <FaultPage fault={storageFaultOf(error)}>
      {(t) => <Button label={t.common.retry} onPress={() => retryOpening(restart)} />}
    </FaultPage>
  );
};

export default StorageFaultScreen;
