import type { UnitSpec } from "../simulation/unit-spec";
import boat from "./boat.json";
import craneTruck from "./crane-truck.json";
import dogTrailer from "./dog-trailer.json";
import familyCar from "./family-car.json";
import forestryMachine from "./forestry-machine.json";
import motorhome from "./motorhome.json";
import offRoadBuild from "./off-road-build.json";
import serviceVan from "./service-van.json";
import snowmobile from "./snowmobile.json";

/** A serial that starts with G belongs to a gateway. */
function vehicle(
  name: string,
  serial: string,
  rssi: number,
  layout: object,
  more: Partial<UnitSpec> = {},
): UnitSpec {
  return {
    id: `C4:7F:51:${serial.slice(-6).match(/../g)?.join(":")}`,
    name,
    serial,
    kind: serial.startsWith("G") ? "gateway" : "controlUnit",
    system: 12,
    rssi,
    layoutText: JSON.stringify(layout),
    ...more,
  };
}

export const FLEET = {
  serviceVan: vehicle("Service van", "G1-004217", -54, serviceVan, {
    weights: { front: 1480, rear: 1640, max: 3500 },
  }),
  familyCar: vehicle("Family car", "C1-010386", -58, familyCar),
  motorhome: vehicle("Motorhome", "G1-002954", -61, motorhome, {
    weights: { front: 1560, rear: 1790, max: 3500 },
  }),
  boat: vehicle("Boat", "C1-007731", -72, boat),
  offRoadBuild: vehicle("Off-road build", "G1-005102", -66, offRoadBuild),
  forestryMachine: vehicle("Forestry machine", "C1-001648", -79, forestryMachine, { system: 24 }),
  snowmobile: vehicle("Snowmobile", "C1-012075", -70, snowmobile),
  dogTrailer: vehicle("Dog trailer", "C1-008820", -86, dogTrailer),
  craneTruck: vehicle("Crane truck", "G1-000593", -75, craneTruck, {
    system: 24,
    weights: { front: 7400, rear: 14_900, max: 26_000 },
  }),
} as const;
