import { formatPhotoUrl } from '@guide/core/photos';
import type { Place } from '@guide/core/places';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { ListRow, RADIUS, SectionHeading } from '../../../ui';

export function AcceptedCards({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const { platform, publicData } = useRuntime();
  const programs = useStore(publicData.cardPrograms.store, (state) => state.records).filter(
    ({ id }) => place.acceptedCardProgramIds?.includes(id),
  );
  if (programs.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('discount.acceptedCards')} />
      {programs.map(({ id, name, description, color, logoPhotoId }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={description}
          leading={
            <View aria-hidden style={[styles.logo, { backgroundColor: color }]}>
              {logoPhotoId && (
                <Image
                  source={formatPhotoUrl(platform.apiUrl, logoPhotoId, 'thumbnail')}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  logo: { width: 36, height: 36, overflow: 'hidden', borderRadius: RADIUS.control },
});
