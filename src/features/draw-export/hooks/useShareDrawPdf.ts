import { useMutation } from "@tanstack/react-query";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import { waitForNextTask } from "../../../core/waitForNextTask";
import { useFormations } from "../../catalogue/hooks/useFormations";
import type { Draw } from "../../draw/core/Draw";
import { useDiagramOptions } from "../../formations/hooks/useDiagramOptions";
import { createDrawHtml } from "../core/createDrawHtml";
import { createPdfFileName } from "../core/createPdfFileName";

export interface DrawPdfShare {
  /** Shares the whole draw, or only the round at `roundIndex`. A failure shows as a toast. */
  sharePdf: (roundIndex?: number) => void;
  isSharing: boolean;
}

export function useShareDrawPdf(draw: Draw): DrawPdfShare {
  const { shareSheet } = useUserScope();
  const formationPool = useFormations(draw.discipline);
  const { isMirrored } = useDiagramOptions(draw.discipline);
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async (roundIndex: number | undefined) => {
      // The busy state must render before the diagrams are drawn.
      await waitForNextTask();
      const html = createDrawHtml(draw, { formationPool, isMirrored, roundIndex });
      await shareSheet.sharePdf({ html, fileName: createPdfFileName(draw, roundIndex) });
    },
    onError: () => showToast("Couldn't make the PDF. Check your phone's free space and try again."),
  });
  return { sharePdf: (roundIndex) => mutate(roundIndex), isSharing: isPending };
}
