import { addDays, daysFrom } from "../../../days.js";
import { writeBackup } from "../backupFile.js";
import { entryAt, uuid } from "./logs.js";

const drink = (drinkId, name, values) => ({
  drinkId,
  name,
  sugarG100: 0,
  milkSugarG100: 0,
  caffeineMg100: 0,
  alcoholPct: 0,
  sweetener: 0,
  ...values,
});

const WATER = drink("still-water", "Stilles Wasser");
const COLA = drink("cola", "Cola", { sugarG100: 10.6, caffeineMg100: 10 });
const COFFEE = drink("filter-coffee", "Filterkaffee", { caffeineMg100: 45 });
const KEFIR = drink(`custom-${uuid(1)}`, 'Käfir, "süß" 🥛', {
  sugarG100: 5.1,
  milkSugarG100: 4,
  alcoholPct: 0.5,
});

const ownDrink = ({ drinkId, ...values }, changes) => ({
  id: drinkId,
  ...values,
  archived: 0,
  servingMl: null,
  vessel: null,
  colour: null,
  ...changes,
});

/** Someone who has used every feature, on their 29th day. */
export const sampleBackup = (today) => {
  const days = daysFrom(addDays(today, -28), 29);
  const entries = days.flatMap((day, index) =>
    [
      ["07:15", WATER, 500],
      ["08:00", COFFEE, 200],
      ["09:00", index < 15 ? COLA : KEFIR, 330],
      ["10:00", WATER, 300 + index * 40],
    ].map(([time, copy, amountMl], place) =>
      entryAt(index * 4 + place, `${day}T${time}`, { ...copy, amountMl }),
    ),
  );
  const moment = { id: "m1", cue: "Nach dem Aufstehen", ...WATER, amountMl: 250, weekdays: "1234567" };
  const run = (id, startDay) => ({
    id,
    challengeId: "green-litre",
    title: "Der grüne Liter",
    measure: "greenMl",
    bound: 1000,
    fromTime: null,
    beforeTime: null,
    daysToWin: 5,
    startDay,
    stopDay: null,
    createdAt: Date.parse(startDay),
  });
  return {
    madeOn: today,
    profile: {
      programmeCode: "DEMO",
      startDate: days[0],
      pushTime: "09:30",
      language: null,
      closedPrompts: [],
    },
    tables: {
      targets: [
        { fromDay: days[0], targetMl: 1500 },
        { fromDay: days[14], targetMl: 2000 },
      ],
      customDrinks: [
        ownDrink(KEFIR, { servingMl: 330, vessel: "bottle", colour: "white" }),
        ownDrink(drink(`custom-${uuid(2)}`, "Nie getrunken")),
        ownDrink(drink(`custom-${uuid(3)}`, "Archiviert", { sweetener: 1 }), { archived: 1 }),
      ],
      myDays: [{ fromDay: days[7], wakeTime: "06:30", bedTime: "22:00" }],
      planSwitches: [{ id: 1, isPregnant: 1, hasFluidLimit: 0 }],
      glasses: [{ id: "g1", name: "Bürobecher", amountMl: 350 }],
      moments: [
        { ...moment, fromDay: days[8], lastDay: days[24], time: null },
        { ...moment, fromDay: days[25], lastDay: null, time: "07:00" },
      ],
      mySwap: [{ id: 1, oldDrinkId: "cola", oldName: "Cola", ...WATER, amountMl: 330, fromDay: days[15] }],
      challengeRuns: [run("r1", days[10]), run("r2", days[25])],
      unitProgress: days.slice(0, 24).map((day, index) => ({
        unitKey: `${Math.floor(index / 7) + 1}-${(index % 7) + 1}`,
        doneAt: Date.parse(day),
      })),
      unitNotes: [{ unitKey: "1-1", text: "Weniger Kopfweh.\nMehr Ruhe." }],
      quizAnswers: [
        { id: "a1", questionId: "daily-amount", chosenIndex: 1, correct: 1, answeredAt: Date.parse(today) },
      ],
      unlockedLevels: [{ level: 2 }],
      dailyQuestions: [{ day: today, questionId: "daily-amount", chosenIndex: 1 }],
      entries,
    },
  };
};

/** The file of a backup in which every table has a row. */
export const backupText = (backup) => {
  const columnsOf = ([row]) => Object.keys(row).map((name) => ({ name }));
  const schema = Object.entries(backup.tables).map(([name, rows]) => [name, columnsOf(rows)]);
  return writeBackup(backup, Object.fromEntries(schema));
};
