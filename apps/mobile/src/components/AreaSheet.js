import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { PermissionErrorNotice } from './PermissionErrorNotice';
import { Button, Icon, ListRow, QuerySection, RowGroup, SearchInput, Sheet, Text } from './ui';
import { useAreaSearchQuery } from '../api/discovery';
import { getCurrentPosition } from '../lib/location';
import { useDebouncedValue } from '../lib/useDebouncedValue';

function AreaSearch({ onSelect }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useAreaSearchQuery(searchText);
  const hint =
    searchText && !query.isPlaceholderData
      ? 'ไม่พบพื้นที่นี้ ลองพิมพ์ชื่อเขต อำเภอ หรือจังหวัด'
      : 'เช่น ทองหล่อ บางรัก หรือ เชียงใหม่';

  const renderAreas = (areas) =>
    areas.length === 0 ? (
      <Text variant="caption" align="center">
        {hint}
      </Text>
    ) : (
      <RowGroup>
        {areas.map((area) => (
          <ListRow
            key={`${area.district} ${area.province}`}
            title={area.district}
            subtitle={area.province}
            leading={<Icon name="map-marker-outline" />}
            onPress={() => onSelect(area)}
          />
        ))}
      </RowGroup>
    );

  return (
    <>
      <SearchInput placeholder="พิมพ์เขต อำเภอ หรือจังหวัด" value={text} onChangeText={setText} />
      {searchText ? <QuerySection query={query}>{renderAreas}</QuerySection> : renderAreas([])}
    </>
  );
}

/** Chooses a point: the device's position, or a typed area. Either closes the sheet. */
export function AreaSheet({ title, onPositionSelect, onAreaSelect, onClose }) {
  const locating = useMutation({ mutationFn: getCurrentPosition });

  function handlePosition(position) {
    onPositionSelect(position);
    onClose();
  }

  function handleArea(area) {
    onAreaSelect(area);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Button
        label="ใช้ตำแหน่งปัจจุบัน"
        variant="outline"
        icon="crosshairs-gps"
        isLoading={locating.isPending}
        onPress={() => locating.mutate(undefined, { onSuccess: handlePosition })}
      />
      <PermissionErrorNotice error={locating.error} />
      <AreaSearch onSelect={handleArea} />
    </Sheet>
  );
}
