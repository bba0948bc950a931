import { useMutation } from "@tanstack/react-query";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import { getErrorMessage } from "../../../../api/getErrorMessage";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { IconButton } from "../../../../components/IconButton";
import { Notice } from "../../../../components/Notice";
import { useUserService } from "../../../../composition/UserScopeContext";
import { createPhotoStore } from "../../services/createPhotoStore";
import { LocalPhoto } from "../LocalPhoto";

interface PhotoFieldProps {
  path: string | null;
  onChange: (path: string | null) => void;
}

export function PhotoField({ path, onChange }: PhotoFieldProps): ReactElement {
  const { pickPhoto } = useUserService(createPhotoStore);
  const { mutate, data: pick, error, isPending } = useMutation({ mutationFn: pickPhoto });
  const addPhoto = (): void =>
    mutate(undefined, { onSuccess: (result) => result.status === "picked" && onChange(result.path) });

  if (path) {
    return (
      <Card className="h-48">
        <LocalPhoto path={path} />
        <View className="absolute right-2 top-2">
          <IconButton icon={X} variant="filled" accessibilityLabel="Remove photo" onPress={() => onChange(null)} />
        </View>
      </Card>
    );
  }
  return (
    <View className="gap-2">
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {pick?.status === "too_large" && (
        <Notice tone="danger" message="That photo is over 15 MB. Choose a smaller one." />
      )}
      {pick?.status === "denied" && (
        <Notice
          tone="warning"
          message="OnLevel can't open your photos. You can still send the question without one."
          action={{ label: "Settings", onPress: () => void Linking.openSettings() }}
        />
      )}
      <Button label="Add a photo" icon={ImagePlus} variant="secondary" isLoading={isPending} onPress={addPhoto} />
    </View>
  );
}
