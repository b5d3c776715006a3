import { AreaSheet } from '../../../components/AreaSheet';
import { setArea, setPosition } from '../../../state/origin';

function selectPosition(position) {
  setPosition(position);
  setArea(null);
}

export function OriginSheet({ onClose }) {
  return (
    <AreaSheet
      title="หาร้านแถวไหน"
      onPositionSelect={selectPosition}
      onAreaSelect={setArea}
      onClose={onClose}
    />
  );
}
