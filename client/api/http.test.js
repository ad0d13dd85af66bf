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

describe("an answer that takes 30 seconds to arrive", () => {
  let network;

  const outcomeFor = async (byteCount) => {
    jest.useFakeTimers();
    network = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, { signal }) => ({
      ok: true,
      status: 200,
      headers: new Map([["Content-Length", String(byteCount)]]),
      text: () =>
        new Promise((resolve, reject) => {
          setTimeout(resolve, 30_000, '"whole"');
          signal.addEventListener("abort", reject);
        }),
    }));
    const outcome = request("GET", "/content").then(
      ({ data }) => data,
      ({ code }) => code,
    );
    await jest.advanceTimersByTimeAsync(31_000);
    return outcome;
  };

  afterEach(() => {
    network.mockRestore();
    jest.useRealTimers();
  });

  test("is waited for if it is large", async () => expect(await outcomeFor(1_000_000)).toBe("whole"));
  test("times out if it is small", async () => expect(await outcomeFor(100)).toBe("timeout"));
});
