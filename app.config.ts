import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Android's default of 6 MB would not hold a large catalogue beside years of timer results. */
const ASYNC_STORAGE_SIZE_MB = 100;

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  return withGradleProperties(config as ExpoConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
