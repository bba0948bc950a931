import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { Text, type TextProps } from "../../../../components/Text";

export interface TextFormat extends Pick<TextProps, "variant" | "color"> {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruckThrough?: boolean;
}

/** The format of the enclosing text; undefined outside any text. */
export const TextFormatContext = createContext<TextFormat | undefined>(undefined);

interface ArticleTextProps extends Pick<TextProps, "role" | "onPress" | "className"> {
  format?: TextFormat;
  children: ReactNode;
}

/** `Text` always sets its font and colour, so nested spans inherit the enclosing format through a context. */
export function ArticleText({ format: ownFormat, children, ...props }: ArticleTextProps): ReactElement {
  const format = { ...useContext(TextFormatContext), ...ownFormat };
  const isBodyText = format.variant === undefined || format.variant === "caption";
  return (
    <TextFormatContext value={format}>
      <Text
        variant={format.variant}
        color={format.color}
        style={[
          // Inter's italic is not shipped and iOS does not slant a font, so emphasis also changes the weight.
          format.isItalic && isBodyText && { fontFamily: "Inter_500Medium" },
          format.isItalic && { fontStyle: "italic" },
          format.isBold && { fontFamily: "Inter_700Bold" },
          format.isUnderlined && { textDecorationLine: "underline" },
          format.isStruckThrough && { textDecorationLine: "line-through" },
        ]}
        {...props}
      >
        {children}
      </Text>
    </TextFormatContext>
  );
}
