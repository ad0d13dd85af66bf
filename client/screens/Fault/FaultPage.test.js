import { render, screen } from "@testing-library/react-native";
import FaultPage from "./FaultPage";

test("a fault page is drawn without a navigator around it", () => {
  render(<FaultPage fault="crash">{() => null}</FaultPage>);
  expect(screen.getByText("Something went wrong")).toBeVisible();
});
