export { ToolsScreen as default } from "../../../src/features/tools/components/ToolsScreen";
