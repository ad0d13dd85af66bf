import { useLocale } from "../../../state/locale";

const UNITS = {
  targetPct: "\u00a0%",
  amountMl: "\u00a0ml",
  greenMl: "\u00a0ml",
  score: "",
  freeSugarG: "\u00a0g",
  caffeineMg: "\u00a0mg",
  lateCaffeineMg: "\u00a0mg",
  alcoholG: "\u00a0g",
};

/** Puts the measures and rules of core/coach/dayRules.js into words. */
const useMeasureText = () => {
  const { t, format } = useLocale();

  // 25.3 g must not look like the 25 g that it exceeds.
  const numberText = ({ bound }, value) => format.number(value, Math.round(value) === bound ? 2 : 0);
  const valueText = (rule, value) => numberText(rule, value) + UNITS[rule.measure];

  const dayRuleText = (rule) =>
    t.challenges.rule[rule.measure](rule.bound > 0 ? valueText(rule, rule.bound) : null, rule.bound === 100) +
    (rule.fromTime ? t.challenges.from(rule.fromTime) : "") +
    (rule.beforeTime ? t.challenges.before(rule.beforeTime) : "");
  const ruleText = (rule) => `${dayRuleText(rule)}\n${t.challenges.onDays(rule.daysToWin)}`;

  return { numberText, valueText, dayRuleText, ruleText, unitOf: (measure) => UNITS[measure].trim() };
};

export default useMeasureText;
