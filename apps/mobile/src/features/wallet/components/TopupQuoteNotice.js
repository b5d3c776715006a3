import { useTopupQuoteQuery } from '../../../api/topups';
import { ErrorNotice, Notice } from '../../../components/ui';
import { formatBaht, formatSatang } from '../../../lib/money';

export function TopupQuoteNotice({ storeId, amountBaht }) {
  const { data: quote, error, refetch } = useTopupQuoteQuery(storeId, amountBaht);
  if (quote) {
    const hasBonus = quote.bonusSatang > 0;
    return (
      <Notice tone={hasBonus ? 'success' : 'primary'} icon={hasBonus ? 'gift-outline' : undefined}>
        {`โอน ${formatBaht(amountBaht)} ได้รับ ${formatSatang(quote.creditSatang)} เมื่อร้านอนุมัติ`}
      </Notice>
    );
  }
  return error ? (
    <ErrorNotice error={error} action={{ label: 'คำนวณยอดอีกครั้ง', onPress: refetch }} />
  ) : (
    <Notice tone="neutral">กำลังคำนวณยอดที่จะได้รับ</Notice>
  );
}
