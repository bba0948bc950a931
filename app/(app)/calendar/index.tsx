export { CalendarScreen as default } from "../../../src/features/news/components/CalendarScreen";
