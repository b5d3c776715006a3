import { useState } from 'react';

import { Chip, Grid, OptionRow, RowGroup, SectionHeader, Sheet } from '../../../../components/ui';
import { formatShortDate } from '../../../../lib/dates';
import { showToast } from '../../../../state/toast';
import { DateRangeSheet } from '../../workplace/components/DateSheets';
import { useWorkplace } from '../../workplace/useWorkplace';
import { PERIODS, getMaxLastDate } from '../periods';

const MIN_TILE_WIDTH = 140;

/** Changes the period or the branch of `filter`, which comes from `useReportFilter`, and closes. */
export function ReportFilterSheet({ filter, onClose }) {
  const { branches } = useWorkplace();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function handleSelect(params) {
    filter.setParams(params);
    onClose();
  }

  function handleRangeChange({ firstDate, lastDate }) {
    const maxLastDate = getMaxLastDate(firstDate);
    const isTooLong = lastDate > maxLastDate;
    if (isTooLong) {
      showToast(`ดูรายงานได้ครั้งละไม่เกิน 1 ปี จึงแสดงถึง ${formatShortDate(maxLastDate)}`);
    }
    filter.setParams({ period: 'custom', firstDate, lastDate: isTooLong ? maxLastDate : lastDate });
  }

  if (isCalendarOpen) {
    return (
      <DateRangeSheet
        title="เลือกช่วงวันที่"
        value={filter.params}
        maxDate={filter.today}
        onChange={handleRangeChange}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="เลือกช่วงเวลา" onClose={onClose}>
      <Grid role="radiogroup" minColumnWidth={MIN_TILE_WIDTH}>
        {Object.entries(PERIODS).map(([period, { label }]) => (
          <Chip
            key={period}
            isTile
            label={label}
            isSelected={period === filter.period}
            onPress={() => handleSelect({ period })}
          />
        ))}
        <Chip
          isTile
          label="เลือกวันเอง"
          isSelected={filter.period === 'custom'}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Grid>
      {branches.length > 1 && (
        <>
          <SectionHeader title="สาขา" />
          <RowGroup>
            {[{ name: 'ทุกสาขา' }, ...branches].map(({ id, name }) => (
              <OptionRow
                key={id ?? name}
                title={name}
                isSelected={id === filter.params.branchId}
                onPress={() => handleSelect({ branchId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
