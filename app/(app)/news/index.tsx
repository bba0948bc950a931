export { NewsListScreen as default } from "../../../src/features/news/components/NewsListScreen";
