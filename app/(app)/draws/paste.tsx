export { PostedDrawScreen as default } from "../../../src/features/draw/components/posted/PostedDrawScreen";
