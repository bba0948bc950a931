export { TabsLayout as default } from "../../../src/composition/TabsLayout";
