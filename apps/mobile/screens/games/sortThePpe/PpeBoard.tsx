import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE, SPACING } from '@/constants/theme';
import { getItemAt } from '@/domain/collections';
import {
  PPE_SCORING,
  showNextJob,
  sortKitEntry,
  type KitEntry,
  type PpeRound,
} from '@/domain/games/sortThePpe';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useTranslate, type TranslateFunction } from '@/hooks/useTranslate';
import { playTapHaptic } from '@/services/feedback';
import { ComboBadge } from '../round/ComboBadge';
import { Feedback, type FeedbackProps } from '../round/Feedback';
import type { BoardProps } from '../round/gameDefinition';
import { StatusStrip } from '../round/StatusStrip';
import { getBoxTitle, KitBox } from './KitBox';
import { KitTile } from './KitTile';

function getFeedback(round: PpeRound, translate: TranslateFunction): FeedbackProps {
  const entry = round.sortedEntries.at(-1);
  if (!entry) return { tone: 'primary', title: 'Tap an item, then a box' };
  const { isWorn, reason } = translate(entry.placement);
  const answer = `${translate(entry.item).name}: ${getBoxTitle(isWorn).toLowerCase()}`;
  return round.missedEntries.includes(entry)
    ? { tone: 'error', title: `Wrong box. ${answer}`, text: reason }
    : { tone: 'success', title: `Right. ${answer}`, text: reason };
}

export function PpeBoard({ round, updateRound }: BoardProps<PpeRound>): ReactElement {
  const translate = useTranslate();
  const isTallWindow = useIsTallWindow();
  const [lastSelectedEntry, setLastSelectedEntry] = useState<KitEntry | null>(null);
  const [traySize, setTraySize] = useState({ width: 0, height: 0 });
  const { kits, kitIndex, sortedEntries, tally } = round;
  const { job, entries } = getItemAt(kits, kitIndex);
  const { title, description } = translate(job);
  const unsortedEntries = entries.filter((entry) => !sortedEntries.includes(entry));
  const selectedEntry = unsortedEntries.find((entry) => entry === lastSelectedEntry);

  function selectEntry(entry: KitEntry): void {
    playTapHaptic();
    setLastSelectedEntry(entry);
  }

  function sortEntry(entry: KitEntry, isWorn: boolean): void {
    updateRound((current) => sortKitEntry(current, entry, isWorn));
  }

  /** The two boxes share the tray's width and lie directly under it. */
  function dropEntry(entry: KitEntry, x: number, y: number): void {
    if (y > traySize.height) sortEntry(entry, x < traySize.width / 2);
  }

  const strip = (
    <StatusStrip gameId="sortThePpe" text={`Job ${kitIndex + 1} of ${kits.length} · ${title}`}>
      <ComboBadge tally={tally} scoring={PPE_SCORING} />
    </StatusStrip>
  );
  const footer = (
    <>
      <Feedback
        {...getFeedback(round, translate)}
        prompt={sortedEntries.length === 0 ? description : undefined}
      />
      {unsortedEntries.length === 0 && (
        <Button
          title={kitIndex === kits.length - 1 ? 'See results' : 'Next job'}
          onPress={() => updateRound(showNextJob)}
        />
      )}
    </>
  );
  return (
    <Screen header={strip} footer={footer} contentKey={job.id}>
      <Text
        role="heading"
        variant={isTallWindow ? 'heading' : 'captionStrong'}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      >
        {description}
      </Text>
      {unsortedEntries.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Kit"
          onLayout={(event) => setTraySize(event.nativeEvent.layout)}
          style={styles.tray}
        >
          {entries.map((entry) => (
            <KitTile
              key={entry.item.id}
              imageId={entry.item.id}
              name={translate(entry.item).name}
              artworkHeight={isTallWindow ? 84 : 48}
              isSelected={entry === selectedEntry}
              isSorted={sortedEntries.includes(entry)}
              onSelect={() => selectEntry(entry)}
              onDrop={(x, y) => dropEntry(entry, x, y)}
            />
          ))}
        </View>
      )}
      <View style={styles.boxes}>
        {[true, false].map((isWorn) => (
          <KitBox
            key={String(isWorn)}
            isWorn={isWorn}
            sortedEntries={sortedEntries}
            isExpanded={unsortedEntries.length === 0}
            isEnabled={selectedEntry !== undefined}
            onPress={() => selectedEntry && sortEntry(selectedEntry, isWorn)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, zIndex: 1 },
  boxes: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
});
