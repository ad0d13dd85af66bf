import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import * as de from "./de";
import * as en from "./en";

const shapeOf = (texts) =>
  typeof texts === "object"
    ? Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, shapeOf(value)]))
    : typeof texts;

test("German and English have the same texts", () => {
  expect(shapeOf(en)).toEqual(shapeOf(de));
});

test("every text that the code names exists", () => {
  const sources = ["components", "hooks", "navigation", "screens", "state"].flatMap((folder) =>
    readdirSync(join(process.cwd(), folder), { recursive: true })
      .filter((file) => file.endsWith(".js"))
      .map((file) => readFileSync(join(process.cwd(), folder, file), "utf8")),
  );
  const paths = sources.flatMap((source) =>
    [...source.matchAll(/\bt\.((?:\w+\.)+\w+)/g)].map(([, path]) => path),
  );
  expect(paths.length).toBeGreaterThan(100);
  expect(
    paths.filter((path) => path.split(".").reduce((texts, key) => texts?.[key], de) === undefined),
  ).toEqual([]);
});
