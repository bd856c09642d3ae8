import { type BleError, BleErrorCode } from "react-native-ble-plx";
import { LinkError, type LinkErrorCode } from "../../domain/ports/unit-link";

const BY_CODE: Partial<Record<BleErrorCode, LinkErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "denied",
  [BleErrorCode.BluetoothPoweredOff]: "off",
  [BleErrorCode.ScanStartFailed]: "scan-failed",
  [BleErrorCode.LocationServicesDisabled]: "location-off",
};

/** Insufficient authentication and insufficient encryption. */
const UNPAIRED_ATT_CODES: readonly unknown[] = [5, 15];
const ANDROID_AUTH_FAILED = 137;
const IOS_PEER_REMOVED_PAIRING = 14;

export function toLinkError(error: unknown, otherwise: LinkErrorCode = "unreachable"): LinkError {
  if (error instanceof LinkError) return error;
  const { errorCode, attErrorCode, androidErrorCode, iosErrorCode, message } = error as BleError;
  const detail = `${message} (${errorCode})`;

  if (Number(iosErrorCode) === IOS_PEER_REMOVED_PAIRING) return new LinkError("stale-bond", detail);
  const unpaired =
    UNPAIRED_ATT_CODES.includes(attErrorCode) || Number(androidErrorCode) === ANDROID_AUTH_FAILED;
  return new LinkError(unpaired ? "pairing-refused" : (BY_CODE[errorCode] ?? otherwise), detail);
}

/** For calls whose failure leaves things as we wanted them, such as ending what has already ended. */
export async function regardless(call: Promise<unknown>): Promise<void> {
  await call.catch(() => {});
}
