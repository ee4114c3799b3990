import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { routeName: 'index', namespace: 'home', icon: House },
  { routeName: 'library', namespace: 'library', icon: Library },
  { routeName: 'practice-log', namespace: 'practiceLog', icon: CalendarCheck },
  { routeName: 'settings', namespace: 'settings', icon: Settings },
] as const;

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation(TABS.map(({ namespace }) => namespace));
  const activeRoute = state.routes[state.index];
  const style = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;
  return (
    <Animated.View style={style}>
      <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" className="w-full max-w-content flex-row self-center">
          {TABS.map(({ routeName, namespace, icon }) => {
            const isActive = routeName === activeRoute?.name;
            const tone = isActive ? 'accent' : 'textMuted';
            const label = t(`${namespace}:title`);
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isActive}
                label={label}
                onPress={() => navigation.navigate(routeName)}
                className="min-h-14 flex-1 items-center justify-center gap-0.5"
              >
                <Icon icon={icon} tone={tone} size={23} strokeWidth={isActive ? 2.1 : 1.7} />
                <Text size="footnote" tone={tone} isBold={isActive} numberOfLines={1}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </Animated.View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
