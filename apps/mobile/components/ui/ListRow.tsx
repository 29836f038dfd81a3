import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { SPACING, type Tone } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { TouchableCard } from './Card';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { TitleBlock } from './TitleBlock';

const MIN_ICON_AND_ACCESSORY_WIDTH = 360;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Shown in place of `icon`. */
  picture?: ReactNode;
  tone?: Tone;
  /** A state shown by `accessory` or `children`, in words, for screen readers. */
  status?: string;
  isLocked?: boolean;
  /** Shown before the chevron, or under the text when the layout is compact. */
  accessory?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress(): void;
}

/** A card that opens something. Its label is "title, subtitle, status, Locked". */
export function ListRow({
  title,
  subtitle,
  icon,
  picture,
  tone = 'primary',
  status,
  isLocked = false,
  accessory,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const isIconHidden =
    useWindowDimensions().width < MIN_ICON_AND_ACCESSORY_WIDTH && Boolean(accessory);
  const label = [title, subtitle, status, isLocked && 'Locked'].filter(Boolean).join(', ');
  return (
    <TouchableCard label={label} onPress={onPress} style={styles.row}>
      {!isCompact && picture}
      {icon && !isCompact && !isIconHidden && (
        <IconTile icon={icon} tone={isLocked ? 'neutral' : tone} />
      )}
      <Column gap="sm" isFlexible>
        <TitleBlock title={title} subtitle={subtitle} />
        {children}
        {isCompact && accessory && <Column style={styles.stackedAccessory}>{accessory}</Column>}
      </Column>
      {!isCompact && accessory}
      <Icon icon={isLocked ? LockClosedIcon : ChevronRightIcon} size={20} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, minHeight: 68 },
  stackedAccessory: { alignItems: 'flex-start' },
});
