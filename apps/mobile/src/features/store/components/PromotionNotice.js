import { Notice } from '../../../components/ui';
import { formatShortDate } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';

export function PromotionNotice({ promotion }) {
  // endsAt is exclusive: a promotion that ends at midnight last runs on the day before.
  const lastInstant = Date.parse(promotion.endsAt) - 1;
  return (
    <Notice tone="warning" icon="tag" title={promotion.title}>
      {joinParts(promotion.body, `ถึง ${formatShortDate(lastInstant)}`)}
    </Notice>
  );
}
