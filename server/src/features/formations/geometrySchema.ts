import { z } from "zod";

/** The server stores geometry and never computes it. `docs/formations.md` defines the units. */
export const formationGeometrySchema = z.looseObject({}).meta({ id: "FormationGeometry" });
