import { Platform } from "react-native";
import type { Clock } from "../../src/domain/ports/clock";
import { PhoneRadio } from "../simulation/phone-radio";
import { SimulatedUnit } from "../simulation/simulated-unit";
import type { UnitSpec } from "../simulation/unit-spec";
import { SimulatedHeadUnit } from "../stand-ins/simulated-head-unit";
import { SimulatedPhone } from "../stand-ins/simulated-phone";
import { FLEET } from "../vehicles/fleet";

/** Everything around the app. */
export interface World {
  clock: Clock;
  van: SimulatedUnit;
  units: SimulatedUnit[];
  radio: PhoneRadio;
  phone: SimulatedPhone;
  car: SimulatedHeadUnit;
}

export function createWorld(clock: Clock): World {
  const origin = Platform.OS === "web" ? location.origin : "http://localhost:8081";
  const build = (spec: UnitSpec): SimulatedUnit =>
    new SimulatedUnit({ ...spec, pageUrl: `${origin}/gateway.html` }, clock);
  const { serviceVan, ...others } = FLEET;
  const van = build(serviceVan);
  const units = [van, ...Object.values(others).map(build)];
  return {
    clock,
    van,
    units,
    radio: new PhoneRadio(clock, units),
    phone: new SimulatedPhone(),
    car: new SimulatedHeadUnit(),
  };
}

/** Fills the workshop with more vans of the same name. */
export function addVans({ van, units, clock }: World, count: number): void {
  for (let added = 0; added < count; added++) {
    const serial = `G1-${String(30_000 + units.length).padStart(6, "0")}`;
    units.push(
      new SimulatedUnit(
        { ...van.spec, id: serial, serial, rssi: -55 - (units.length % 35) },
        clock,
      ),
    );
  }
}
