import { useMutation } from "@tanstack/react-query";
import ExternalLink from "lucide-react-native/icons/external-link";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { describeSubscription } from "../core/describeSubscription";
import { useEntitlement } from "../hooks/useEntitlement";
import { useManageSubscription } from "../hooks/useManageSubscription";

/** The plan, its status and the link to the store. `onSeePlans` adds a button for a user who has no active plan. */
export function SubscriptionCard({ onSeePlans }: { onSeePlans?: () => void }): ReactElement {
  const { entitlement, hasAccess, isLoading, refresh } = useEntitlement();
  const check = useMutation({ mutationFn: refresh });
  const manageSubscription = useManageSubscription();
  const { title, detail, badge } = describeSubscription({ entitlement, hasAccess }, useCurrentTime().getTime());

  return (
    <RowGroup>
      {isLoading ? (
        <View className="p-4">
          <Skeleton>
            <SkeletonBlock className="h-5 w-1/2" />
            <SkeletonBlock className="h-4 w-5/6" />
          </Skeleton>
        </View>
      ) : (
        <View className="gap-1 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="subheading">{title}</Text>
            {badge && <Badge {...badge} />}
          </View>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
          {!entitlement && (
            <Button
              label="Check again"
              variant="secondary"
              isLoading={check.isPending}
              onPress={() => check.mutate()}
              className="mt-2"
            />
          )}
          {onSeePlans && entitlement?.active === false && (
            <Button label={entitlement.plan === "none" ? "See plans" : "Renew"} onPress={onSeePlans} className="mt-2" />
          )}
        </View>
      )}
      <ListRow
        icon={Store}
        title="Manage subscription"
        trailing={<Icon icon={ExternalLink} size={18} color="secondary" />}
        onPress={manageSubscription}
      />
    </RowGroup>
  );
}
