import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Meter: undefined;
  CameraCapture: undefined;
  EnterReading: undefined;
  SavedDraws: undefined;
  DrawDetail: { drawId: string };
  EditDraw: { drawId: string };
  Sites: undefined;
  /** A null `siteId` reports on the draws without a site. */
  SiteReport: { siteId: string | null };
  Help: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
