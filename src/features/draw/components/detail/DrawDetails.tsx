import { useMemo, useState, type ReactElement } from "react";
import { List } from "../../../../components/List";
import { Screen } from "../../../../components/Screen";
import { useShareDrawPdf } from "../../../draw-export/hooks/useShareDrawPdf";
import { PoolUnavailable } from "../../../formations/components/PoolUnavailable";
import type { Draw } from "../../core/Draw";
import { useDrawPool } from "../../hooks/useDrawPool";
import { DrawMenu } from "../DrawMenu";
import { DrawSkeleton } from "../skeletons";
import { DrawFooter } from "./DrawFooter";
import { DrawSummary } from "./DrawSummary";
import { RoundCard } from "./RoundCard";
import { RoundMenu } from "./RoundMenu";

export function DrawDetails({ draw, isCurrent }: { draw: Draw; isCurrent: boolean }): ReactElement {
  const pool = useDrawPool(draw.discipline);
  const pdfShare = useShareDrawPdf(draw);
  const rounds = useMemo(() => draw.rounds.map((_, roundIndex) => ({ draw, roundIndex })), [draw]);
  const [menu, setMenu] = useState({ roundIndex: 0, isOpen: false });

  return (
    <Screen
      title={draw.name}
      actions={<DrawMenu draw={draw} isCurrent={isCurrent} />}
      isScrollable={!pool}
      footer={pool && <DrawFooter draw={draw} pdfShare={pdfShare} />}
    >
      {pool ? (
        <>
          <List
            data={rounds}
            keyExtractor={({ roundIndex }) => String(roundIndex)}
            renderItem={({ item }) => (
              <RoundCard
                round={item}
                formationPool={pool.formations}
                onOpenMenu={() => setMenu({ roundIndex: item.roundIndex, isOpen: true })}
              />
            )}
            ListHeaderComponent={<DrawSummary draw={draw} />}
            contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
          />
          <RoundMenu
            round={{ draw, roundIndex: menu.roundIndex }}
            pool={pool}
            onShare={() => pdfShare.sharePdf(menu.roundIndex)}
            isOpen={menu.isOpen}
            onClose={() => setMenu({ ...menu, isOpen: false })}
          />
        </>
      ) : (
        <PoolUnavailable skeleton={<DrawSkeleton />} />
      )}
    </Screen>
  );
}
