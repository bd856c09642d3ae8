import { beforeEach, expect, test } from "vitest";
import { Rig } from "../../dev/rig";
import formatOne from "./format-1.json";
import { relaunch, restyle } from "./helpers";

let rig = new Rig();
beforeEach(async () => {
  rig = await Rig.launched();
  await rig.open(rig.familyCar);
  await restyle(rig, "led-bar", { label: "Roof bar" });
  await rig.open(rig.van);
  await restyle(rig, "beacon", { label: "Strobe" });
  await restyle(rig, "heater", { label: "Night heater" });
  rig.app.preferences.change({ theme: "dark" });
  await rig.clock.advance(0);
});

const keys = (part) => [...rig.storage.entries.keys()].filter((key) => key.includes(part));

test("data stored in format 1 opens whole", async () => {
  rig = new Rig();
  for (const [key, record] of Object.entries(formatOne))
    rig.storage.entries.set(key, JSON.stringify(record));
  await rig.launch();
  expect(rig.app.preferences.store.getState()).toEqual(formatOne["auxhand/settings"].data);
  expect(rig.app.units.all).toMatchObject([{ name: "Service van", lastRssi: -54, mtu: 185 }]);
  expect(rig.app.panel.store.getState()).toMatchObject({
    buttons: [
      {
        id: "b1",
        label: "Roof fan",
        icon: "fan",
        colour: "#2E7D32",
        channel: 4,
        type: "toggle",
        review: null,
      },
    ],
    leftOut: [{ label: "Rotor", reason: "unknown-type" }],
  });
  expect(rig.notices).toEqual([]);
  await rig.untilPhase("connected");
  expect(rig.app.firmware.store.getState()).toMatchObject({
    state: "failed",
    error: { kind: "reverted" },
    toVersion: "2.4.0",
  });
});

test.each(['{"format":1,"da', "", "null", '{"format":1,"data":{"buttonId":7}}'])(
  "the damaged record %j costs no other, and is set aside",
  async (damage) => {
    rig.storage.entries.set(keys("/beacon")[0], damage);
    await relaunch(rig);
    expect([
      rig.app.panel.find("beacon").label,
      rig.app.panel.find("heater").label,
      rig.app.units.all.length,
    ]).toEqual(["Beacon", "Night heater", 2]);
    await relaunch(rig);
    expect(rig.notices).toEqual([{ kind: "damaged-record" }]);
    expect(rig.storage.entries.get(keys("damaged-")[0])).toBe(damage);
  },
);

test("a record from a later format is left as it is", async () => {
  const [key] = keys("/beacon");
  rig.storage.entries.set(key, '{"format":2,"data":[]}');
  await relaunch(rig);
  await rig.clock.advance(5000);
  expect([rig.storage.entries.get(key), rig.notices]).toEqual(['{"format":2,"data":[]}', []]);
});

test("a failed write is reported, and made good by the next one", async () => {
  rig.storage.failing = "writes";
  expect(await restyle(rig, "beacon", { label: "Amber" })).toBe(false);
  expect(rig.notices).toEqual([{ kind: "save-failed" }]);
  rig.storage.failing = null;
  rig.app.preferences.change({ haptics: false });
  await relaunch(rig);
  expect(rig.app.panel.find("beacon").label).toBe("Amber");
});

test("storage that cannot be read is not written over, and the app still switches", async () => {
  await rig.kill();
  const before = new Map(rig.storage.entries);
  rig.storage.failing = "reads";
  await rig.launch();
  await rig.open(rig.van);
  expect([rig.notices[0], rig.app.controls.toggle("beacon"), rig.storage.entries]).toEqual([
    { kind: "load-failed" },
    true,
    before,
  ]);
});

test("forgetting a unit removes all of its data and nothing else", async () => {
  const vanId = encodeURIComponent(rig.van.spec.id);
  const others = keys("").filter((key) => !key.includes(vanId));
  expect(keys(vanId)).toHaveLength(4);
  rig.app.garage.forget(rig.van.spec.id);
  await rig.clock.advance(5000);
  expect([keys(""), rig.van.lamps.getState().phones]).toEqual([others, 0]);
  expect(rig.app.preferences.store.getState()).toMatchObject({ theme: "dark", lastUnitId: null });
});
