import { request } from "./http";
import { isSafeAddress } from "./serverUrl";

test("only HTTPS and this machine count as safe addresses", () => {
  const addresses = [
    "https://coach.example",
    "http://localhost:4000",
    "http://127.0.0.1",
    "http://coach.example",
    "http://localhost.example",
    "http://localhost@coach.example",
  ];
  expect(addresses.map(isSafeAddress)).toEqual([true, true, true, false, false, false]);
});

test("the server's refusal arrives as its error code", async () => {
  await expect(request("GET", "/content?code=NOPE")).rejects.toMatchObject({
    code: "unknownCode",
    status: 404,
  });
});
