import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format';
import { MOCK_DURATION_SEC } from '@/domain/mockExam';
import { useLibrary } from '@/hooks/useLibrary';
import { HomeTile } from './HomeTile';

export function HomeTiles(): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  return (
    <View style={styles.grid}>
      <HomeTile
        icon={AcademicCapIcon}
        title="Practice"
        subtitle={formatCount(library.topics.length, 'topic')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
      <HomeTile
        icon={ClipboardDocumentCheckIcon}
        title="Mock Exam"
        subtitle={formatCount(MOCK_DURATION_SEC / 60, 'minute')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Mocks' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
