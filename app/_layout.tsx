export { CrashScreen as ErrorBoundary } from "../src/composition/CrashScreen";
export { RootLayout as default } from "../src/composition/RootLayout";
