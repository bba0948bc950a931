export { GeneratorScreen as default } from "../../../src/features/draw/components/generator/GeneratorScreen";
