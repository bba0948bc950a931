import { openURL } from "expo-linking";
import type { ReactElement, ReactNode } from "react";
import { useToast } from "../../../../components/Toast";
import { isOpenableLink } from "../../core/isOpenableLink";
import { ArticleText } from "./ArticleText";

/** A link with any scheme but http, https or mailto is plain text. */
export function ArticleLink({ href, children }: { href: string; children: ReactNode }): ReactElement {
  const showToast = useToast();
  if (!isOpenableLink(href)) return <ArticleText>{children}</ArticleText>;
  return (
    <ArticleText
      role="link"
      format={{ color: "accent", isUnderlined: true }}
      onPress={() => void openURL(href).catch(() => showToast("No app on this phone can open that link."))}
    >
      {children}
    </ArticleText>
  );
}
