// biome-ignore lint/correctness/useReactNativePlatformComponents: used only behind the platform check
import { type Permission, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12 = 31;

/** Android's Bluetooth state never says "unauthorized", so we look ourselves. iOS asks by itself. */
export async function hasBluetoothPermission(mayPrompt: boolean): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const needed: Permission[] =
    Platform.Version >= ANDROID_12
      ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
      : ["android.permission.ACCESS_FINE_LOCATION"];

  const granted = await Promise.all(
    needed.map((permission) => PermissionsAndroid.check(permission)),
  );
  if (granted.every(Boolean)) return true;
  if (!mayPrompt) return false;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((permission) => answers[permission] === "granted");
}
