import { currentMoments, movedMoments } from "@drinking-habit/core/coach/moments";
import {
  addMinutes,
  betterTipTime,
  checkMyDay,
  CONDITIONS,
  drinkingMinutes,
  isSameMyDay,
  lateHoursOf,
  shiftOf,
  SHIFTS,
} from "@drinking-habit/core/coach/myDay";
import { useState } from "react";
import {
  Card,
  Choices,
  DateTimeField,
  Fact,
  FieldFrame,
  Note,
  Notice,
  Row,
  Toggle,
} from "../../../components";
import { useTextScale } from "../../../device/textScale";
import { useLocale } from "../../../state/locale";
import { changeMyDay, useConditions, useMoments, useMyDay } from "../../../state/plan";
import { useProfile } from "../../../state/profile";
import DayBar from "./DayBar";
import PlanForm from "./PlanForm";

const MyDayScreen = () => {
  const { t } = useLocale();
  const saved = useMyDay();
  const moments = currentMoments(useMoments());
  const conditions = useConditions();
  const { pushConsent, pushTime } = useProfile();
  const [form, setForm] = useState({ ...saved, ...conditions, movesMoments: true, movesTip: true });
  const change = (fields) => setForm({ ...form, ...fields });
  const fieldWidth = { flexGrow: 1, flexBasis: 120 * useTextScale() };

  const { value: myDay, error } = checkMyDay(form);
  const { isPregnant, hasFluidLimit } = form;
  const movable = myDay ? movedMoments(moments, saved, myDay) : [];
  const moved = form.movesMoments ? movable : [];
  const tipTime = myDay && pushConsent && betterTipTime(myDay, pushTime);

  return (
    <PlanForm
      title={t.plan.myDay.title}
      isValid={!error}
      hasChanges={!isSameMyDay(form, saved) || CONDITIONS.some((name) => form[name] !== conditions[name])}
      onSave={() =>
        changeMyDay({
          myDay,
          conditions: { isPregnant, hasFluidLimit },
          moments: moved,
          pushTime: form.movesTip && tipTime,
        })
      }
    >
      {() => (
        <>
          <FieldFrame label={t.plan.myDay.shift}>
            <Choices
              label={t.plan.myDay.shift}
              options={Object.keys(SHIFTS).map((value) => ({
                value,
                label: t.plan.myDay.shifts[value],
                testID: `shift-${value}`,
              }))}
              value={shiftOf(form)}
              onChange={(shift) => change(SHIFTS[shift])}
            />
          </FieldFrame>
          <Row wrap>
            <DateTimeField
              mode="time"
              label={t.plan.myDay.wakeTime}
              value={form.wakeTime}
              onChange={(wakeTime) => change({ wakeTime })}
              style={fieldWidth}
              testID="wake-time"
            />
            <DateTimeField
              mode="time"
              label={t.plan.myDay.bedTime}
              value={form.bedTime}
              onChange={(bedTime) => change({ bedTime })}
              style={fieldWidth}
              testID="bed-time"
            />
          </Row>
          {error && (
            <Notice isError>{error === "tooShort" ? t.plan.myDay.tooShort : t.plan.timeIncomplete}</Notice>
          )}
          {movable.length > 0 && (
            <Toggle
              label={t.plan.myDay.moveMoments}
              value={form.movesMoments}
              onChange={(movesMoments) => change({ movesMoments })}
              testID="move-moments"
            />
          )}
          {tipTime && (
            <Toggle
              label={t.push.moveTo(tipTime)}
              description={t.push.asleep(pushTime)}
              value={form.movesTip}
              onChange={(movesTip) => change({ movesTip })}
              testID="move-tip"
            />
          )}
          {myDay && (
            <Card hero>
              <DayBar
                myDay={myDay}
                marks={moments.map((moment) => moved.find(({ id }) => id === moment.id) ?? moment)}
              />
              {!hasFluidLimit && (
                <Fact
                  label={t.plan.myDay.paceUntil}
                  value={addMinutes(myDay.wakeTime, drinkingMinutes(myDay))}
                />
              )}
              <Fact label={t.plan.myDay.lateFrom} value={lateHoursOf(myDay).from} />
              <Note>{t.plan.myDay.fromToday}</Note>
            </Card>
          )}
          <Card title={t.plan.conditions.title}>
            {CONDITIONS.map((name) => (
              <Toggle
                key={name}
                {...t.plan.conditions[name]}
                value={form[name]}
                onChange={(isOn) => change({ [name]: isOn })}
                testID={`condition-${name}`}
              />
            ))}
          </Card>
        </>
      )}
    </PlanForm>
  );
};

export default MyDayScreen;
