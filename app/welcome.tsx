export { WelcomeScreen as default } from "../src/features/auth/components/WelcomeScreen";
