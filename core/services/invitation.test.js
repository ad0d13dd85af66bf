import assert from "node:assert/strict";
import { test } from "node:test";
import { codeOfInvitation, invitationUrl } from "./invitation.js";

test("an invitation gives back its code", () => {
  for (const code of ["DEMO", "SÜD-7_Ł", "007"]) {
    assert.equal(codeOfInvitation(invitationUrl("https://drinks.example:8443", code)), code);
  }
});

test("only an invitation has a code, also in the phone app's scheme", () => {
  for (const [url, code] of [
    ["drinkinghabits://join/DEMO", "DEMO"],
    ["drinkinghabits:///join/demo/", "demo"],
    ["https://drinks.example/join/DEMO?from=intranet#top", "DEMO"],
    ["drinkinghabits://join/%E0%A4%A", "%E0%A4%A"],
    ["https://drinks.example/join/DEMO/poster", null],
    ["https://drinks.example/?next=/join/DEMO", null],
    ["https://drinks.example/join/", null],
    [null, null],
  ]) {
    assert.equal(codeOfInvitation(url), code, url);
  }
});
