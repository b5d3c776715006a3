import { Icon, Row, Touchable } from '../../../components/ui';
import { sizes } from '../../../theme';

export const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'star' : 'fieldOutline'}
      size={size}
    />
  );
}

export function Stars({ value }) {
  return (
    <Row accessible role="img" aria-label={`${value} ดาว`} gap="none">
      {STAR_VALUES.map((stars) => (
        <Star key={stars} isFilled={stars <= value} size={sizes.iconSmall} />
      ))}
    </Row>
  );
}

export function StarInput({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="คะแนน" gap="none" justify="center">
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={`${stars} ดาว`}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
        >
          <Star isFilled={stars <= value} size={sizes.touchTarget} />
        </Touchable>
      ))}
    </Row>
  );
}
