import { Image } from 'expo-image';
import { useState } from 'react';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import { createThemedStyles, RADIUS } from '../../../ui';

/** The aspect ratio of an ISO/IEC 7810 ID-1 card. */
export const CARD_ASPECT_RATIO = 1.586;

/** A screenshot of a tall phone. */
const MIN_ASPECT_RATIO = 0.45;

interface CardPhotoProps {
  label: string;
  photoBase64: string;
  /** Lets a portrait photo fill the width, so that a till can scan the code in it. */
  isFullWidth?: boolean;
}

/** Shows the photo uncropped. */
export function CardPhoto({ label, photoBase64, isFullWidth }: CardPhotoProps) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(CARD_ASPECT_RATIO);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={formatPhotoDataUri(photoBase64)}
      cachePolicy="memory"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height || CARD_ASPECT_RATIO)}
      style={[
        styles.photo,
        { aspectRatio: Math.max(aspectRatio, isFullWidth ? MIN_ASPECT_RATIO : 1) },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: {
    width: '100%',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
