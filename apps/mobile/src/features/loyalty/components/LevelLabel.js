import { Icon, Row, Text } from '../../../components/ui';
import { LEVELS } from '../levels';

/** Goes on `gradients[level]`. */
export function LevelLabel({ level }) {
  const { label, icon, textColor } = LEVELS[level];
  return (
    <Row gap="xs">
      <Icon name={icon} color={textColor} />
      <Text variant="strong" color={textColor}>{`สมาชิก${label}`}</Text>
    </Row>
  );
}
