import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Android's default of 6 MB would not hold a large catalogue beside years of timer results. */
const ASYNC_STORAGE_SIZE_MB = 100;

function assertReleaseApiUrl(apiUrl: string | undefined): void {
  if (apiUrl === undefined || !/^https:\/\/[^/\s]+\/?$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's https origin in a release build; received ${apiUrl}`);
  }
}

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  // Expo sets NODE_ENV to production whenever it bundles a release.
  if (process.env.NODE_ENV === "production") assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return withGradleProperties(config as ExpoConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
