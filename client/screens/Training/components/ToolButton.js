import { addDays } from "@drinking-habit/core/days";
import { TOOLS } from "@drinking-habit/core/learning/unitTools";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components";
import { useToday } from "../../../state/clock";
import { useOpenLogSheet } from "../../../state/draft";
import { useLocale } from "../../../state/locale";

const tab = (screen, params) => ["Tabs", { screen, params }, { pop: true }];

const routesOn = (today) => ({
  logbookYesterday: tab("Logbook", { view: "day", day: addDays(today, -1) }),
  logbookWeek: tab("Logbook", { view: "week", day: today }),
  logbookFourWeeks: tab("Logbook", { view: "fourWeeks", day: today }),
  sugarToday: ["Intake", { substance: "freeSugarG" }],
  caffeineToday: ["Intake", { substance: "caffeineMg" }],
  compare: ["Compare"],
  mix: ["Mix"],
  labelReader: ["LabelReader"],
  myDay: ["MyDay"],
  glass: ["Glass"],
  moment: ["Moment"],
  proposedPlan: ["ProposedPlan"],
  plan: tab("Training", { view: "plan" }),
  reminders: ["Reminders"],
  swap: ["MySwap"],
  challenges: tab("Training", { view: "challenges" }),
});

/** Opens one of the TOOLS. For none, or for one of a later release, there is no button. */
const ToolButton = ({ tool, kind = "secondary" }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openLogSheet = useOpenLogSheet();
  const today = useToday();
  if (!TOOLS.includes(tool)) return null;

  const open = () => (tool === "log" ? openLogSheet() : navigation.navigate(...routesOn(today)[tool]));
  return <Button kind={kind} label={t.training.tools[tool]} onPress={open} testID="open-tool" />;
};

export default ToolButton;
