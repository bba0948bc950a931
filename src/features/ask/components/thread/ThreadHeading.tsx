import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../../components/Text";
import type { Attachment } from "../../core/types";
import { AttachmentCard } from "../AttachmentCard";

export function ThreadHeading(props: { subject: string; attachment: Attachment | null }): ReactElement {
  return (
    <View className="gap-3">
      <Text variant="heading" role="heading">
        {props.subject}
      </Text>
      {props.attachment && <AttachmentCard attachment={props.attachment} />}
    </View>
  );
}
