import { memo } from "react";
import { useLocale } from "../../state/locale";
import AppText from "../text/AppText";
import QualityMark from "./QualityMark";
import Row from "../layout/Row";

/** A class as colour, shape and word together. */
const QualityBadge = ({ quality, variant = "label", testID }) => {
  const { t } = useLocale();
  return (
    <Row gap="xs" testID={testID}>
      <QualityMark quality={quality} />
      <AppText variant={variant} tone={quality}>
        {t.quality.name[quality]}
      </AppText>
    </Row>
  );
};

export default memo(QualityBadge);
