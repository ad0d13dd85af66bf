import assert from "node:assert/strict";
import test from "node:test";
import { readTable } from "./readTable.js";

const COLUMNS = { required: ["name", "sugar_g"], optional: ["note"] };
const read = (text, options) => readTable(Buffer.from(text), { ...COLUMNS, ...options });

const SAVED_FORMS = {
  commas: ['name,sugar_g\nKäfir,"4,1"\n', 2],
  "semicolons, BOM and CRLF": ["\uFEFFname;sugar_g\r\nKäfir;4,1\r\n", 2],
  "tabs and CR": ["name\tsugar_g\rKäfir\t4,1", 2],
  "a sep= line": ["sep=|\nname|sugar_g\nKäfir|4,1", 2],
  "header case, spacing and order": [" Sugar G ;NAME\n 4,1 ; Käfir ", 2],
  "empty rows and columns": [";;;;\n;name;;sugar_g;\n\n;Käfir;;4,1;\n;;;;\n", 4],
  "a title of two lines in one cell": ['"Name, sugar\nand more";\n\nname;sugar_g\nKäfir;4,1', 4],
  "an unknown column": ["name;price;sugar_g\nKäfir;2;4,1", 2],
};

for (const [form, [text, line]] of Object.entries(SAVED_FORMS)) {
  test(`reads a table with ${form}`, () => {
    assert.deepEqual(read(text).rows, [{ line, cells: { name: "Käfir", sugar_g: "4,1", note: "" } }]);
  });
}

test("a cell of two lines is one row, and padding on every row is harmless", () => {
  const { rows } = read('name,sugar_g\n"a\nb",1,\nc,2,');
  assert.deepEqual(
    rows.map(({ line }) => line),
    [2, 3],
  );
});

test("other encodings are refused, not garbled", () => {
  for (const [text, encoding] of [
    ["name,sugar_g\nKäfir,4", "latin1"],
    ["name,sugar_g\nTea,4", "utf16le"],
  ]) {
    assert.deepEqual(readTable(Buffer.from(text, encoding), COLUMNS), { error: { code: "notUtf8" } });
  }
});

const BROKEN = [
  [" \n", { code: "emptyFile" }],
  ["hello", { code: "missingColumns", line: 1, columns: ["name", "sugar_g"] }],
  ["Title\nname,note\na,b", { code: "missingColumns", line: 2, columns: ["sugar_g"] }],
  ["name,sugar_g,Name\na,1,b", { code: "duplicateColumns", line: 1, columns: ["name"] }],
  ['name,sugar_g\na,1\n"b,2\n"c",3', { code: "brokenQuotes", line: 3 }],
  ["name,sugar_g\na,4,1", { code: "extraCells", line: 2 }],
  ["name,sugar_g,note\na,4,\nb,4,1,", { code: "extraCells", line: 3 }],
  ["name,sugar_g\na,1\nb,2\nc,3\nd,4", { code: "tooManyRows" }],
];

for (const [text, error] of BROKEN) {
  test(`${JSON.stringify(text)} is ${error.code}`, () =>
    assert.deepEqual(read(text, { maxRows: 3 }), { error }));
}

test("an endless row is refused where it starts, also if quoted line breaks hide its length", () => {
  for (const row of [",".repeat(5_000_000), `"\n"${",".repeat(4092)}`.repeat(1000)]) {
    assert.deepEqual(read(`name,sugar_g\na,1\n${row}`), { error: { code: "rowTooLong", line: 3 } });
  }
  const unclosed = `name,sugar_g\na,1\n"${"b,2\n".repeat(500_000)}`;
  assert.deepEqual(read(unclosed), { error: { code: "brokenQuotes", line: 3 } });
});

test("a long table is read the same wherever its chunks end", () => {
  const row = '"a ""b""\n,c" ,"1"\n';
  for (let shift = 0; shift < row.length; shift++) {
    const { rows } = read(`name,sugar_g${" ".repeat(shift)}\n${row.repeat(15_000)}`);
    assert.equal(rows.at(-1).line, 15_001);
    assert.deepEqual([...new Set(rows.map(({ cells }) => cells.name + cells.sugar_g))], ['a "b"\n,c1']);
  }
});

test("more line ends than a spreadsheet has rows are refused", () => {
  assert.deepEqual(read("\r".repeat(1_048_577)), { error: { code: "tooManyRows" } });
});
