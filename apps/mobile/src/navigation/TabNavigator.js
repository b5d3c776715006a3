import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, Row, Text, Touchable } from '../components/ui';
import { colors, radii, sizes, spacing } from '../theme';

const Tabs = createBottomTabNavigator();

function TabBadge({ useBadgeCount }) {
  return <CountBadge count={useBadgeCount()} style={styles.badge} />;
}

function TabButton({ tab, isSelected, onPress }) {
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable role="tab" aria-selected={isSelected} style={styles.button} onPress={onPress}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.icon} color={color} />
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tab.label}
      </Text>
      {tab.useBadgeCount && <TabBadge useBadgeCount={tab.useBadgeCount} />}
    </Touchable>
  );
}

/** The library's own tab bar clips Thai marks. */
export function TabNavigator({ tabs }) {
  const renderTabBar = ({ state, navigation, insets }) => (
    <Row role="tablist" gap="none" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </Row>
  );
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.surface },
  button: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    alignItems: 'center',
    width: sizes.header,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: spacing.xs / 2, left: '55%' },
});
