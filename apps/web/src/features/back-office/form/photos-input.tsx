import { getProblemCode } from '@guide/core/api';
import { MAX_PHOTO_BYTES, photoRoutes } from '@guide/core/contracts/photos';
import { ActionIcon, Box, Button, FileButton, Group, Input } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ImagePlus, X } from 'lucide-react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SINGLE_CLICK_PROPS } from '../../../theme/theme';
import { api } from '../../../api';
import { ErrorAlert } from '../../../ui';
import { Photo, readBase64 } from '../shared';

const MAX_RETRY_COUNT = 3;

interface PhotosInputProps {
  label: string;
  photoIds: string[];
  maxCount: number;
  error?: string;
  onChange: (photoIds: string[]) => void;
}

async function uploadPhoto(file: File): Promise<string> {
  const id = crypto.randomUUID();
  await api.request(photoRoutes.uploadPhoto, {
    params: { id },
    body: { imageBase64: await readBase64(file) },
  });
  return id;
}

export function PhotosInput({ label, photoIds, maxCount, error, onChange }: PhotosInputProps) {
  const { t } = useTranslation('backOffice');
  const resetRef = useRef<() => void>(null);
  const [isOversized, setIsOversized] = useState(false);
  const upload = useMutation({
    mutationFn: uploadPhoto,
    retry: (retryCount, uploadError) =>
      retryCount < MAX_RETRY_COUNT && getProblemCode(uploadError) === 'server-busy',
    onSuccess: (id) => onChange([...photoIds, id]),
  });

  function handleFile(file: File | null): void {
    resetRef.current?.();
    if (!file) return;
    setIsOversized(file.size > MAX_PHOTO_BYTES);
    if (file.size <= MAX_PHOTO_BYTES) upload.mutate(file);
  }

  return (
    <Input.Wrapper
      size="md"
      label={label}
      labelElement="div"
      error={isOversized ? t('problems.invalid-image') : error}
    >
      <Group gap="xs" my={4}>
        {photoIds.map((id) => (
          <Box key={id} pos="relative">
            <Photo id={id} label={label} h={88} miw={44} />
            <ActionIcon
              {...SINGLE_CLICK_PROPS}
              variant="default"
              pos="absolute"
              top={4}
              right={4}
              aria-label={t('actions.removePhoto')}
              onClick={() => onChange(photoIds.filter((otherId) => otherId !== id))}
            >
              <X size={16} />
            </ActionIcon>
          </Box>
        ))}
        {photoIds.length < maxCount && (
          <FileButton
            accept="image/jpeg,image/png,image/webp"
            resetRef={resetRef}
            onChange={handleFile}
          >
            {(props) => (
              <Button
                {...props}
                variant="default"
                leftSection={<ImagePlus size={18} />}
                loading={upload.isPending}
              >
                {t('actions.addPhoto')}
              </Button>
            )}
          </FileButton>
        )}
      </Group>
      <ErrorAlert error={upload.error} />
    </Input.Wrapper>
  );
}
