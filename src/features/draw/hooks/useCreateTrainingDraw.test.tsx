import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Button } from "../../../components/Button";
import { getSavedDraws, pressButton, renderDrawScreen } from "../testing/renderDrawScreen";
import { isBlockCode } from "../testing/testPool";
import { useCreateTrainingDraw } from "./useCreateTrainingDraw";

function TrainingButton({ blockCodes }: { blockCodes: string[] }) {
  const createTrainingDraw = useCreateTrainingDraw();
  return <Button label="Train" onPress={() => createTrainingDraw("8way", blockCodes)} />;
}

test("saves and opens a draw that has each given block once and no other", async () => {
  const { scope } = await renderDrawScreen(<TrainingButton blockCodes={["13", "5", "21"]} />);
  await pressButton("Train");

  const [draw] = getSavedDraws(scope);
  expect(draw?.rounds.map((codes) => codes.filter(isBlockCode).join()).sort()).toEqual(["13", "21", "5"]);
  expect(router.push).toHaveBeenCalledWith(`/draws/${draw?.id}`);
});

test("explains when the pool has none of the blocks", async () => {
  await renderDrawScreen(<TrainingButton blockCodes={["99"]} />);
  await pressButton("Train");
  expect(screen.getByText(/aren't on this phone yet/)).toBeOnTheScreen();
});
