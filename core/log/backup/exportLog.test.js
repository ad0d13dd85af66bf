import assert from "node:assert/strict";
import test from "node:test";
import { startLogExport } from "./exportLog.js";
import { entryAt, exported, TARGETS, uuid } from "./testing/logs.js";

const TEA = entryAt(1, "2027-01-06T08:05:30.123", { name: 'Tee, "süß"; kalt', sugarG100: 5.1 });

test("an English device gets commas and points", () => {
  assert.equal(
    exported([TEA]),
    "\uFEFFdate,time,utc_offset,drink,amount_ml,quality,sugar_g_100ml,caffeine_mg_100ml,alcohol_pct,sweetener,target_ml," +
      "milk_sugar_g_100ml,entry_id,drink_id,taken_at,created_at\r\n" +
      `2027-01-06,08:05,UTC+01:00,"Tee, ""süß""; kalt",250,red,5.1,0,0,no,1500,0,${uuid(1)},water,ms1799219130123,ms1799219130128\r\n`,
  );
});

test("a German device gets semicolons and decimal commas, a Swiss one semicolons and points", () => {
  assert.match(exported([TEA], { decimalMark: ",", region: "DE" }), /;250;red;"5,1";0;/);
  assert.match(exported([TEA], { decimalMark: ".", region: "CH" }), /;250;red;5\.1;0;/);
});

test("a name is never a formula", () => {
  assert.match(exported([{ ...TEA, name: "=1+1" }]), /,'=1\+1,/);
});

test("pages give the same file as one list", () => {
  const entries = [TEA, entryAt(2, "2027-01-07T09:00")];
  const file = startLogExport({ targets: TARGETS, decimalMark: "." });
  for (const page of [[entries[0]], [], [entries[1]]]) file.add(page);
  assert.equal(file.text(), exported(entries));
});
