import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../../adapters/context';
import { useNearestAreaQuery } from '../../../../api/discovery';
import { AreaSheet } from '../../../../components/AreaSheet';
import { Field } from '../../../../components/form';
import { Button } from '../../../../components/ui';
import { joinParts } from '../../../../lib/text';
import { useOriginStore } from '../../../../state/origin';
import { colors, radii } from '../../../../theme';

const BANGKOK_CENTER = { lat: 13.7563, lng: 100.5018 };

/** Its value is a `{ lat, lng }`, or null. It can be set without the map, whose tiles may fail. */
export function PositionField({ control, name }) {
  const { MapView } = useAdapters();
  const {
    field: { value: position, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const devicePosition = useOriginStore((state) => state.position);
  const [center, setCenter] = useState(position ?? devicePosition ?? BANGKOK_CENTER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: area } = useNearestAreaQuery(position);

  function handlePointSelect({ lat, lng }) {
    onChange({ lat, lng });
    setCenter({ lat, lng });
  }

  const markers = position ? [{ ...position, id: name, title: 'ที่ตั้งสาขา' }] : [];
  const hint = position
    ? joinParts(area && `หมุดอยู่แถว${area.district}`, 'แตะแผนที่เพื่อย้ายหมุด')
    : 'แตะแผนที่ตรงที่ตั้งร้านเพื่อปักหมุด';
  return (
    <>
      <Field label="หมุดบนแผนที่" hint={hint} error={error}>
        <View style={[styles.map, error && styles.invalid]}>
          <MapView center={center} markers={markers} onPress={onChange} />
        </View>
      </Field>
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label="ค้นหาตำแหน่งร้าน"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AreaSheet
          title="ร้านอยู่ที่ไหน"
          onPositionSelect={handlePointSelect}
          onAreaSelect={handlePointSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radii.md,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
});
