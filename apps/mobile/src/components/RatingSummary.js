import { formatNumber } from '../lib/numbers';
import { sizes } from '../theme';
import { Icon, Pill, Row, Text } from './ui';

export function RatingSummary({ rating }) {
  if (rating.average === null) {
    return <Pill label="ร้านใหม่" />;
  }
  const average = rating.average.toFixed(1);
  return (
    <Row accessible role="img" aria-label={`${average} ดาว จาก ${rating.count} รีวิว`} gap="xs">
      <Icon name="star" color="star" size={sizes.iconSmall} />
      <Text variant="label">{average}</Text>
      <Text variant="caption">({formatNumber(rating.count)})</Text>
    </Row>
  );
}
