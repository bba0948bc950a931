export { SignedInLayout as default } from "../../src/composition/SignedInLayout";

/** A screen opened by a link still has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };
