import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import LightBulbIcon from 'react-native-heroicons/solid/LightBulbIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import { RuleCitation } from '@/components/RuleCitation';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ICONS = { primary: LightBulbIcon, success: CheckCircleIcon, error: XCircleIcon };
/** Longer feedback scrolls, so that the board stays in view. */
const MAX_WINDOW_FRACTION = 0.26;
const MAX_FONT_SCALE = 1.5;

export interface FeedbackProps {
  tone: keyof typeof ICONS;
  title: string;
  /** The right answer, after a wrong one. */
  answer?: string;
  text?: string;
  ruleCitation?: string;
  /** Announced last, when the board shows a new prompt together with this feedback. */
  prompt?: string;
}

/** A hint or verdict for a board's footer. It is announced when it changes. */
export function Feedback({
  tone,
  title,
  answer,
  text,
  ruleCitation,
  prompt,
}: FeedbackProps): ReactElement {
  const { height } = useWindowDimensions();
  const verdict = answer ? `${title} ${answer}` : title;
  const announcement = [verdict, text, prompt].filter(Boolean).join('. ');
  useAnnouncement(announcement);
  return (
    <ScrollView
      key={announcement}
      persistentScrollbar
      style={{ maxHeight: height * MAX_WINDOW_FRACTION }}
      contentContainerStyle={styles.content}
    >
      <Row gap="sm">
        <Icon icon={ICONS[tone]} size={22} color={tone} />
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
      </Row>
      {answer && (
        <Text variant="bodyStrong" color="success" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {answer}
        </Text>
      )}
      {text && (
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      )}
      {ruleCitation && <RuleCitation citation={ruleCitation} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
});
