import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { createTranslator } from "../../src/i18n/translator";
import { Fingers, pointIn } from "./fingers";

/** Works the app in a browser as a person would, for tests, benchmarks and screenshots. */
export class Operator {
  private constructor(
    readonly page: Page,
    readonly fingers: Fingers,
    readonly t: TFunction,
  ) {}

  static async at(page: Page, language = "en"): Promise<Operator> {
    return new Operator(
      page,
      new Fingers(await page.context().newCDPSession(page)),
      createTranslator(language).t,
    );
  }

  /** By its whole name. */
  button(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** By part of its name, which for a row includes its detail. */
  row(name: string): Locator {
    return this.page.getByRole("button", { name }).first();
  }

  tile(buttonId: string): Locator {
    return this.page.getByTestId(`tile-${buttonId}`);
  }

  /** Covered screens stay in the page, so only what is visible counts. */
  text(words: string | RegExp): Locator {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  async scan(): Promise<void> {
    await this.button(this.t("devices.scan")).click();
  }

  async connect(name = "Service van"): Promise<void> {
    await this.scan();
    await this.row(name).click();
    await this.page.locator("[data-testid^=tile-]:not([aria-disabled])").first().waitFor();
  }

  async back(): Promise<void> {
    await this.button(this.t("common.back")).click();
  }

  async openSettings(row?: string): Promise<void> {
    await this.button(this.t("settings.title")).click();
    if (row) await this.row(row).click();
  }

  /** Leaves the finger down. */
  async touch(buttonId: string, finger = 0): Promise<void> {
    await this.fingers.down(await pointIn(this.tile(buttonId)), finger);
  }

  async swipe(buttonId: string, dy: number): Promise<void> {
    const start = await pointIn(this.tile(buttonId));
    // Sent together, so that a slow machine cannot turn the swipe into a rest.
    await Promise.all([this.fingers.down(start), this.fingers.moveBy(0, dy / 4, 1)]);
    await this.fingers.moveBy(0, (dy * 3) / 4);
    await this.fingers.up();
  }

  async longPress(buttonId: string): Promise<void> {
    await this.touch(buttonId);
    await this.page.getByRole("dialog").waitFor();
    await this.fingers.up();
  }

  async edit(buttonId: string): Promise<void> {
    await this.longPress(buttonId);
    await this.button(this.t("panel.editLook")).click();
  }

  async chooseFile(button: string, name: string, bytes: Uint8Array): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.button(button).click(),
    ]);
    await chooser.setFiles({
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(bytes),
    });
  }
}
