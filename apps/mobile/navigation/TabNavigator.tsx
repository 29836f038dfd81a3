import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import ChartBarIcon from 'react-native-heroicons/outline/ChartBarIcon';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import SolidAcademicCapIcon from 'react-native-heroicons/solid/AcademicCapIcon';
import SolidBookOpenIcon from 'react-native-heroicons/solid/BookOpenIcon';
import SolidChartBarIcon from 'react-native-heroicons/solid/ChartBarIcon';
import SolidClipboardDocumentCheckIcon from 'react-native-heroicons/solid/ClipboardDocumentCheckIcon';
import SolidHomeIcon from 'react-native-heroicons/solid/HomeIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { GuideScreen } from '@/screens/guide/GuideScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { MockListScreen } from '@/screens/mock/MockListScreen';
import { TopicListScreen } from '@/screens/practice/TopicListScreen';
import { playTapHaptic } from '@/services/feedback';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';
import { TabThemeProvider } from './TabThemeProvider';

const TAB_BAR_HEIGHT = 58;
const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: IconComponent,
  focusedIcon: IconComponent,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon icon={focused ? focusedIcon : icon} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

function TabBarBlur(): ReactElement {
  const tint =
    useTheme().name === 'dark' ? 'systemChromeMaterialDark' : 'systemChromeMaterialLight';
  return <BlurView tint={tint} intensity={100} style={StyleSheet.absoluteFill} />;
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabThemeProvider>{children}</TabThemeProvider>}
      screenListeners={{ tabPress: playTapHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: Platform.OS === 'ios' ? () => <TabBarBlur /> : undefined,
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', HomeIcon, SolidHomeIcon)}
      />
      <Tabs.Screen
        name="Practice"
        getComponent={() => TopicListScreen}
        options={createTabOptions('Practice', AcademicCapIcon, SolidAcademicCapIcon)}
      />
      <Tabs.Screen
        name="Mocks"
        getComponent={() => MockListScreen}
        options={createTabOptions(
          'Mocks',
          ClipboardDocumentCheckIcon,
          SolidClipboardDocumentCheckIcon,
        )}
      />
      <Tabs.Screen
        name="Guide"
        getComponent={() => GuideScreen}
        options={createTabOptions('Guide', BookOpenIcon, SolidBookOpenIcon)}
      />
      <Tabs.Screen
        name="Insights"
        getComponent={() => InsightsScreen}
        options={createTabOptions('Insights', ChartBarIcon, SolidChartBarIcon)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', elevation: 0, borderTopWidth: 1 },
  label: { ...TEXT_STYLES.smallStrong, fontWeight: 'normal' },
});
