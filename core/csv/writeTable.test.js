import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { readTable } from "./readTable.js";
import { literal, unguardText, writeRows, writeTable } from "./writeTable.js";

test("writes a BOM, CRLF and the given number format", () => {
  const text = writeTable(["day", "sugar"], [[literal("2027-01-06"), 5.1]], {
    delimiter: ";",
    decimalMark: ",",
  });
  assert.equal(text, '\uFEFFday;sugar\r\n2027-01-06;"5,1"\r\n');
});

test("guards what a spreadsheet would not keep as text, and nothing else", () => {
  for (const name of ["=1+1", "+x", "-x", "@x", "'abc", "007", "1/2", "5. Mai", "1e3", "WAHR"]) {
    assert.equal(writeRows([[name]]), `'${name}\r\n`);
  }
  for (const name of ["7Up", "Mai Tai", "Milch 3.5 %"]) assert.equal(writeRows([[name]]), `${name}\r\n`);
  assert.equal(writeRows([["Tee;=1+1;"]]), `"Tee;'=1+1;"\r\n`);
});

test("any text comes back unchanged", () => {
  const tricky = fc.stringOf(fc.constantFrom(..."=+-@'\",;\t\n 1aeß"));
  const names = fc
    .oneof(tricky, fc.fullUnicodeString())
    .filter((name) => name === name.trimEnd() && !/[\0\r]/.test(name));
  fc.assert(
    fc.property(names, fc.constantFrom(",", ";"), (name, delimiter) => {
      const bytes = Buffer.from(writeTable(["name", "ml"], [[name, 1]], { delimiter }));
      const { rows } = readTable(bytes, { required: ["name", "ml"] });
      assert.equal(unguardText(rows[0].cells.name), name);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
