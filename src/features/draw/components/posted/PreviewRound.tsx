import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "../../../../components/Chip";
import { Text } from "../../../../components/Text";
import { STYLE_BY_TONE, type Tone } from "../../../../components/tones";
import type { DrawTextError } from "../../core/parseDrawText";
import type { ReviewedRound } from "../../core/reviewPostedDraw";
import type { Token } from "../../core/text/readTokens";
import { formatSuggestion } from "../../core/text/suggestCodes";

export type ReplaceToken = (token: Token, replacement: string) => void;

function getTokenTone({ code, isFromLetterRun }: Token, { warnings }: ReviewedRound): Tone {
  if (code === undefined) return "danger";
  return isFromLetterRun || warnings.some((warning) => warning.code === code) ? "warning" : "neutral";
}

function TokenBox({ token, tone }: { token: Token; tone: Tone }): ReactElement {
  const { className, color } = STYLE_BY_TONE[tone];
  return (
    <View className={`min-h-8 min-w-8 max-w-full justify-center rounded-lg px-1.5 ${className}`}>
      <Text variant="label" color={tone === "neutral" ? "primary" : color} numberOfLines={1} className="text-center">
        {token.code ?? token.text}
      </Text>
    </View>
  );
}

function ErrorAdvice({ error, onReplaceToken }: { error: DrawTextError; onReplaceToken: ReplaceToken }): ReactElement {
  const { message, token, suggestions } = error;
  return (
    <View>
      <Text variant="caption" color="danger">
        {message}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {token &&
          suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={`Use ${formatSuggestion(suggestion)}`}
              accessibilityLabel={`Replace ${token.text} with ${suggestion}`}
              onPress={() => onReplaceToken(token, suggestion)}
            />
          ))}
      </View>
    </View>
  );
}

interface PreviewRoundProps {
  round: ReviewedRound;
  /** The numbers that the preview is asking about. */
  doubtfulTokens: Token[];
  onReplaceToken: ReplaceToken;
}

export function PreviewRound({ round, doubtfulTokens, onReplaceToken }: PreviewRoundProps): ReactElement {
  return (
    <View className="gap-1.5 px-4 py-2.5">
      <View className="flex-row items-center gap-2">
        <Text variant="captionStrong" color="secondary" className="min-w-16">
          {round.label}
        </Text>
        <View className="flex-1 flex-row flex-wrap gap-1">
          {round.tokens.map((token) => (
            <TokenBox
              key={token.offset}
              token={token}
              tone={doubtfulTokens.includes(token) ? "warning" : getTokenTone(token, round)}
            />
          ))}
        </View>
      </View>
      {round.errors.map((error, index) => (
        <ErrorAdvice key={index} error={error} onReplaceToken={onReplaceToken} />
      ))}
      {round.warnings.map(({ message }) => (
        <Text key={message} variant="caption" color="warning">
          {message}
        </Text>
      ))}
    </View>
  );
}
