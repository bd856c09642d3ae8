import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** No route names a unit: the app holds one at a time, and the link says which. */
export type Routes = {
  DeviceList: undefined;
  ControlPanel: undefined;
  ButtonAppearance: { buttonId: string };
  WeightDetail: undefined;
  Settings: undefined;
  ConnectionInformation: undefined;
  FirmwareUpdate: undefined;
  GatewayConfig: undefined;
  SendFeedback: { withDetails: boolean };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
