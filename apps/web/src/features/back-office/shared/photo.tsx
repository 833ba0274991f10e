import { photoRoutes, type PhotoVariant } from '@guide/core/contracts/photos';
import { Image, Modal, UnstyledButton, type ImageProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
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

/** A thumbnail that opens the photo at full size. */
export function ZoomablePhoto({ id, label }: Pick<PhotoProps, 'id' | 'label'>) {
  const { t } = useTranslation('backOffice');
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <UnstyledButton style={{ cursor: 'zoom-in' }} onClick={open}>
        <Photo id={id} label={label} mah={120} />
      </UnstyledButton>
      <Modal
        opened={isOpen}
        title={label}
        size="auto"
        closeButtonProps={{ 'aria-label': t('actions.close'), size: 'xl' }}
        onClose={close}
      >
        <Photo id={id} label={label} variant="full" mah="75dvh" />
      </Modal>
    </>
  );
}
