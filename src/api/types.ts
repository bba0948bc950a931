import type { components } from "./schema";

export type Schemas = components["schemas"];

export type CompetitionClass = Schemas["CompetitionClass"];
export type ContentItem = Schemas["ContentItem"];
export type Discipline = Schemas["Discipline"];
export type Entitlement = Schemas["Entitlement"];
export type Formation = Schemas["Formation"];
export type Session = Schemas["Session"];
export type User = Schemas["User"];
