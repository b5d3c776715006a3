import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '../../../components/ui';
import { colors, sizes } from '../../../theme';

export function ShopTabs({ tabs, value, onChange }) {
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab === value;
        return (
          <Touchable
            key={tab.label}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => onChange(tab)}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'primary' : 'secondaryText'}
              align="center"
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
});
