import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppLogo } from '@/components/AppLogo';
import { Card, HeroCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { APP_NAME } from '@/constants/messages';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { formatLongDate } from '@/domain/format';
import { parseLocalDate } from '@/domain/time';

const SECTIONS = [
  {
    title: 'Independent',
    text: 'We are independent of CITB, CSCS and HSE, and they do not endorse this app. These are our own questions, not the ones in the real test.',
  },
  {
    title: 'How the content is made',
    text: 'The questions, guide and games are model-written and model-reviewed: an AI model wrote them, and checked them against the law and published guidance. Translations are model-translated. No safety expert has checked them. On site, follow your training and the site rules.',
  },
  {
    title: 'Your data',
    text: 'Your progress stays on this phone. If you make an account, we keep your email address and what you bought. There is no tracking.',
  },
  {
    title: 'Licences',
    text: [
      'Contains public sector information licensed under the Open Government Licence v3.0.',
      'Inter and Space Mono: SIL Open Font License 1.1.',
      'Material Design Icons: Apache License 2.0.',
      'Heroicons, React Native, Expo, React Navigation, Reanimated, zustand, zod, date-fns, MiniSearch and ts-fsrs: MIT License.',
    ].join('\n\n'),
  },
];

export function AboutScreen(): ReactElement {
  const { contentDate } = useServices().content;
  return (
    <Screen header={<Header title="About" />}>
      <HeroCard style={styles.hero}>
        <AppLogo size={64} />
        <Column gap="xs">
          <Text variant="question" color="onHero" isCentered>
            {APP_NAME}
          </Text>
          <Text variant="caption" color="onHeroSecondary" isCentered>
            {`Version ${Constants.expoConfig?.version}\nContent dated ${formatLongDate(parseLocalDate(contentDate))}`}
          </Text>
        </Column>
      </HeroCard>
      {SECTIONS.map(({ title, text }) => (
        <Card key={title} style={styles.section}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.md },
  section: { gap: SPACING.xs },
});
