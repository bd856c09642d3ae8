import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Linking, NativeModules } from "react-native";
import { PageVisit } from "../../src/components/gateway/page-visit";
import { Scheduler } from "../../src/domain/time/scheduler";
import { gatewayPageOf } from "../../src/domain/units/gateway-page";
import { AppContext } from "../../src/hooks/app-context";
import { createTranslator } from "../../src/i18n/translator";
import { systemClock } from "../../src/infrastructure/device/system-clock";
import { WebPageView } from "../../src/infrastructure/device/web-page-view";

const HOME = "http://127.0.0.1:8080/";
const failure = () => screen.queryByText("Join the gateway's Wi-Fi, then retry.");
const nativeView = () => screen.UNSAFE_root.find(({ props }) => props.onLoadingFinish);
const send = (handler, nativeEvent) =>
  act(async () =>
    nativeView().props[handler]({
      nativeEvent: { url: HOME, ...nativeEvent },
      persist() {},
      isDefaultPrevented: () => false,
    }),
  );

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <AppContext value={{ PageView: WebPageView, scheduler: new Scheduler(systemClock) }}>
      <I18nextProvider i18n={createTranslator("en")}>
        <PageVisit {...gatewayPageOf(HOME)} />
      </I18nextProvider>
    </AppContext>,
  );
});

test.each([
  ["http://127.0.0.1:8080/wifi?tab=2", true],
  ["http://127.0.0.1:80801/", false],
  ["http://127.0.0.1:8081/", false],
  ["https://127.0.0.1:8080/", false],
  ["http://127.0.0.1:8080@maker.example/", false],
  ["tel:112", false],
])("navigating to %s is allowed: %s, and never leaves for another app", async (url, allowed) => {
  await send("onShouldStartLoadWithRequest", { url, lockIdentifier: 7 });
  expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    allowed,
    7,
  );
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("ten seconds without a page fail, and Retry loads afresh", async () => {
  await act(() => jest.advanceTimersByTimeAsync(9999));
  expect(failure()).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1));
  fireEvent.press(screen.getByRole("button", { name: "Retry" }), { nativeEvent: {} });
  await send("onLoadingFinish");
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(failure()).toBeNull();
});

test("an error after the load event, as Android sends them, still fails", async () => {
  await send("onLoadingFinish");
  await send("onLoadingError", { code: -6 });
  expect(failure()).not.toBeNull();
});

test.each(["file:///etc/hosts", "javascript:alert(1)", "intent://x", "127.0.0.1", "", null])(
  "%s is no gateway page",
  (address) => {
    expect(gatewayPageOf(address)).toBeNull();
  },
);
