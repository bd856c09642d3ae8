import "@testing-library/react-native/dont-cleanup-after-each";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, AppState, Platform } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import glyphs from "../../assets/icons/glyphs.json";
import { PhoneRadio } from "../../dev/simulation/phone-radio";
import { SimulatedUnit } from "../../dev/simulation/simulated-unit";
import { FLEET } from "../../dev/vehicles/fleet";
import { systemClock } from "../../src/infrastructure/device/system-clock";
import * as tileViews from "../../src/presentation/tile-view";
import { bridgeTo } from "../contract/ble-plx-bridge";
import { headUnit } from "./car-bridge";

// One story, told in order, on the app exactly as index.ts builds it.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });
const van = new SimulatedUnit(FLEET.serviceVan, systemClock);
const output = (ch) => van.outputs.get(ch);
const tile = (id) => screen.getByTestId(`tile-${id}`);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const perform = (id, actionName) =>
  fireEvent(tile(id), "accessibilityAction", { nativeEvent: { actionName } });

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  AppState.currentState = "active";
  bridgeTo(new PhoneRadio(systemClock, [van]), systemClock);
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const Root = register.mock.calls.findLast(([name]) => name === "main")[1]();
  render(<Root />);
  fireEvent(await screen.findByTestId("frame"), "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
});

afterAll(() => screen.unmount());

test("scan, connect, see the unit's buttons and switch one", async () => {
  expect(screen.getByText("No units yet — tap Scan near the vehicle.")).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Scan" }), { nativeEvent: {} });
  fireEvent.press(await screen.findByText("Service van"), { nativeEvent: {} });
  await screen.findByRole("switch", { name: "Beacon, Off", checked: false });

  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((each) => each.findAllByProps({ testID: "tile-beacon" }).length > 0);
  const tap = detector.props.gesture
    .toGestureArray()
    .find(({ handlerName }) => handlerName === "TapGestureHandler");
  await act(async () => fireGestureHandler(tap, [{ state: State.END }]));
  await screen.findByRole("switch", { name: "Beacon, On", checked: true });
  expect(output(2).on).toBe(true);
});

test("one channel's change draws only its own tile again, and an unchanged status none", async () => {
  const drawn = jest.spyOn(tileViews, "tileView");
  await pass(12_000);
  expect(drawn).not.toHaveBeenCalled();
  van.outputs.drive(8, true);
  await pass(2000);
  expect(drawn.mock.calls.map(([, button]) => button.id)).toEqual(["heater"]);
});

test("with a screen reader a toggle switches, a dimmer adjusts, and a momentary pulses", async () => {
  perform("beacon", "activate");
  for (const action of ["increment", "increment", "increment", "decrement"])
    perform("cargo-light", action);
  fireEvent(tile("lift-up"), "accessibilityTap");
  await pass(400);
  expect([output(2).on, output(3).lvl, output(9).on]).toEqual([false, 20, true]);
  expect(
    screen.getByRole("adjustable", { name: "Cargo light, 20 %", value: { now: 20 } }),
  ).toBeTruthy();
  await pass(110);
  expect(output(9).on).toBe(false);
});

test("tiles take no touch while the grid coasts after a fling", () => {
  const grid = screen.getByTestId("grid");
  fireEvent(grid, "momentumScrollBegin");
  expect(grid).toHaveStyle({ pointerEvents: "none" });
  fireEvent(grid, "momentumScrollEnd");
  expect(grid).toHaveStyle({ pointerEvents: "auto" });
});

test("Edit look is an action on every tile", async () => {
  expect(tile("lift-up").props.accessibilityActions).toContainEqual({
    name: "editLook",
    label: "Edit look",
  });
  perform("lift-up", "editLook");
  expect((await screen.findByLabelText("Label")).props.value).toBe("Lift up");
});

describe("through the car library", () => {
  const top = () => headUnit.stack.at(-1);
  const entry = (title) =>
    (top().buttons ?? top().sections[0].items).find((each) => each.title.text === title);
  async function press(control) {
    await act(async () => control.onPress());
    await pass(200);
  }

  test("the grid switches a button and shows its state in the icon, never the title", async () => {
    headUnit.emit("didConnect");
    await waitFor(() => expect(top().buttons).toHaveLength(Platform.OS === "ios" ? 8 : 6));
    const grid = top();
    await press(entry("Beacon"));
    expect([output(2).on, top()]).toEqual([true, grid]);
    const { glyph, fontName, color, backgroundColor } = entry("Beacon").image;
    expect([glyph, fontName, color.darkColor >>> 0, backgroundColor.darkColor >>> 0]).toEqual([
      glyphs["alarm-light"],
      "auxhand_icons",
      0xff000000,
      0xfff07a2b,
    ]);
  });

  test("a lock in a list asks with a new alert each time, which the app pops itself", async () => {
    await press(top().buttons.at(-1));
    const alerts = [];
    for (const expected of ["Locked", "Unlocked"]) {
      await press(entry("Cargo lock"));
      alerts.push(top().id);
      await press(top().actions[0]);
      expect(entry("Cargo lock")).toMatchObject({
        detailedText: { text: expected },
        checked: undefined,
      });
    }
    expect([new Set(alerts).size, headUnit.overlaps]).toEqual([2, 0]);
  });

  test("going back returns to the grid, from where the list opens again", async () => {
    await press(top().headerActions.find(({ type }) => type === "back"));
    await press(top().buttons.at(-1));
    expect(entry("Cargo lock")).toBeDefined();
  });
});
