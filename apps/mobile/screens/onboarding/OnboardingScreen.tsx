import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppLogo } from '@/components/AppLogo';
import { Artwork } from '@/components/Artwork';
import { BenefitList } from '@/components/BenefitList';
import { StudyLanguageRow } from '@/components/StudyLanguageRow';
import { TestDateRow } from '@/components/TestDateRow';
import { ThemeSelector } from '@/components/ThemeSelector';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { APP_NAME } from '@/constants/messages';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useStoreState } from '@/hooks/useStoreState';

const BENEFITS = ['Every answer explained', 'Timed mock exams', 'Works with no signal'];
const SIGN_IDS = ['sign-m014', 'sign-w012', 'sign-p002', 'sign-e003'];

export function OnboardingScreen(): ReactElement {
  const updateSettings = useStoreState('settings', (state) => state.update);
  const isTallWindow = useIsTallWindow();
  const footer = (
    <Button
      title="Start revising"
      onPress={() => updateSettings({ hasCompletedOnboarding: true })}
    />
  );
  return (
    <Screen footer={footer}>
      <HeroCard>
        <Row>
          <AppLogo size={44} />
          <Text variant="heading" color="accent">
            {APP_NAME}
          </Text>
        </Row>
        <Text role="heading" variant="title" color="onHero">
          Get ready for your site safety test
        </Text>
        <BenefitList benefits={BENEFITS} />
        {isTallWindow && (
          <Row>
            {SIGN_IDS.map((imageId) => (
              <Artwork key={imageId} imageId={imageId} style={styles.sign} />
            ))}
          </Row>
        )}
      </HeroCard>
      <SectionTitle>Set it up your way</SectionTitle>
      <StudyLanguageRow />
      <TestDateRow />
      <ThemeSelector />
      <Text variant="caption" color="textSecondary" isCentered>
        You can change these later. No account needed. We are independent of CITB and CSCS.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: { flex: 1, height: 68 },
});
