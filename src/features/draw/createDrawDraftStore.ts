import { createStore, type StoreApi } from "zustand/vanilla";
import { DEFAULT_GENERATOR_SETTINGS, type GeneratorSettings } from "./core/createPracticeDraw";

interface DrawDrafts {
  generatorSettings: GeneratorSettings;
  postedText: string;
}

/** Keeps what was entered on the two setup screens after the user leaves them, until the app closes. */
export function createDrawDraftStore(): StoreApi<DrawDrafts> {
  return createStore<DrawDrafts>(() => ({ generatorSettings: DEFAULT_GENERATOR_SETTINGS, postedText: "" }));
}
