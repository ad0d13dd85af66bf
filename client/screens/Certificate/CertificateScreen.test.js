import { screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { setUnitDone } from "../../state/training";
import { fill, joinFresh, tap } from "../../testing/app";
import { disk } from "../../testing/fileSystem";

jest.mock("expo-file-system", () => require("../../testing/fileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printToFileAsync: async ({ html }) => {
    const uri = "file:///cache/Print/1.pdf";
    require("../../testing/fileSystem").disk.set(uri, html);
    return { uri };
  },
}));

test("the PDF is there while it is shared, and gone afterwards, also after a failure", async () => {
  await joinFresh();
  for (const week of [1, 2, 3]) {
    await Promise.all([1, 2, 3, 4, 5, 6, 7].map((day) => setUnitDone(`${week}-${day}`, true)));
  }
  await tap("open-sponsor");
  await tap("open-certificate");
  await fill("certificate-name", "Łukasz Yılmaz");

  shareAsync.mockRejectedValueOnce(new Error("No share sheet"));
  await tap("make-certificate");
  await screen.findByText(/The PDF could not be made/);
  expect(disk.size).toBe(0);

  const shared = [];
  shareAsync.mockImplementationOnce(async (uri) => shared.push(uri, disk.get(uri)));
  await tap("make-certificate");
  await waitFor(() =>
    expect(shared).toEqual([
      "file:///cache/Print/Certificate.pdf",
      expect.stringMatching(/Łukasz Yılmaz.*21 of 28/s),
    ]),
  );
  await waitFor(() => expect(disk.size).toBe(0));
});
