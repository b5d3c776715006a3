import { useState } from 'react';
import { Pressable } from 'react-native-gesture-handler';

import { OnDemand } from '../../../components/OnDemand';
import { Photo } from '../../../components/media/Photo';
import { PhotoViewer } from '../../../components/media/PhotoViewer';

// A mostly vertical drag scrolls the screen instead.
const configurePanGesture = (gesture) => gesture.activeOffsetX([-10, 10]);

/** `photoStyle` has a numeric width and height. A tap opens the photo full screen. */
export function PhotoCarousel({
  title,
  photos,
  photoStyle,
  gap = 0,
  usesThumbnails,
  onIndexChange,
}) {
  const [openIndex, setOpenIndex] = useState(null);

  const renderPhoto = ({ item: photo, index }) => (
    <Pressable
      role="button"
      aria-label={`${title} รูปที่ ${index + 1}`}
      onPress={() => setOpenIndex(index)}
    >
      <Photo url={usesThumbnails ? photo.thumbnailUrl : photo.url} style={photoStyle} />
    </Pressable>
  );

  return (
    <>
      <OnDemand
        name="Carousel"
        importModule={() => import('react-native-reanimated-carousel')}
        placeholder={renderPhoto({ item: photos[0], index: 0 })}
      >
        {({ Carousel }) => (
          <Carousel
            data={photos}
            itemSize={photoStyle.width + gap}
            style={{ width: '100%', height: photoStyle.height }}
            renderItem={renderPhoto}
            onConfigurePanGesture={configurePanGesture}
            onSnapToItem={onIndexChange}
          />
        )}
      </OnDemand>
      {openIndex !== null && (
        <PhotoViewer
          title={title}
          urls={photos.map((photo) => photo.url)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
