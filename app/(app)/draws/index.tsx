export { DrawHistoryScreen as default } from "../../../src/features/draw/components/history/DrawHistoryScreen";
