import { photoRoutes, type PhotoVariant } from '@guide/core/photos';
import { Image, type ImageProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../api';
import { QueryState } from '../../../ui';

interface PhotoProps extends Omit<ImageProps, 'src'> {
  id: string;
  label: string;
  variant?: PhotoVariant;
}

/** Shows a photo whether or not it is published. */
export function Photo({ id, label, variant = 'thumbnail', ...imageProps }: PhotoProps) {
  const query = useQuery({
    queryKey: ['photo-preview', id, variant],
    queryFn: () => api.request(photoRoutes.getPhotoPreview, { params: { id, variant } }),
    staleTime: Infinity,
  });
  return (
    <QueryState query={query}>
      {({ dataUri }) => (
        <Image
          src={dataUri}
          alt={label}
          w="auto"
          maw="100%"
          fit="contain"
          radius="sm"
          {...imageProps}
        />
      )}
    </QueryState>
  );
}
