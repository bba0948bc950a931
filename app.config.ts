import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Android's default of 6 MB would not hold a large catalogue beside years of timer results. */
const ASYNC_STORAGE_SIZE_MB = 100;

/** What leaves the phone, in the terms of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "UserID",
  "OtherUserContent",
  "PhotosorVideos",
  "PurchaseHistory",
  "CrashData",
];

const PRIVACY_MANIFESTS = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const appConfig = { ...config, ios: { ...config.ios, privacyManifests: PRIVACY_MANIFESTS } } as ExpoConfig;
  return withGradleProperties(appConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
