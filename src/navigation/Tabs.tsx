import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useWords } from '../hooks/useWords';
import { CashScreen } from '../screens/cash/CashScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ShopsScreen, SrsScreen } from '../screens/parties/DebtorsTab';
import { themedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', component: HomeScreen, title: 'home.title', icon: 'home' },
  { name: 'Shops', component: ShopsScreen, title: 'shop.title', icon: 'storefront' },
  { name: 'Srs', component: SrsScreen, title: 'sr.title', icon: 'people' },
  { name: 'Cash', component: CashScreen, title: 'cash.title', icon: 'wallet' },
  { name: 'More', component: MoreScreen, title: 'more.title', icon: 'ellipsis-horizontal' },
] as const;

/** The stock bar has a fixed height, which clips Bangla and large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title, icon }, index) => {
        const isOn = index === state.index;
        const color = isOn ? 'link' : 'quiet';
        return (
          <Tappable
            key={name}
            role="tab"
            isOn={isOn}
            label={t(title)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isOn ? icon : `${icon}-outline`} size={22} color={color} />
            <Text
              variant={isOn ? 'tag' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(title)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', minHeight: 58 },
}));
